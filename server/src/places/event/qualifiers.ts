import { countryOf, depthOf, liesIn, type NamedArea, type Town } from '../store/records';
import { rolesOf } from './roles';
import { isInside, overlaps, type Span } from './spans';
import { has, isNumber, type Token } from './tokens';

/** Countries whose addresses always give the state, so that another state means another town. */
const FEDERATIONS = new Set(['US', 'CA', 'AU', 'BR']);
/** Territories whose addresses may end in the name of another country. */
// prettier-ignore
const PARENT_COUNTRY: Record<string, string> = {
  HK: 'CN', MO: 'CN', PR: 'US', GU: 'US', VI: 'US', RE: 'FR', GP: 'FR', MQ: 'FR', GF: 'FR',
  SJ: 'NO', AX: 'FI', FO: 'DK', GL: 'DK', JE: 'GB', GG: 'GB', IM: 'GB',
};

/** What the areas in a text say about one meaning of a name. */
export interface Agreement {
  /** 0 when none holds the town; more for a region than for a country. */
  support: number;
  /** The very next word is an area that holds the town. */
  isDirect: boolean;
  isContradicted: boolean;
}

/** "IN" and "or" are states in "Gary IN" and "Bend, or", but not in "Drop in". */
function canBeCode({ start, tokens, before, after, key }: Span): boolean {
  const isCapitals = tokens.every(({ text }) => text === text.toUpperCase());
  if (key === 'co' && after[0] && !isNumber(after[0]) && !isCapitals) return false;
  return start > 0 && (isCapitals || before.length === 0 || rolesOf(key).length === 0);
}

/** Areas that end their segment, but for postcodes and further areas. */
export function findQualifiers(spans: Span[]): Span[] {
  const found: Span[] = [];
  const isPadding = (token: Token): boolean => isNumber(token) || has(token, 'regionMark');
  for (const span of [...spans].reverse()) {
    const areas = span.areas.filter(({ isCode }) => !isCode || canBeCode(span));
    const next = span.after.find((token) => !isPadding(token));
    const endsSegment = !next || found.some(({ start }) => start === next.position);
    if (areas.length > 0 && endsSegment) found.push({ ...span, areas });
  }
  return found.filter((span) => !found.some((other) => isInside(span, other)));
}

/** In "Roma RM" and "Hartford CT" the capitals are no room or court, unlike in "12 OXFORD CT". */
export function isCodeOfTownBefore(code: Span, spans: Span[]): boolean {
  return spans.some(
    ({ end, towns, before }) =>
      end === code.start &&
      !/^\d{1,4}$/.test(before[0]?.word ?? '') &&
      towns.some((town) => code.areas.some(({ isCode, path }) => isCode && liesIn(town, path))),
  );
}

function isInCountry(town: Town, { path }: NamedArea): boolean {
  const country = countryOf(town.area);
  return [country, PARENT_COUNTRY[country]].includes(countryOf(path));
}

function supportFrom(town: Town, area: NamedArea): number {
  if (depthOf(area.path) === 0) return isInCountry(town, area) ? 1 : 0;
  if (!liesIn(town, area.path)) return 0;
  return area.isRough ? 1 : 1.5;
}

export function isCountry({ path, isRough, isCode }: NamedArea): boolean {
  return depthOf(path) === 0 && !isRough && !isCode;
}

export function isState({ path, isRough }: NamedArea): boolean {
  return depthOf(path) === 1 && !isRough && FEDERATIONS.has(countryOf(path));
}

function contradicts(qualifier: Span, span: Span, town: Town): boolean {
  const isNext = qualifier.start === span.end;
  const standsAlone = qualifier.before.every(isNumber);
  const { areas } = qualifier;
  if (areas.some(isCountry)) return standsAlone || isNext;
  if (qualifier.start < span.end) return false;
  const hasPostcode = isNumber(qualifier.after[0]);
  if (
    areas.some((area) => isState(area) && (isNext || (area.isCode ? hasPostcode : standsAlone)))
  ) {
    return true;
  }
  // Lesser regions are loosely used, and count against a town only from another country.
  const isName = areas.every(({ isCode }) => !isCode) && rolesOf(qualifier.key).length === 0;
  const isAbroad = !areas.some((area) => isInCountry(town, area));
  return isNext && standsAlone && isName && isAbroad && qualifier.towns.length === 0;
}

export function agreementOf(qualifiers: Span[], span: Span, town: Town): Agreement {
  const agreement = { support: 0, isDirect: false, isContradicted: false };
  for (const qualifier of qualifiers) {
    if (overlaps(qualifier, span)) continue;
    const support = Math.max(...qualifier.areas.map((area) => supportFrom(town, area)));
    const isBefore = qualifier.start < span.start;
    if (isBefore && (qualifier.before.length > 0 || qualifier.areas.some(({ isCode }) => isCode))) {
      continue;
    }
    agreement.support += support;
    if (support > 0) agreement.isDirect ||= qualifier.start === span.end;
    else agreement.isContradicted ||= contradicts(qualifier, span, town);
  }
  return agreement;
}
