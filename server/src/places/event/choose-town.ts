import { distanceKm } from '../geometry/sphere';
import { depthOf, FAME, fameByName, liesIn, regionOf, type Town } from '../store/records';
import { FLIGHT_NUMBER } from '../words/travel-words';
import type { ParsedText } from './parse/parse-text';
import { overlaps } from './parse/spans';
import { NEIGHBOURS_KM, type Reading } from './reading';

const SUBURB_KM = 12;
const BETWEEN_CHOICES = /^(?:or|and|oder|und|ou|et|vs?|[/&+])$/;

/** The areas that a town's name may stand for, as provinces are named for their capitals. */
function provincesOf({ span, town }: Reading): string[] {
  const paths = span.areas.map(({ path }) => path);
  const own = paths.filter((path) => depthOf(path) > 0 && liesIn(town, path));
  return own.length > 0 ? own : [town.area];
}

/** "28014 Madrid", "São Paulo - SP" and "Kyoto, Kyoto" can only mean the town. */
function isSurelyTown({ qualifiers }: ParsedText, readings: Reading[], reading: Reading): boolean {
  const { span, town, hasPostcode } = reading;
  const provinces = provincesOf(reading);
  const isProvinceGivenAgain = qualifiers
    .filter(({ start }) => start >= span.end)
    .flatMap(({ areas }) => areas)
    .some(
      ({ path, isCode }) => provinces.includes(path) || (isCode && path === regionOf(town.area)),
    );
  const mentions = readings.filter((one) => one.town.id === town.id && one.placement === 'alone');
  return hasPostcode || isProvinceGivenAgain || mentions.length > 1;
}

/** In "Marbella, Málaga" the better-known name is only the province. */
function townWithin(readings: Reading[], outer: Reading): Reading | undefined {
  const segmentStart = outer.span.start - outer.span.before.length;
  return readings.find(
    ({ span, town, placement }) =>
      placement === 'alone' &&
      span.end <= outer.span.start &&
      span.end + span.after.length >= segmentStart &&
      provincesOf(outer).some((path) => liesIn(town, path)),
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
function isOneOfSeveral({ tokens, spans }: ParsedText, chosen: Reading): boolean {
  return spans.some((span) => {
    const isCity = span.towns.some((town) => fameByName(town) >= FAME.famous);
    const isNear = span.towns.some((town) => distanceKm(town, chosen.town) < 2 * NEIGHBOURS_KM);
    if (!isCity || isNear || overlaps(span, chosen.span)) return false;
    const secondStart = Math.max(span.start, chosen.span.start);
    const words = tokens.slice(Math.min(span.end, chosen.span.end), secondStart);
    const between = words.map(({ word }) => word).join(' ') || tokens[secondStart]?.gap.trim();
    return BETWEEN_CHOICES.test(between ?? '');
  });
}

/** "Helsinki - Ivalo (AY601)" goes to the second town, however small. */
function flightDestination({ text }: ParsedText, readings: Reading[]): Reading | undefined {
  if (!FLIGHT_NUMBER.test(text)) return undefined;
  const stops = readings.filter(
    ({ placement, isConfirmed }) => placement !== 'buried' && !isConfirmed,
  );
  return stops.find(
    ({ span }) =>
      /[-–—]/.test(span.tokens[0]?.gap ?? '') && stops.some((from) => from.span.end === span.start),
  );
}

export function chooseTown(parsed: ParsedText, readings: Reading[]): Town | null {
  const best = flightDestination(parsed, readings) ?? readings[0];
  if (!best) return null;
  const chosen = isSurelyTown(parsed, readings, best) ? best : (townWithin(readings, best) ?? best);
  if (!chosen.isConfirmed && isOneOfSeveral(parsed, chosen)) return null;
  return (cityAround(readings, chosen) ?? chosen).town;
}
