import { DAY_PARTS } from '../../model/weather';
import { amountOf, splitIntoParts, splitIntoSegments, vote } from '../hours';
import type { Hour } from '../hours';
import { fallOfIcon, findWetHours } from '../precipitation';
import type { WetHour } from '../precipitation';
import { endOf, inOrder, joinSpells, partsOf, startOf, trimSpell } from './spell';
import type { Spell, SpellKind } from './spell';

export interface DaySpells {
  /** All that is worth a mention. */
  all: Spell[];
  /** Without passing fog and traces of drizzle. */
  notable: Spell[];
  /** The notable spells less one more each time, the least wet and shortest going first. */
  fewer: Spell[][];
  /** What a description may never leave out. */
  essential: Spell[];
}

export const WET_FROM_MM = 1;
const LONGEST_BREAK_HOURS = 3;
const NOTICED_HOURS = { day: 2, night: 4 };
const SHARE_OF_RAIN_TOLD = 0.7;
const ALWAYS_TOLD: SpellKind[] = ['thunder', 'snow', 'sleet', 'wintry'];

/** Amounts with no wet icon near them make a spell only once they add up to a wet day. */
function unshownFalls(wet: WetHour[]): WetHour[] {
  const unshown = wet.filter(({ explained, fall }) => !explained && fall !== 'snow');
  return amountOf(unshown) >= WET_FROM_MM ? unshown : [];
}

function findAll(hours: Hour[]): Spell[] {
  const wet = findWetHours(hours);
  const spellOf = (kind: SpellKind, hour: Hour): Spell => ({
    kind,
    hours: [hour],
    wet: wet.filter(({ fall, clock }) => fall === kind && Math.abs(clock - hour.clock) <= 1),
  });
  const shown = hours.flatMap((hour) => {
    const kind = hour.condition === 'fog' ? 'fog' : fallOfIcon(hour);
    return kind ? spellOf(kind, hour) : [];
  });
  return joinSpells(
    [...shown, ...unshownFalls(wet).map((hour) => spellOf(hour.fall, hour))],
    (earlier, later) => startOf(later) - endOf(earlier) - 1 <= LONGEST_BREAK_HOURS,
  );
}

/** On a day with 1 mm of rain: each spell of as much, and enough others to cover most of it. */
function mainRain(spells: Spell[], hours: Hour[]): Spell[] {
  const rain = spells.filter(({ kind }) => kind === 'rain');
  const unfrozen = hours.filter(({ condition }) => condition !== 'snow' && condition !== 'sleet');
  if (amountOf(unfrozen) < WET_FROM_MM) return [];
  const total = (some: Spell[]): number => amountOf(some.flatMap(({ wet }) => wet));
  return rain
    .sort((first, second) => total([second]) - total([first]))
    .filter(
      (spell, rank) =>
        total([spell]) >= WET_FROM_MM ||
        total(rain.slice(0, rank)) <= total(rain) * SHARE_OF_RAIN_TOLD,
    );
}

function decidesAnEmoji(spell: Spell, hours: Hour[]): boolean {
  return splitIntoSegments(hours).some((segment) => {
    const winner = vote(segment.hours);
    return spell.hours.some((hour) => segment.hours.includes(hour) && hour.condition === winner);
  });
}

/** Long enough to be noticed, which takes longer while people sleep. */
function lingers(spell: Spell): boolean {
  return (
    spell.hours.length >= NOTICED_HOURS.night ||
    splitIntoParts(spell.hours).some(
      ({ part, hours }) => part !== 'night' && hours.length >= NOTICED_HOURS.day,
    )
  );
}

function inAdjoiningParts(earlier: Spell, later: Spell): boolean {
  const places = (spell: Spell): number[] =>
    partsOf(trimSpell(spell)).map((part) => DAY_PARTS.indexOf(part));
  return Math.min(...places(later)) - Math.max(...places(earlier)) <= 1;
}

export function findSpells(hours: Hour[]): DaySpells {
  const spells = findAll(hours);
  const rain = mainRain(spells, hours);
  const thundery = spells.some(({ kind }) => kind === 'thunder');
  const isEssential = (spell: Spell): boolean =>
    ALWAYS_TOLD.includes(spell.kind) || (!thundery && rain.includes(spell));
  const isNotable = (spell: Spell): boolean =>
    isEssential(spell) || rain.includes(spell) || decidesAnEmoji(spell, hours);
  const pick = (test: (spell: Spell) => boolean): Spell[] =>
    inOrder(joinSpells(spells.filter(test), inAdjoiningParts).map(trimSpell));
  const optional = spells
    .filter((spell) => isNotable(spell) && !isEssential(spell))
    .sort((a, b) => amountOf(a.wet) - amountOf(b.wet) || a.hours.length - b.hours.length);
  return {
    all: pick((spell) => isNotable(spell) || lingers(spell)),
    notable: pick(isNotable),
    fewer: optional.map((_, gone) =>
      pick((spell) => isEssential(spell) || optional.indexOf(spell) > gone),
    ),
    essential: pick(isEssential),
  };
}
