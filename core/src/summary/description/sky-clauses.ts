import type { DayPart } from '../../model/weather';
import type { Condition } from '../conditions';
import { splitIntoParts, sum } from '../hours';
import type { Hour } from '../hours';
import type { Clause } from './clauses';
import { SKY_NOUNS, SKY_TURNS, during } from './words';
import type { Sky } from './words';

/** The share of the sky that is hidden. */
const COVER: Partial<Record<Condition, number>> = {
  clear: 0,
  'mostly-clear': 0.2,
  'partly-cloudy': 0.5,
  cloudy: 1,
};

const NEARLY_ALL = 0.8;
const MOST = 0.6;
const MARKED_CHANGE = 0.45;
export const SHORTEST_SKY_HOURS = 3;

export function showsSky({ condition }: Hour): boolean {
  return condition !== null && condition in COVER;
}

function isBright({ condition }: Hour): boolean {
  return condition === 'clear' || condition === 'mostly-clear';
}

/** A bright evening, or a bright day in the polar night, is "clear" and not "sunny". */
function isSunlit(hours: Hour[]): boolean {
  const bright = hours
    .filter(isBright)
    .filter(({ part }) => part === 'morning' || part === 'afternoon');
  return bright.filter(({ dark }) => !dark).length >= Math.max(1, bright.length / 3);
}

function skyOf(hours: Hour[]): Sky {
  const share = (test: (hour: Hour) => boolean): number => hours.filter(test).length / hours.length;
  const bright = share(isBright);
  const broken = share(({ condition }) => condition === 'partly-cloudy');
  const grey = share(({ condition }) => condition === 'cloudy');
  const fine = isSunlit(hours) ? 'sunny' : 'clear';
  if (bright >= NEARLY_ALL && share(({ condition }) => condition === 'clear') > 0.5) return fine;
  if (bright >= MOST) return `mostly ${fine}`;
  if (grey >= NEARLY_ALL) return 'cloudy';
  if (grey >= MOST || (grey >= broken && grey + broken >= NEARLY_ALL)) return 'mostly cloudy';
  if (broken >= 0.25) return 'partly cloudy';
  if (fine === 'sunny') return 'sun and cloud';
  return grey >= bright ? 'mostly cloudy' : 'patchy cloud';
}

function coverOf(hours: Hour[]): number {
  return sum(hours.map(({ condition }) => COVER[condition ?? 'cloudy'] ?? 1)) / hours.length;
}

/** How much the sky changed, or 0 when nobody would remark on it. */
export function changeBetween(earlier: Hour[], later: Hour[]): number {
  if (Math.min(earlier.length, later.length) < SHORTEST_SKY_HOURS) return 0;
  const skies = [earlier, later].map(skyOf);
  if (skies[0] === skies[1] || skies.every((sky) => sky.endsWith('cloudy'))) return 0;
  const change = Math.abs(coverOf(earlier) - coverOf(later));
  return change >= MARKED_CHANGE ? change : 0;
}

export function plainSky(hours: Hour[]): Clause {
  return { text: skyOf(hours), link: 'then', timed: false };
}

function skyInPart(hours: Hour[], part: DayPart): Clause {
  const sky = skyOf(hours);
  const isNoun = SKY_NOUNS.some((noun) => noun === sky);
  const when = isNoun || part === 'evening' ? during([part]) : part;
  return { text: `${sky} ${when}`, link: 'then', timed: true };
}

function eveningTurn(evening: Hour[]): Clause {
  const turn = SKY_TURNS[skyOf(evening)];
  const lasts = turn === SKY_TURNS[skyOf(evening.slice(-SHORTEST_SKY_HOURS))];
  return turn && lasts
    ? { text: `${turn} ${during(['evening'])}`, link: 'none', timed: true }
    : skyInPart(evening, 'evening');
}

/** For a partial day, which must say which parts it speaks for. */
export function skyByPart(hours: Hour[]): Clause[] {
  const parts = splitIntoParts(hours);
  const [sky, ...others] = parts.map((part) => skyOf(part.hours));
  if (others.some((other) => other !== sky)) {
    return parts.map((each) => ({ ...skyInPart(each.hours, each.part), link: 'none' }));
  }
  return [{ text: `${sky} ${during(parts.map(({ part }) => part))}`, link: 'then', timed: true }];
}

/** The sky over some daytime hours, with its sharpest change if it had one. */
export function changingSky(hours: Hour[]): Clause[] {
  const inPart = (part: DayPart): Hour[] => hours.filter((hour) => hour.part === part);
  const [morning, afternoon, evening] = [inPart('morning'), inPart('afternoon'), inPart('evening')];
  const [early, late] = [morning.concat(afternoon), afternoon.concat(evening)];
  if (changeBetween(morning, afternoon) && changeBetween(afternoon, evening)) {
    const middle = skyInPart(afternoon, 'afternoon');
    if (skyOf(morning) !== skyOf(evening)) {
      return [skyInPart(morning, 'morning'), middle, plainSky(evening)];
    }
    const text = middle.text.endsWith(during(['afternoon'])) ? middle.text : `a ${middle.text}`;
    return [plainSky(morning), { text, link: 'with', timed: true }];
  }
  const [atNoon, atSix] = [changeBetween(morning, late), changeBetween(early, evening)];
  if (atSix > atNoon) return [plainSky(early), eveningTurn(evening)];
  return atNoon ? [skyInPart(morning, 'morning'), plainSky(late)] : [plainSky(hours)];
}
