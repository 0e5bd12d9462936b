import { distanceKm } from '../../geometry/sphere';
import { countryOf, depthOf, liesIn, type NamedArea, type Town } from '../../store/records';
import type { ParsedText } from '../parse/parse-text';
import { isCodeOfTownBefore } from '../parse/qualifiers';
import { rolesOf } from '../parse/roles';
import type { Span } from '../parse/spans';
import { has, isNumber } from '../parse/tokens';

/** Countries whose addresses always give the state, so that another state means another town. */
const FEDERATIONS = new Set(['US', 'CA', 'AU', 'BR']);
/** Territories whose addresses may end in the name of another country. */
// prettier-ignore
const PARENT_COUNTRY: Record<string, string> = {
  HK: 'CN', MO: 'CN', PR: 'US', GU: 'US', VI: 'US', RE: 'FR', GP: 'FR', MQ: 'FR', GF: 'FR',
  SJ: 'NO', AX: 'FI', FO: 'DK', GL: 'DK', JE: 'GB', GG: 'GB', IM: 'GB',
};
const NEAR_COUNTY_KM = 40;
const SUPPORT = { nearly: 0.5, country: 1, region: 1.5 };

/** What the areas in a text say about one meaning of a name. */
export interface Agreement {
  /** Summed over the areas that hold the town. */
  support: number;
  /** The next thing written, postcodes aside, is such an area. */
  isDirect: boolean;
  isContradicted: boolean;
}

export function isCountry({ path, isRough, isCode }: NamedArea): boolean {
  return depthOf(path) === 0 && !isRough && !isCode;
}

export function isState({ path, isRough }: NamedArea): boolean {
  return depthOf(path) === 1 && !isRough && FEDERATIONS.has(countryOf(path));
}

function sharesCountry(town: Town, { path }: NamedArea): boolean {
  const country = countryOf(town.area);
  return [country, PARENT_COUNTRY[country]].includes(countryOf(path));
}

/** People keep to old borders: Richmond is in Greater London, but its letters go to Surrey. */
function isNearCounty(town: Town, areas: NamedArea[]): boolean {
  return areas.some(
    (area) =>
      !area.isCode &&
      depthOf(area.path) === 2 &&
      sharesCountry(town, area) &&
      distanceKm(town, area) < NEAR_COUNTY_KM,
  );
}

function supportFrom(town: Town, { areas }: Span): number {
  const holding = areas.filter(({ path }) => liesIn(town, path));
  if (holding.some(({ path, isRough }) => depthOf(path) > 0 && !isRough)) return SUPPORT.region;
  if (holding.length > 0) return SUPPORT.country;
  const isParent = areas.some((area) => isCountry(area) && sharesCountry(town, area));
  return isParent || isNearCounty(town, areas) ? SUPPORT.nearly : 0;
}

/** Whether an area that is written after a town, and does not hold it, rules it out. */
function rulesOut(
  { spans }: ParsedText,
  qualifier: Span,
  isNext: boolean,
): (town: Town) => boolean {
  const { areas, tokens, before, after, key } = qualifier;
  const standsAlone = before.every(isNumber);
  const isSureCode = isNumber(after[0]) || isCodeOfTownBefore(qualifier, spans);
  const isTitled = [...tokens, ...after].some((token) => has(token, 'regionMark'));
  const isStrict = areas.some((area) =>
    isCountry(area) || isState(area)
      ? isNext || (area.isCode ? isSureCode : standsAlone)
      : isTitled && depthOf(area.path) === 1,
  );
  // Lesser regions are loosely used, so they count only against a town in another country.
  const isOnlyRegion =
    qualifier.towns.length === 0 && rolesOf(key).length === 0 && !areas.some((a) => a.isCode);
  const isLoose = isNext && standsAlone && isOnlyRegion;
  return (town) => isStrict || (isLoose && !areas.some((area) => sharesCountry(town, area)));
}

export function agreementWith(parsed: ParsedText, span: Span): (town: Town) => Agreement {
  const next = parsed.tokens.slice(span.end).find((token) => !token.isNumber)?.position;
  const later = parsed.qualifiers
    .filter(({ start }) => start >= span.end)
    .map((area) => ({ area, excludes: rulesOut(parsed, area, area.start === span.end) }));
  // "Norway, Bodø" is read too, but an area in front is as often a venue or a street.
  const earlier = parsed.qualifiers.filter(
    ({ end, before, after, areas }) =>
      later.length === 0 &&
      end <= span.start &&
      before.length === 0 &&
      !after.some(isNumber) &&
      !areas.some(({ isCode }) => isCode),
  );
  return (town) => {
    const agreement = { support: 0, isDirect: false, isContradicted: false };
    for (const area of earlier) agreement.support += supportFrom(town, area);
    for (const { area, excludes } of later) {
      const support = supportFrom(town, area);
      agreement.support += support;
      if (support > 0) agreement.isDirect ||= area.start === next;
      else agreement.isContradicted ||= excludes(town);
    }
    return agreement;
  };
}
