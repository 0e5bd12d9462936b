import type { DayPart } from '../../model/weather';
import { amountOf, splitIntoParts } from '../hours';
import type { Hour } from '../hours';
import type { Fall } from '../precipitation';
import { SPANS } from './words';
import type { Span } from './words';

export type SpellKind = Fall | 'fog';

/** A stretch of one kind of weather, which may have short breaks. */
export interface Spell {
  kind: SpellKind;
  /** In order. They decide when it was. */
  hours: Hour[];
  /** The hours whose amounts belong to it. They decide how heavy it was. */
  wet: Hour[];
}

const ALL_DAY_HOURS = 16;
const MUCH_OF_DAY_HOURS = 10;
const MIDDAY = { from: 10, to: 13 };

export function startOf({ hours }: Spell): number {
  return Math.min(...hours.map(({ clock }) => clock));
}

export function endOf({ hours }: Spell): number {
  return Math.max(...hours.map(({ clock }) => clock));
}

function daytimeLength({ hours }: Spell): number {
  return hours.filter(({ part }) => part !== 'night').length;
}

export function amountIn({ wet }: Spell, part: DayPart): number {
  return amountOf(wet.filter((hour) => hour.part === part));
}

export function partsOf({ hours }: Spell): DayPart[] {
  return [...new Set(hours.map(({ part }) => part))];
}

/** Rain from 01:00 to 06:00 is "overnight": one light hour at either end names no further part. */
export function trimSpell(spell: Spell): Spell {
  const parts = splitIntoParts(spell.hours);
  if (spell.kind === 'thunder' || parts.every(({ hours }) => hours.length < 3)) return spell;
  const kept = parts.filter(({ part, hours }, index) => {
    const atEdge = index === 0 || index === parts.length - 1;
    return !atEdge || hours.length > 1 || amountIn(spell, part) > amountOf(spell.wet) / 4;
  });
  // Fog that lifts before noon is "morning fog", whenever it formed.
  const isMorningFog = spell.kind === 'fog' && kept.at(-1)?.part === 'morning';
  return { ...spell, hours: kept.slice(isMorningFog ? -1 : 0).flatMap(({ hours }) => hours) };
}

/** Words for when a spell was, where naming its parts would be clumsy or would overstate it. */
export function spanOf(spell: Spell): Span | null {
  const parts = partsOf(spell);
  const [start, end] = [startOf(spell), endOf(spell)];
  if (parts.length === 2 && start >= MIDDAY.from && end <= MIDDAY.to) return SPANS.midday;
  if (parts.length <= 2) return null;
  const steady = spell.hours.length >= ((end - start + 1) * 2) / 3;
  if (steady && !parts.includes('evening')) return SPANS.intoAfternoon;
  if (daytimeLength(spell) >= ALL_DAY_HOURS) return SPANS.allDay;
  return daytimeLength(spell) >= MUCH_OF_DAY_HOURS ? SPANS.muchOfDay : SPANS.scattered;
}

export function inOrder(spells: Spell[]): Spell[] {
  return [...spells].sort((first, second) => startOf(first) - startOf(second));
}

/** In order of their start, with those of one kind made one wherever `belong` says so. */
export function joinSpells(
  spells: Spell[],
  belong: (earlier: Spell, later: Spell) => boolean,
): Spell[] {
  const joined: Spell[] = [];
  for (const spell of inOrder(spells)) {
    const earlier = joined.filter(({ kind }) => kind === spell.kind).pop();
    if (earlier && belong(earlier, spell)) {
      earlier.hours = [...earlier.hours, ...spell.hours];
      earlier.wet = [...new Set([...earlier.wet, ...spell.wet])];
    } else {
      joined.push({ ...spell });
    }
  }
  return joined;
}
