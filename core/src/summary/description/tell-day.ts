import { splitIntoParts } from '../hours';
import type { Hour } from '../hours';
import type { Clause } from './clauses';
import {
  SHORTEST_SKY_HOURS,
  changeBetween,
  changingSky,
  plainSky,
  showsSky,
  skyByPart,
} from './sky-clauses';
import { endOf, partsOf, spanOf, startOf } from './spell';
import type { Spell } from './spell';
import { spellClauses } from './spell-clauses';
import type { Wording } from './spell-clauses';
import { SPANS } from './words';

export interface Style {
  sky: 'changing' | 'plain' | 'none';
  wording: Wording;
}

const SEGMENTS_IN_A_DAY = 3;
const SETS_IN_HOURS = 4;

function hoursBefore(hours: Hour[], spells: Spell[]): Hour[] {
  const start = Math.min(...spells.map(startOf));
  return hours.filter(({ clock }) => clock < start);
}

/** What follows "morning fog" is the afternoon, so later parts are preferred to later hours. */
function hoursAfter(hours: Hour[], spells: Spell[]): Hour[] {
  const [end, named] = [Math.max(...spells.map(endOf)), spells.flatMap(partsOf)];
  const later = hours.filter(({ clock }) => clock > end);
  const inLaterParts = later.filter(({ part }) => !named.includes(part));
  return isWorthTelling(inLaterParts) ? inLaterParts : later;
}

function isWorthTelling(sky: Hour[]): boolean {
  return sky.length >= SHORTEST_SKY_HOURS;
}

function tellSky(sky: Hour[], style: Style): Clause[] {
  return style.sky === 'changing' ? changingSky(sky) : [plainSky(sky)];
}

function tellDryDay(sky: Hour[], style: Style): Clause[] {
  return splitIntoParts(sky).length < SEGMENTS_IN_A_DAY ? skyByPart(sky) : tellSky(sky, style);
}

/** The spells that are told before the sky: "Morning fog, then sunny". */
function openingSpells(spells: Spell[], open: Hour[]): Spell[] {
  const opening: Spell[] = [];
  for (const spell of spells) {
    const span = spanOf(spell);
    if (span === SPANS.scattered) continue;
    const before = hoursBefore(hoursAfter(open, opening), [spell]);
    const early = partsOf(spell).includes('morning') && span !== SPANS.midday;
    const mostSkyFollows = hoursAfter(open, [spell]).length > before.length;
    if (isWorthTelling(before) && !(early && mostSkyFollows)) break;
    opening.push(spell);
  }
  return opening;
}

/** The sky, and the spells that broke into it or ended it. */
function tellSkyAndSpells(sky: Hour[], spells: Spell[], style: Style, first: boolean): Clause[] {
  const [next, ...others] = spellClauses(spells, style.wording, false);
  if (!next) return tellSky(sky, style);
  const [before, after] = [hoursBefore(sky, spells), hoursAfter(sky, spells)];
  const alongside = [next, ...others].map((clause): Clause =>
    clause.link === 'then' && clause.timed ? { ...clause, link: 'with' } : clause,
  );
  if (style.sky === 'changing' && changeBetween(before, after)) {
    return [plainSky(before), ...alongside, plainSky(after)];
  }
  const scattered = spells.some((spell) => spanOf(spell) === SPANS.scattered);
  const length = spells.flatMap(({ hours }) => hours).length;
  const skyReturns = sky.length - before.length > Math.max(SHORTEST_SKY_HOURS, length);
  if (scattered || skyReturns) return [plainSky(sky), ...alongside];
  const untilEvening = before.filter(({ part }) => part !== 'evening');
  const leadUp = tellSky(isWorthTelling(untilEvening) ? untilEvening : before, style);
  const setsIn = first && length >= SETS_IN_HOURS && leadUp.length === 1;
  return [...leadUp, ...(setsIn ? [next, ...others] : alongside)];
}

/** The day in order: the spells that opened it, the sky, and the spells that came later. */
export function tellDay(daytime: Hour[], spells: Spell[], style: Style): Clause[] {
  const taken = new Set(spells.flatMap(({ hours }) => hours.map(({ time }) => time)));
  const open = daytime.filter((hour) => showsSky(hour) && !taken.has(hour.time));
  if (spells.length === 0) return open.length > 0 ? tellDryDay(open, style) : [];
  const opening = openingSpells(spells, open);
  const sky = hoursAfter(open, opening);
  if (style.sky === 'none' || !isWorthTelling(sky))
    return spellClauses(spells, style.wording, true);
  const later = spells.filter((spell) => !opening.includes(spell));
  return [
    ...spellClauses(opening, style.wording, true),
    ...tellSkyAndSpells(sky, later, style, opening.length === 0),
  ];
}
