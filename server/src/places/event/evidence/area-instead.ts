import {
  countryOf,
  depthOf,
  FAME,
  fameByName,
  liesIn,
  NAME_KIND,
  type NamedArea,
} from '../../store/records';
import type { ParsedText } from '../parse/parse-text';
import { neighbour, type Span } from '../parse/spans';
import { has, isUnknown } from '../parse/tokens';
import type { Reading } from '../reading';
import { isCountry, isState } from './agreement';

/** Countries small enough to have one weather, whose name is their town's. */
const CITY_STATES = new Set(['SG', 'HK', 'MO', 'MC', 'GI', 'VA', 'SM', 'LU']);
/** Where a county's name is written bare, as "Kent" is. */
const BARE_COUNTIES = /^(?:GB|IE)/;
const MOST_OF_AREA = 0.7;
const MUCH_LARGER = 2;
/** Canterbury is an English town first, while Bali is an island first. */
const OUTSHINES_REGION = 6.7;

function hasRegionTitle({ before, after }: Span): boolean {
  const opensWithTitle = [neighbour(before), before.at(-1)].every((word) =>
    has(word, 'regionMark'),
  );
  return opensWithTitle || has(after[0], 'regionMark');
}

/** "Lebanon, NH" and "Liberia, Costa Rica" are towns, while "Florida, USA" is still a state. */
function isPlacedByNextArea({ qualifiers }: ParsedText, { span, town }: Reading): boolean {
  const isOnlyCountry = span.areas.some(isCountry) && !span.areas.some(isState);
  return qualifiers
    .filter(({ start }) => start === span.end)
    .flatMap(({ areas }) => areas)
    .some(({ path }) => liesIn(town, path) && (depthOf(path) > 0 || isOnlyCountry));
}

/** "New York" and "Washington" are cities, but not in "University of Washington". */
function isStateInstead({ tokens }: ParsedText, reading: Reading, states: NamedArea[]): boolean {
  const { span, town, placement, isConfirmed } = reading;
  if (states.some(({ path }) => liesIn(town, path))) {
    return town.kind !== NAME_KIND.main ? town.fame < FAME.worldwide : town.fame < FAME.famous;
  }
  const previous = tokens[span.start - 1];
  const mayFollowTown = previous !== undefined && isUnknown(previous);
  if (placement === 'alone' && !mayFollowTown && fameByName(town) >= FAME.worldwide) return false;
  return !isConfirmed || states.some(({ path }) => liesIn(town, countryOf(path)));
}

/** The name is a country's or a region's: "Jamaica", "Florida", "County Cork". */
export function isAreaInstead(parsed: ParsedText, reading: Reading): boolean {
  const { span, town, hasPostcode, isConfirmed } = reading;
  const areas = span.areas.filter((area) => !area.isCode);
  const own = areas.filter(({ path }) => liesIn(town, path));

  // "LA" after a town is Louisiana, although Los Angeles answers to it too.
  const isCode = span.start > 0 && span.areas.length > areas.length;
  if (isCode && town.kind !== NAME_KIND.main) return true;
  if (isPlacedByNextArea(parsed, reading)) return false;
  if (hasRegionTitle(span)) {
    const fillsIt = own.some(({ population }) => town.population > MOST_OF_AREA * population);
    return !(fillsIt && town.fame >= FAME.worldwide);
  }
  const country = areas.find(isCountry);
  if (country) return !(own.includes(country) && CITY_STATES.has(country.path));
  if (hasPostcode) return false;
  if (areas.some(isState)) return isStateInstead(parsed, reading, areas.filter(isState));
  if (isConfirmed || fameByName(town) >= FAME.worldwide) return false;
  const largestOwn = Math.max(town.population, ...own.map(({ population }) => population));
  return areas
    .filter(({ path }) =>
      depthOf(path) < 2 ? town.fame < OUTSHINES_REGION : BARE_COUNTIES.test(path),
    )
    .some(({ population }) => population > MUCH_LARGER * largestOwn);
}
