import type { Miss } from './check-description';
import type { Score } from './score-days';

function row(label: string, value: string | number): string {
  return `  ${label.padEnd(44)}${value}`;
}

/** Prints the score, and gives the exit code: 1 if any description missed. */
export function report(score: Score, print: (line: string) => void): number {
  const { days, duties, misses, hours } = score;
  const told = (name: string): string => {
    const duty = duties.get(name);
    return duty ? `${duty.told} of ${duty.due}` : 'no such day';
  };
  const count = (kind: Miss['kind']): number => misses.filter((miss) => miss.kind === kind).length;
  const share = (matched: number): string =>
    hours.all > 0 ? `${((matched / hours.all) * 100).toFixed(1)}%` : 'no such hour';
  [
    ...misses.map(({ source, description, message }) => `${source}: "${description}": ${message}`),
    `Days scored: ${days}`,
    'Days whose description names their',
    ...['thunder', 'snow', 'sleet'].map((name) => row(name, told(name))),
    row('rain of 1 mm or more', told('rain')),
    row('1 mm or more of anything', told('precipitation')),
    'Misses',
    row('weather left out', count('untold')),
    row('weather that did not occur, or not then', count('untrue')),
    row('over 56 characters, or not a plain line', count('form')),
    'Hours 06–23 whose condition is matched by',
    row("their segment's emoji", share(hours.segments)),
    row("the day's most frequent icon", share(hours.mostFrequent)),
    row("the day's worst icon", share(hours.worst)),
  ].forEach((line) => print(line));
  return misses.length > 0 ? 1 : 0;
}
