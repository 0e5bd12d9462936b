import { amountOf } from '../hours';
import { listOf } from './clauses';
import type { Clause } from './clauses';
import { WET_FROM_MM } from './find-spells';
import { amountIn, endOf, partsOf, spanOf, startOf } from './spell';
import type { Spell } from './spell';
import { PART_NAMES, SPANS, STRENGTH, during } from './words';
import type { SpellNoun } from './words';

/** "a thunderstorm in the evening", "an evening thunderstorm", "evening thunder". */
export type Wording = 'full' | 'short' | 'terse';

/** Millimetres of water. Snow lies about ten times as deep. */
const HEAVY = { rain: { hourly: 4, total: 30 }, snow: { hourly: 1.5, total: 15 } };
const LONGEST_SINGLE_STORM_HOURS = 3;
/** Nouns that read badly straight after "morning". */
const QUALIFIED = /^(?:light|heavy|freezing|wintry) /;

function isHeavy(spell: Spell): boolean {
  if (spell.kind !== 'rain' && spell.kind !== 'snow') return false;
  const { hourly, total } = HEAVY[spell.kind];
  return (
    amountOf(spell.wet) >= Math.min(total, hourly * Math.max(2, spell.hours.length)) &&
    (spanOf(spell) !== null || partsOf(spell).every((part) => amountIn(spell, part) >= hourly))
  );
}

export function nounOf(spell: Spell, wording: Wording): SpellNoun {
  const { kind, hours, wet } = spell;
  if (kind === 'fog') return kind;
  if (kind === 'sleet') return hours.some(({ tempC }) => tempC <= 0) ? 'freezing rain' : kind;
  if (kind === 'wintry') return 'wintry showers';
  if (kind === 'thunder') {
    if (wording === 'terse') return 'thunder';
    const single = endOf(spell) - startOf(spell) < LONGEST_SINGLE_STORM_HOURS;
    return single && (spanOf(spell) || partsOf(spell).length === 1)
      ? 'a thunderstorm'
      : 'thunderstorms';
  }
  if (isHeavy(spell)) return `heavy ${kind}`;
  const light = wording !== 'terse' && amountOf(wet) < WET_FROM_MM;
  if (hours.every(({ condition }) => condition === 'drizzle')) {
    return light && wording === 'full' && hours.length <= 3 ? 'a little drizzle' : 'drizzle';
  }
  return light ? `light ${kind}` : kind;
}

function whenOf(spell: Spell): string {
  return spanOf(spell) ?? during(partsOf(spell));
}

/** Ordinary rain that came with a thunderstorm goes without saying. */
export function withoutStormRain(spells: Spell[]): Spell[] {
  const storms = spells.filter(({ kind }) => kind === 'thunder');
  const cameWith = (rain: Spell, storm: Spell): boolean =>
    partsOf(rain).every((part) => partsOf(storm).includes(part)) ||
    (startOf(rain) >= startOf(storm) - 2 && endOf(rain) <= endOf(storm) + 2);
  return spells.filter(
    (spell) =>
      spell.kind !== 'rain' || isHeavy(spell) || !storms.some((storm) => cameWith(spell, storm)),
  );
}

/** "heavy rain in the evening", or with its time ahead, "heavy evening rain". */
function timedPhrase(spell: Spell, nouns: string, timeAhead: boolean): string {
  if (!timeAhead || spanOf(spell)) return `${nouns} ${whenOf(spell)}`;
  const parts = partsOf(spell);
  const names = parts.map((part) => PART_NAMES[part]).join(' and ');
  const article = parts[0] === 'morning' ? 'a' : 'an';
  if (nouns.startsWith('a ')) return nouns.replace('a', `${article} ${names}`);
  return STRENGTH.test(nouns) ? nouns.replace(STRENGTH, `$&${names} `) : `${names} ${nouns}`;
}

function follows(spell: Spell, earlier: Spell[]): boolean {
  if (earlier.length === 0) return true;
  const overlap = Math.max(...earlier.map(endOf)) - startOf(spell);
  return spanOf(spell) !== SPANS.scattered && overlap < (endOf(spell) - startOf(spell)) / 3;
}

function changesForm(from: Spell, to: Spell): boolean {
  const falls = [from, to].every(({ kind }) => ['rain', 'sleet', 'snow'].includes(kind));
  return falls && startOf(to) - endOf(from) <= 1;
}

/** Told through the spell before it: "turning to snow", "with some rain", "more in the evening". */
function leaningClause(spell: Spell, spells: Spell[], wording: Wording): Clause | null {
  const earlier = spells.slice(0, spells.indexOf(spell));
  const previous = earlier.at(-1);
  if (!previous) return null;
  const noun = nounOf(spell, 'terse');
  if (previous.kind === spell.kind) {
    const same = earlier.length === 1 && noun === nounOf(previous, 'terse');
    return same ? { text: `more ${whenOf(spell)}`, link: 'then', timed: true } : null;
  }
  const shared = partsOf(spell).map((part) => partsOf(previous).includes(part));
  const terse = wording === 'terse';
  if (!follows(spell, earlier)) {
    const within = shared.every(Boolean) && (terse || !spanOf(previous));
    return within && spell === spells.at(-1)
      ? { text: `some ${noun}`, link: 'with', timed: false }
      : null;
  }
  if (shared[0] && !spanOf(previous) && changesForm(previous, spell)) {
    return { text: `turning to ${noun}`, link: 'none', timed: false };
  }
  return terse && shared.length > 1 ? { text: noun, link: 'then', timed: false } : null;
}

/** A clause for each time of day that has spells. Those that open the day lead with their time. */
export function spellClauses(spells: Spell[], wording: Wording, openDay: boolean): Clause[] {
  return spells.flatMap((spell, index) => {
    const together = spells.filter((other) => whenOf(other) === whenOf(spell));
    if (together[0] !== spell) return [];
    const leaning = together.length === 1 && leaningClause(spell, spells, wording);
    if (leaning) return leaning;
    const leads = openDay && partsOf(spell).length === 1 && !QUALIFIED.test(nounOf(spell, wording));
    const own = wording === 'full' && leads ? 'short' : wording;
    const nouns = listOf(together.map((other) => nounOf(other, own)));
    return {
      text: timedPhrase(spell, nouns, own !== 'full'),
      link: follows(spell, spells.slice(0, index)) ? 'then' : 'with',
      timed: true,
    };
  });
}
