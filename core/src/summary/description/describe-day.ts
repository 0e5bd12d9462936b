import { capitalize } from '../../text/lines';
import { splitIntoSegments } from '../hours';
import type { Hour } from '../hours';
import { joinClauses, listOf } from './clauses';
import { findSpells } from './find-spells';
import { endOf, inOrder, joinSpells, startOf, trimSpell } from './spell';
import type { Spell } from './spell';
import { nounOf, withoutStormRain } from './spell-clauses';
import { tellDay } from './tell-day';
import type { Style } from './tell-day';
import { LONGEST_DESCRIPTION, NOTHING_KNOWN } from './words';

const WITH_SKY: Style[] = [
  { sky: 'changing', wording: 'full' },
  { sky: 'changing', wording: 'short' },
  { sky: 'plain', wording: 'full' },
  { sky: 'plain', wording: 'short' },
];

const WITHOUT_SKY: Style[] = [
  { sky: 'none', wording: 'full' },
  { sky: 'none', wording: 'short' },
  { sky: 'none', wording: 'terse' },
];

function oneOfEachKind(spells: Spell[]): Spell[] {
  return inOrder(joinSpells(spells, () => true).map(trimSpell));
}

/** No times, only the order: "Rain and sleet, then snow". */
function listKinds(spells: Spell[]): string {
  const kinds = oneOfEachKind(spells);
  const nouns = kinds.map((spell) => nounOf(spell, 'terse'));
  const turn = kinds
    .map((spell, index) => kinds.slice(0, index).every((other) => endOf(other) < startOf(spell)))
    .lastIndexOf(true);
  const lists = [nouns.slice(0, turn), nouns.slice(turn)].map(listOf);
  return capitalize(lists.filter(Boolean).join(', then '));
}

/** The fullest telling of the day that fits on one line. */
export function describeDay(hours: Hour[]): string {
  const daytime = splitIntoSegments(hours).flatMap((segment) => segment.hours);
  const { all, notable, fewer, essential } = findSpells(hours);
  const attempts: [Spell[], Style[]][] = [
    [all, WITH_SKY],
    [notable, [...WITH_SKY, ...WITHOUT_SKY]],
    [oneOfEachKind(notable), [...WITH_SKY, ...WITHOUT_SKY]],
    ...fewer.map((spells): [Spell[], Style[]] => [spells, WITHOUT_SKY]),
    [oneOfEachKind(essential), WITHOUT_SKY],
  ];
  for (const [spells, styles] of attempts) {
    for (const style of styles) {
      const text = joinClauses(tellDay(daytime, withoutStormRain(spells), style));
      if (text && text.length <= LONGEST_DESCRIPTION) return text;
    }
  }
  // A list is only too long when it holds snow or sleet, which cover wintry showers.
  const barest = essential.filter(({ kind }) => kind !== 'wintry');
  const lists = [notable, essential, barest].map(listKinds);
  return lists.find(({ length }) => length <= LONGEST_DESCRIPTION) || NOTHING_KNOWN;
}
