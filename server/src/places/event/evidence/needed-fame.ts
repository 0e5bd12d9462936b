import { distanceKm } from '../../geometry/sphere';
import { FAME, fameByName, NAME_COST, NAME_KIND } from '../../store/records';
import { DOUBLE_MEANINGS } from '../../words/everyday-words';
import { FAMILY_NAMES, GIVEN_NAMES } from '../../words/people-words';
import type { ParsedText } from '../parse/parse-text';
import { rolesOf } from '../parse/roles';
import { followsApostrophe, has, isNumber, isUnknown } from '../parse/tokens';
import type { Reading } from '../reading';
import { precedesStreet } from './placement';
import { isRoomListing } from './rooms';

const ANY = 0;
const NEVER = Infinity;
const CLEAR_LEAD = 0.7;
const CITY_POPULATION = 100_000;
const SAME_PLACE_KM = 50;
const SAINT = /^(?:st|saint|sainte|san|santa|santo|sao|sankt)$/;
const LETTERS = { fewest: 3, short: 4, long: 7 };

/** What makes a name more or less likely to be a town's by chance. */
interface Traits {
  isPersonal: boolean;
  /** Short, or made of ordinary words. */
  isSlight: boolean;
  /** No namesake comes close, or the text points to this one. */
  isClear: boolean;
}

/** Other scripts have only alternate names, and say much in few letters. */
function isLatin({ span }: Reading): boolean {
  return /[a-z]/.test(span.key);
}

function isForeignName(reading: Reading): boolean {
  return isLatin(reading) && reading.town.kind >= NAME_KIND.alternate;
}

function traitsOf(reading: Reading): Traits {
  const { span, town, isBacked } = reading;
  const isMinorSaint =
    SAINT.test(span.tokens[0]?.word ?? '') &&
    town.fame < FAME.famous &&
    reading.placement !== 'alone';
  const rivals = span.towns.filter((other) => fameByName(other) > fameByName(town) - CLEAR_LEAD);
  return {
    isPersonal: GIVEN_NAMES.has(span.key) || FAMILY_NAMES.has(span.key) || isMinorSaint,
    isSlight:
      (isLatin(reading) && span.key.length <= LETTERS.short) ||
      (span.tokens.length < 3 && !span.tokens.some(isUnknown)),
    isClear: isBacked || rivals.every((other) => distanceKm(other, town) < SAME_PLACE_KM),
  };
}

function neededAlone(parsed: ParsedText, reading: Reading, traits: Traits): number {
  const { span, isBacked } = reading;
  if (isBacked) return isForeignName(reading) ? FAME.known : ANY;
  // "1200 Madison" and "Córdoba 450" are streets.
  if (isNumber(span.before[0])) return traits.isPersonal ? NEVER : FAME.worldwide;
  if (isNumber(span.after[0])) return FAME.famous;
  if (traits.isPersonal)
    return reading.town.population < CITY_POPULATION ? FAME.famous : FAME.notable;
  // What follows may be the real town, missing from the gazetteer.
  const last = parsed.segments.at(-1) ?? [];
  const endsInName = last.some(isUnknown) && !precedesStreet({ ...parsed, segments: [last] }, span);
  if (precedesStreet(parsed, span) && endsInName) return NEVER;
  if (parsed.tokens.slice(span.end).some(isUnknown)) return FAME.notable;
  return traits.isSlight || isForeignName(reading) ? FAME.known : ANY;
}

function neededAmongWords({ span, town, placement, isBacked }: Reading, traits: Traits): number {
  const { isPersonal, isSlight, isClear } = traits;
  if (placement === 'announced') {
    if (isPersonal) return isClear ? FAME.famous : NEVER;
    if (!isClear || (town.isDistrict && !has(span.after[0], 'airport'))) return FAME.famous;
    return isSlight && !has(span.before[0], 'to') ? FAME.notable : FAME.known;
  }
  if (isPersonal || DOUBLE_MEANINGS.has(span.key)) {
    const endsName = span.after.length === 0 || has(span.after[0], 'venue');
    const isTitle = placement === 'venue' && endsName && !FAMILY_NAMES.has(span.key);
    return isTitle && isClear ? FAME.famous : NEVER;
  }
  const isTelling = span.key.length >= LETTERS.long && isClear && !isSlight;
  if (placement === 'venue' && isTelling && span.after.length === 0) return FAME.known;
  if (placement === 'venue') return isClear && !isSlight ? FAME.notable : FAME.famous;
  // "3 Durham Villas" is a street, whatever its last word.
  if (span.before.length === 1 && isNumber(span.before[0])) return NEVER;
  if (placement === 'buried') return /[a-z]/.test(span.key) ? FAME.worldwide : NEVER;
  return isBacked || isTelling ? FAME.notable : FAME.famous;
}

function isOrdinaryWord(reading: Reading): boolean {
  const { key, tokens } = reading.span;
  const isPossessive =
    tokens.length === 2 && tokens[1]?.word === 's' && followsApostrophe(tokens[1]);
  return (
    isPossessive ||
    rolesOf(key).some((role) => role !== 'givenName' || isForeignName(reading)) ||
    tokens.every((token) => has(token, 'chain')) ||
    (tokens.length < 3 && tokens.some((token) => has(token, 'room')))
  );
}

/** Three letters are some town's name in some language: "Luc" is Łódź. */
function isTooShort({ tokens }: ParsedText, reading: Reading): boolean {
  const isWorldCityAlone = tokens.length === 1 && reading.town.fame >= FAME.worldwide;
  const fewest = isForeignName(reading) && !isWorldCityAlone ? LETTERS.short : LETTERS.fewest;
  return isLatin(reading) && reading.span.key.length < fewest;
}

/**
 * Whether a name that no area or postcode confirms is still safe to take for its town. The weaker
 * its place in the text, the better known the town must be.
 */
export function isKnownEnough(parsed: ParsedText, reading: Reading): boolean {
  const { span, town, placement } = reading;
  if (isOrdinaryWord(reading) || isTooShort(parsed, reading) || isRoomListing(parsed, span))
    return false;
  // A famous town's alternates are mostly its name at home; a small one's are rarely meant.
  const isDoubtful =
    isForeignName(reading) &&
    (town.fame < FAME.famous || placement === 'edge' || placement === 'buried');
  const fame = town.fame - (isDoubtful ? NAME_COST[NAME_KIND.alternate] : 0);
  const traits = traitsOf(reading);
  const needed =
    placement === 'alone'
      ? neededAlone(parsed, reading, traits)
      : neededAmongWords(reading, traits);
  return fame >= needed;
}
