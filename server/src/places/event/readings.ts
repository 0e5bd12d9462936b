import { distanceKm } from '../geometry/sphere';
import { countryOf, FAME, NAME_COST, type NamedTown } from '../store/records';
import { meansSomethingElse } from './other-meanings';
import type { ParsedText } from './parse-text';
import { followsStreet, type Placement, placementOf } from './placement';
import { postcodeCountries } from './postcodes';
import { agreementOf } from './qualifiers';
import { isInside, overlaps, type Span } from './spans';
import { isAreaInstead, standsUnconfirmed } from './unconfirmed';

/** One way to read a text: this span names this town. */
export interface Reading {
  span: Span;
  town: NamedTown;
  placement: Placement;
  hasPostcode: boolean;
  /** An area or a postcode agrees with it. */
  isConfirmed: boolean;
  score: number;
}

export const NEIGHBOURS_KM = 25;

/** Evidence, in the units of fame, to which it is added. */
const PLACEMENT_SCORE = { alone: 4, announced: 2, venue: 0.5, edge: 0, buried: -1 };
const SCORE = { area: 3, postcode: 4, afterStreet: 4, neighbour: 2.5, lastWord: 1.5 };

/** Another name in the text is a town close by: "Richmond, London". */
function hasNeighbour({ spans }: ParsedText, span: Span, town: NamedTown): boolean {
  return spans.some(
    (other) =>
      other.key !== span.key &&
      !overlaps(other, span) &&
      other.towns.some(
        (near) =>
          Math.abs(near.latitude - town.latitude) < 1 &&
          near.id !== town.id &&
          distanceKm(near, town) < NEIGHBOURS_KM,
      ),
  );
}

function readSpan(parsed: ParsedText, span: Span): Reading | undefined {
  if (span.towns.length === 0 || meansSomethingElse(parsed, span)) return undefined;
  const placed = placementOf(parsed, span);
  const countries = postcodeCountries(parsed, span);
  const isAfterStreet = followsStreet(parsed, span);

  const [best] = span.towns
    .flatMap((town) => {
      const { support, isDirect, isContradicted } = agreementOf(parsed.qualifiers, span, town);
      if (isContradicted) return [];
      const hasPostcode = countries.includes(countryOf(town.area));
      // An address with no commas: the area or postcode shows where the town is.
      const placement = (isDirect && span.after.length > 0) || hasPostcode ? 'alone' : placed;
      const isSure = placement === 'alone' || placement === 'announced';
      const isNeighbour = hasNeighbour(parsed, span, town);
      const score =
        town.fame -
        NAME_COST[town.kind] +
        PLACEMENT_SCORE[placement] +
        SCORE.area * support +
        SCORE.postcode * Number(hasPostcode) +
        SCORE.afterStreet * Number(isAfterStreet && isSure) +
        SCORE.neighbour * Number(isNeighbour) +
        SCORE.lastWord * (span.end / parsed.tokens.length);
      const isConfirmed =
        hasPostcode || (support > 0 && (placement === 'alone' || (isSure && isDirect)));
      return [
        {
          span,
          town,
          placement,
          hasPostcode,
          isConfirmed,
          score,
          isBacked: support > 0 || isNeighbour,
        },
      ];
    })
    .sort((a, b) => b.score - a.score);

  if (!best || isAreaInstead(parsed, best)) return undefined;
  return best.isConfirmed || standsUnconfirmed(parsed, best, best.isBacked || isAfterStreet)
    ? best
    : undefined;
}

/** The likeliest town for each name that can be taken for one, best first. */
export function findReadings(parsed: ParsedText): Reading[] {
  const readings = parsed.spans.flatMap((span) => readSpan(parsed, span) ?? []);
  // "York" is no town within "New York", whether or not that is where the event is.
  const longerNames = parsed.spans.filter(
    (span) =>
      readings.some((reading) => reading.span === span) ||
      (span.towns.length === 0 &&
        span.areas.some(({ path }) => path.split('.').length < 3) &&
        span.tokens.every(({ roles }) => !roles.has('townMark') && !roles.has('link'))) ||
      span.towns.some(
        (town) =>
          town.fame - NAME_COST[town.kind] >= FAME.notable &&
          !agreementOf(parsed.qualifiers, span, town).isContradicted,
      ),
  );
  return readings
    .filter(({ span }) => !longerNames.some((longer) => isInside(span, longer)))
    .sort((a, b) => b.score - a.score);
}
