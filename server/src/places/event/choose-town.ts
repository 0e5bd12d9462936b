import { distanceKm } from '../geometry/sphere';
import { depthOf, FAME, liesIn, regionOf, type Town } from '../store/records';
import type { ParsedText } from './parse-text';
import { NEIGHBOURS_KM, type Reading } from './readings';

const SUBURB_KM = 12;

/** In "Marbella, Málaga" the better-known name is only the province. */
function townWithin(parsed: ParsedText, readings: Reading[], outer: Reading): Reading | undefined {
  const { span } = outer;
  const regions = span.areas.filter(({ path }) => depthOf(path) > 0 && liesIn(outer.town, path));
  const paths = regions.length > 0 ? regions.map(({ path }) => path) : [outer.town.area];
  const isRegionGivenAgain = parsed.qualifiers.some(
    ({ start, areas }) =>
      start >= span.end &&
      areas.some(
        ({ path, isCode }) =>
          paths.includes(path) || (isCode && path === regionOf(outer.town.area)),
      ),
  );
  const isNamedTwice = readings.some(
    (other) => other !== outer && other.town.id === outer.town.id && other.placement === 'alone',
  );
  if (outer.hasPostcode || isRegionGivenAgain || isNamedTwice) return undefined;
  return readings.find(
    ({ span: inner, town, placement }) =>
      placement === 'alone' &&
      inner.end + inner.after.length >= span.start - span.before.length &&
      inner.end <= span.start &&
      paths.some((path) => liesIn(town, path)),
  );
}

/** In "Retiro, Madrid" the city is the name to show. */
function cityAround(readings: Reading[], { town }: Reading): Reading | undefined {
  const reach = town.isDistrict ? NEIGHBOURS_KM : SUBURB_KM;
  return readings.find(
    (other) =>
      other.placement === 'alone' &&
      other.town.fame > town.fame &&
      distanceKm(other.town, town) < reach,
  );
}

/** "Paris or Rome" and "London / New York" do not say where the day is spent. */
function isOneOfSeveral({ tokens }: ParsedText, readings: Reading[], best: Reading): boolean {
  return readings.some(({ span, town }) => {
    if (town.fame < FAME.famous || distanceKm(town, best.town) < 2 * NEIGHBOURS_KM) return false;
    const [first, second] = span.start < best.span.start ? [span, best.span] : [best.span, span];
    const between = tokens.slice(first.end, second.start).map(({ word }) => word);
    return /^(?:or|and|oder|und|ou|et|vs?|[/&+])$/.test(
      between.join(' ') || (second.tokens[0]?.gap.trim() ?? ''),
    );
  });
}

export function chooseTown(parsed: ParsedText, readings: Reading[]): Town | null {
  const [best] = readings;
  if (!best) return null;
  const chosen = townWithin(parsed, readings, best) ?? best;
  if (!chosen.isConfirmed && isOneOfSeveral(parsed, readings, chosen)) return null;
  return (cityAround(readings, chosen) ?? chosen).town;
}
