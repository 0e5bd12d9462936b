// Reads a description as English and holds it against the hours. It shares no code or word list
// with the generator, so that a fault in one does not hide in the other.
import type { WeatherHour } from '@skykept/core';

type HourTest = (hour: WeatherHour) => boolean;

export interface Miss {
  kind: 'untold' | 'untrue' | 'form';
  message: string;
}

const LONGEST = 56;

function shows(...icons: string[]): HourTest {
  return ({ icon }) => icons.includes(icon.replace('-night', ''));
}

function fromTo(first: number, last: number): HourTest {
  return ({ time }) => Number(time.slice(11, 13)) >= first && Number(time.slice(11, 13)) <= last;
}

const isFrozen = shows('snow', 'sleet');
const isRainy = shows('rain', 'drizzle');
const isWet: HourTest = (hour) => isRainy(hour) || (hour.precipMm > 0 && !isFrozen(hour));

const WEATHER: [RegExp, HourTest][] = [
  [/thunder|storm/, shows('thunderstorm')],
  [/snow|flurries/, shows('snow')],
  [/sleet|freezing/, shows('sleet')],
  [/(?<!freezing )rain|showers?/, isWet],
  [/drizzle/, shows('drizzle')],
  [/fog|mist/, shows('fog')],
  [/sun(?:ny)?/, ({ icon }) => icon === 'clear' || icon === 'mostly-clear'],
  [/clear/, shows('clear', 'mostly-clear')],
  [/cloud/, shows('partly-cloudy', 'cloudy')],
  [/hail|wind|frost|tornado/, () => false],
];

/** Words for a time, the hours they mean, and how many of those must have the weather. */
const TIMES: [RegExp, HourTest, number][] = [
  [/overnight/, fromTo(0, 5), 1],
  [/morning|into the afternoon/, fromTo(6, 11), 1],
  [/midday/, fromTo(10, 13), 1],
  [/afternoon/, fromTo(12, 17), 1],
  [/evening/, fromTo(18, 23), 1],
  [/all day/, fromTo(6, 23), 15],
  [/much of the day/, fromTo(6, 23), 9],
  [/at times/, fromTo(0, 23), 2],
];

function namesWeatherAndTime(text: string): boolean {
  return [WEATHER, TIMES].every((table) => table.some(([words]) => words.test(text)));
}

/** "morning fog and evening rain" makes two claims; "morning and evening rain" makes one. */
function splitClaims(clause: string): string[] {
  for (const { index } of clause.matchAll(/ and /g)) {
    const [left, right] = [clause.slice(0, index), clause.slice(index + ' and '.length)];
    const goesOn = /(?:in the \w+|overnight)$/.test(left) && /^(?:in the )?\w+ and /.test(right);
    const standsAlone = namesWeatherAndTime(right) || right.startsWith('some ');
    const startsWithTime = /^(?:in the|afternoon|evening)/.test(right);
    if (namesWeatherAndTime(left) && standsAlone && !(goesOn && startsWithTime)) {
      return [left, ...splitClaims(right)];
    }
  }
  return [clause];
}

function untrueClaims(claim: string, hours: WeatherHour[]): string[] {
  return WEATHER.flatMap(([words, happened]) => {
    const [word] = words.exec(claim) ?? [];
    if (!word) return [];
    const evidence = hours.filter(happened);
    if (evidence.length === 0) return `"${word}" did not occur`;
    return TIMES.filter(
      ([time, within, least]) => time.test(claim) && evidence.filter(within).length < least,
    ).map(([time]) => `"${word}" does not go with "${time.exec(claim)?.[0]}"`);
  });
}

function wrongOrder(text: string, hours: WeatherHour[]): string[] {
  const stages = text.split(/, then |, turning to /).map((stage) =>
    WEATHER.filter(([words]) => words.test(stage))
      .flatMap(([, happened]) => hours.filter(happened))
      .map(({ time }) => Date.parse(time)),
  );
  const reversed = stages.some((times, index) => {
    const earlier = stages[index - 1] ?? [];
    return times.length > 0 && earlier.length > 0 && Math.max(...times) < Math.min(...earlier);
  });
  return reversed ? ['it tells the day out of order'] : [];
}

function reachesOneMm(hours: WeatherHour[]): boolean {
  return hours.reduce((total, { precipMm }) => total + precipMm, 0) > 0.999_999;
}

/** What the description of these hours has to name. */
export function dutiesOf(hours: WeatherHour[]): { name: string; words: RegExp }[] {
  // Beside snow or sleet, an amount under a dry icon may be either.
  const liquid = hours.some(isFrozen) ? hours.filter(isRainy) : hours;
  return [
    { name: 'thunder', words: /thunder/, due: hours.some(shows('thunderstorm')) },
    { name: 'snow', words: /snow/, due: hours.some(shows('snow')) },
    { name: 'sleet', words: /sleet|freezing/, due: hours.some(shows('sleet')) },
    { name: 'rain', words: /(?<!freezing )rain|drizzle|shower|thunder/, due: reachesOneMm(liquid) },
    {
      name: 'precipitation',
      words: /rain|drizzle|shower|thunder|snow|sleet/,
      due: reachesOneMm(hours),
    },
  ].filter(({ due }) => due);
}

export function checkDescription(description: string, hours: WeatherHour[]): Miss[] {
  // "Morning snow, then more in the evening" claims snow twice.
  const text = description
    .toLowerCase()
    .replace(/(thunder|snow|sleet|freezing|rain|shower|drizzle|fog)(.*)\bmore\b/, '$1$2$1');
  const claims = text.split(', ').flatMap(splitClaims);
  const messages: Record<Miss['kind'], (string | false)[]> = {
    untold: dutiesOf(hours).map(({ name, words }) => !words.test(text) && `${name} is not named`),
    untrue: [...claims.flatMap((claim) => untrueClaims(claim, hours)), ...wrongOrder(text, hours)],
    form: [
      description.length > LONGEST && `it has ${description.length} characters`,
      !/^[A-Z][a-z]*(?:,? [a-z]+)*$/.test(description) && 'it is not one line of plain words',
      /\b(?:is|was|were|will|expected)\b/.test(text) && 'it has a tense',
    ],
  };
  return (['untold', 'untrue', 'form'] as const).flatMap((kind) =>
    messages[kind].flatMap((message) => (message ? { kind, message } : [])),
  );
}
