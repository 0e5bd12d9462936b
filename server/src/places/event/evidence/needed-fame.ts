import { FAME, NAME_COST, NAME_KIND } from '../../store/records';
import { DOUBLE_MEANINGS } from '../../words/everyday-words';
import { FAMILY_NAMES } from '../../words/people-words';
import type { ParsedText } from '../parse/parse-text';
import { has, isNumber, isUnknown } from '../parse/tokens';
import type { Reading } from '../reading';
import { isForeignName, isOrdinaryWord, isTooShort, type Traits, traitsOf } from './name-traits';
import { headsAddress } from './placement';
import { isRoomListing } from './rooms';

const ANY = 0;
const NEVER = Infinity;
const POPULATION = { town: 20_000, city: 100_000 };

function neededAlone(parsed: ParsedText, reading: Reading, traits: Traits): number {
  const { span, town, isBacked } = reading;
  if (isBacked) return isForeignName(reading) ? FAME.known : ANY;
  if (headsAddress(parsed, span)) return NEVER;
  // "1200 Madison" and "Córdoba 450" are streets.
  if (isNumber(span.before[0])) return traits.isPersonal ? NEVER : FAME.worldwide;
  if (isNumber(span.after[0])) return FAME.famous;
  if (traits.isPersonal) return town.population < POPULATION.city ? FAME.famous : FAME.notable;
  // What follows may be the real town, missing from the gazetteer.
  if (parsed.tokens.slice(span.end).some(isUnknown)) return FAME.notable;
  return traits.isSlight || isForeignName(reading) ? FAME.known : ANY;
}

function neededAmongWords({ span, town, placement, isBacked }: Reading, traits: Traits): number {
  const { isPersonal, isSlight, isClear, isLong } = traits;
  const isTelling = isLong && isClear && !isSlight;
  if (placement === 'announced') {
    if (isPersonal) return isClear ? FAME.famous : NEVER;
    if (!isClear || (town.isDistrict && !has(span.after[0], 'airport'))) return FAME.famous;
    if (isTelling && span.after.length === 0) return FAME.village;
    return isSlight && !has(span.before[0], 'to') ? FAME.notable : FAME.known;
  }
  // Every Kingston has a "Kingston Hospital", and people mean the one near them.
  if (placement === 'venue' && span.before.length === 0 && !traits.isUnrivalled)
    return FAME.worldwide;
  if (isPersonal || DOUBLE_MEANINGS.has(span.key)) {
    const endsName = span.after.length === 0 || has(span.after[0], 'venue');
    const isTitle = placement === 'venue' && endsName && !FAMILY_NAMES.has(span.key);
    return isTitle && isClear ? FAME.famous : NEVER;
  }
  if (placement === 'venue' && isTelling && span.after.length === 0) return FAME.known;
  if (placement === 'venue') return isClear && !isSlight ? FAME.notable : FAME.famous;
  // "3 Durham Villas" is a street, whatever its last word.
  if (span.before.length === 1 && isNumber(span.before[0])) return NEVER;
  if (placement === 'buried') return /[a-z]/.test(span.key) ? FAME.worldwide : NEVER;
  return isBacked || isTelling ? FAME.notable : FAME.famous;
}

function trustedFame(reading: Reading): number {
  const { town, placement } = reading;
  // A famous town's alternates are mostly its name at home; a small one's are rarely meant.
  const isWeak = town.fame < FAME.famous || placement === 'edge' || placement === 'buried';
  if (isForeignName(reading) && isWeak) return town.fame - NAME_COST[NAME_KIND.alternate];
  // Some sizeable towns have no other names on record, which leaves their fame too low.
  return Math.max(town.fame, town.population >= POPULATION.town ? FAME.known : 0);
}

/**
 * Whether a name that no area or postcode confirms is still safe to take for its town. The weaker
 * its place in the text, the better known the town must be.
 */
export function isKnownEnough(parsed: ParsedText, reading: Reading): boolean {
  if (isOrdinaryWord(reading) || isTooShort(parsed, reading)) return false;
  if (isRoomListing(parsed, reading.span)) return false;
  const traits = traitsOf(reading);
  const needed =
    reading.placement === 'alone'
      ? neededAlone(parsed, reading, traits)
      : neededAmongWords(reading, traits);
  return trustedFame(reading) >= needed;
}
