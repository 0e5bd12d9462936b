import { distanceKm } from '../geometry/sphere';
import { depthOf, FAME, liesIn, NAME_COST, NAME_KIND } from '../store/records';
import { DOUBLE_MEANINGS } from '../words/everyday-words';
import { FAMILY_NAMES, GIVEN_NAMES } from '../words/people-words';
import { isRoomListing } from './other-meanings';
import type { ParsedText } from './parse-text';
import { isCountry, isState } from './qualifiers';
import type { Reading } from './readings';
import { rolesOf } from './roles';
import { neighbour } from './spans';
import { has, isNumber } from './tokens';

/** Countries small enough to have one weather, whose name is their town's. */
const CITY_STATES = new Set(['SG', 'HK', 'MO', 'MC', 'GI', 'VA', 'SM', 'LU']);
const WORLD_FAME = 8.8;
const CLEAR_LEAD = 0.7;
const SAME_PLACE_KM = 50;
const SHORT_NAME = 5;
const LONG_NAME = 7;
const MUCH_LARGER = 3;

/** The name is a country's or a region's: "Jamaica", "Florida", "County Cork". */
export function isAreaInstead({ qualifiers }: ParsedText, reading: Reading): boolean {
  const { span, town, hasPostcode, isConfirmed } = reading;
  const next = qualifiers.find(({ start }) => start === span.end);
  const isMarked =
    (has(neighbour(span.before), 'regionMark') && has(span.before.at(-1), 'regionMark')) ||
    (has(span.after[0], 'regionMark') && !next);
  if (isMarked) return true;
  const isInRegion = next?.areas.some(({ path }) => depthOf(path) > 0 && liesIn(town, path));
  if (isInRegion) return false;
  const areas = span.areas.filter(({ isCode }) => !isCode);
  const country = areas.find(isCountry);
  if (country) {
    const isRepeated = qualifiers.some(({ start, key }) => start >= span.end && key === span.key);
    return !(liesIn(town, country.path) && (CITY_STATES.has(country.path) || isRepeated));
  }
  if (hasPostcode || town.fame - NAME_COST[town.kind] >= WORLD_FAME) return false;
  const own = areas.filter(({ path }) => liesIn(town, path));
  if (areas.some(isState))
    return (
      !(own.some(isState) && town.kind === NAME_KIND.main && town.fame >= FAME.famous) &&
      !(isConfirmed && !own.some(isState))
    );
  if (isConfirmed || town.fame - NAME_COST[town.kind] >= FAME.famous) return false;
  const largestOwn = Math.max(town.population, ...own.map(({ population }) => population));
  return areas.some(
    ({ path, population }) =>
      (depthOf(path) < 2 || /^(?:GB|IE)/.test(path)) && population > MUCH_LARGER * largestOwn,
  );
}

function leadsNamesakes({ span, town }: Reading): boolean {
  const needed = town.fame - NAME_COST[town.kind] - CLEAR_LEAD;
  return span.towns.every(
    (other) =>
      other.fame - NAME_COST[other.kind] < needed || distanceKm(other, town) < SAME_PLACE_KM,
  );
}

/** Words follow that could be the real town, missing from the gazetteer: "Alhambra, Tinyton". */
function isFollowedByUnknown({ tokens }: ParsedText, { span }: Reading): boolean {
  return tokens.slice(span.end).some((token) => token.roles.size === 0 && !isNumber(token));
}

/**
 * Whether a name that no area or postcode confirms is still safe to take for its town: the weaker
 * its place in the text, the better known the town must be. `isBacked` says that something else in
 * the text points the same way.
 */
export function standsUnconfirmed(
  parsed: ParsedText,
  reading: Reading,
  isBacked: boolean,
): boolean {
  const { span, town, placement } = reading;
  const { key, tokens } = span;
  const isLatin = /[a-z]/.test(key);
  // Nearly every name in another script is listed as an alternate, so that says nothing there.
  const fame = town.fame - (isLatin ? NAME_COST[town.kind] : 0);
  const isPersonal = GIVEN_NAMES.has(key) || FAMILY_NAMES.has(key);
  const isPlainWords = tokens.every((token) => token.roles.size > 0);
  const isShort = isLatin && key.length < SHORT_NAME;
  const isOwnName = !isLatin || town.kind !== NAME_KIND.alternate;

  if (rolesOf(key).some((role) => role !== 'givenName')) return false;
  if (tokens.at(-1)?.word === 's' && tokens.length === 2) return false;
  if (isLatin && key.length < (isOwnName ? 3 : 4)) return false;
  if (isRoomListing(parsed, span)) return false;

  if (placement === 'alone') {
    if (isBacked) return isOwnName || fame >= FAME.known;
    if (isNumber(span.before[0])) return fame >= WORLD_FAME && !isPersonal;
    if (isPersonal || isNumber(span.after[0])) return fame >= FAME.famous;
    if (isFollowedByUnknown(parsed, reading))
      return town.fame >= FAME.notable && fame >= FAME.known;
    return (isOwnName && !isShort && !isPlainWords) || fame >= FAME.known;
  }
  if (placement === 'announced') {
    if (isPersonal) return fame >= FAME.famous && (isBacked || leadsNamesakes(reading));
    if (town.fame >= FAME.famous) return true;
    const least = isShort || isPlainWords ? FAME.notable : FAME.known;
    return fame >= least && !town.isDistrict && (isBacked || leadsNamesakes(reading));
  }
  if (isPersonal || DOUBLE_MEANINGS.has(key)) {
    return (
      placement === 'venue' &&
      fame >= FAME.famous &&
      leadsNamesakes(reading) &&
      (span.after.length === 0 || has(span.after[0], 'venue'))
    );
  }
  if (placement === 'venue') {
    if (town.fame >= FAME.famous && !isShort) return true;
    return (
      fame >= (isShort || isPlainWords ? FAME.famous : FAME.notable) && leadsNamesakes(reading)
    );
  }
  const isTelling =
    isBacked || (key.length >= LONG_NAME && !isPlainWords && leadsNamesakes(reading));
  if (placement === 'edge') return fame >= (isTelling ? FAME.notable : FAME.famous);
  return fame >= WORLD_FAME && isLatin;
}
