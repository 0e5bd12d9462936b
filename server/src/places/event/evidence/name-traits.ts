import { distanceKm } from '../../geometry/sphere';
import { FAME, fameByName, NAME_KIND } from '../../store/records';
import { FAMILY_NAMES, GIVEN_NAMES } from '../../words/people-words';
import type { ParsedText } from '../parse/parse-text';
import { rolesOf } from '../parse/roles';
import { followsApostrophe, has, isUnknown } from '../parse/tokens';
import type { Reading } from '../reading';

const LEAD = { clear: 0.7, wide: 1.2 };
const SAME_PLACE_KM = 50;
const SAINT = /^(?:st|saint|sainte|san|santa|santo|sao|sankt)$/;
const LETTERS = { fewest: 3, short: 4, long: 7 };

/** What makes a name more or less likely to be a town's by chance. */
export interface Traits {
  isPersonal: boolean;
  /** Short, or made of ordinary words. */
  isSlight: boolean;
  /** No namesake comes close, or the text points to this one. */
  isClear: boolean;
  /** The same, by a wider margin. */
  isUnrivalled: boolean;
  isLong: boolean;
}

/** Other scripts have only alternate names, and say much in few letters. */
function isLatin({ span }: Reading): boolean {
  return /[a-z]/.test(span.key);
}

export function isForeignName(reading: Reading): boolean {
  return isLatin(reading) && reading.town.kind >= NAME_KIND.alternate;
}

export function traitsOf(reading: Reading): Traits {
  const { span, town, isBacked } = reading;
  const isMinorSaint =
    SAINT.test(span.tokens[0]?.word ?? '') &&
    town.fame < FAME.famous &&
    reading.placement !== 'alone';
  const leadsBy = (lead: number): boolean =>
    isBacked ||
    span.towns
      .filter((other) => fameByName(other) > fameByName(town) - lead)
      .every((other) => distanceKm(other, town) < SAME_PLACE_KM);
  return {
    isPersonal: GIVEN_NAMES.has(span.key) || FAMILY_NAMES.has(span.key) || isMinorSaint,
    isSlight:
      (isLatin(reading) && span.key.length <= LETTERS.short) ||
      (span.tokens.length < 3 && !span.tokens.some(isUnknown)),
    isLong: span.key.length >= LETTERS.long,
    isClear: leadsBy(LEAD.clear),
    isUnrivalled: leadsBy(LEAD.wide),
  };
}

export function isOrdinaryWord(reading: Reading): boolean {
  const { key, tokens } = reading.span;
  // Nancy and Ronda are towns, for all that they are also a name and a ring road.
  const harmlessRoles =
    reading.town.fame >= FAME.known && key.length > LETTERS.short
      ? ['givenName', 'streetOpening']
      : ['givenName'];
  const isPossessive =
    tokens.length === 2 && tokens[1]?.word === 's' && followsApostrophe(tokens[1]);
  return (
    isPossessive ||
    rolesOf(key).some((role) => !harmlessRoles.includes(role) || isForeignName(reading)) ||
    tokens.every((token) => has(token, 'chain')) ||
    (tokens.length < 3 && tokens.some((token) => has(token, 'room')))
  );
}

/** Three letters are some town's name in some language: "Luc" is Łódź. */
export function isTooShort({ tokens }: ParsedText, reading: Reading): boolean {
  const isWorldCityAlone = tokens.length === 1 && reading.town.fame >= FAME.worldwide;
  const fewest = isForeignName(reading) && !isWorldCityAlone ? LETTERS.short : LETTERS.fewest;
  return isLatin(reading) && reading.span.key.length < fewest;
}
