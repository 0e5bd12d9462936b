import { distanceKm } from '../geometry/sphere';
import { countryOf, FAME, fameByName, type NamedTown } from '../store/records';
import { hasSameAccents } from '../text/fold';
import { HOUSE_NUMBER } from '../words/street-words';
import { agreementWith } from './evidence/agreement';
import { countriesByLanguage } from './evidence/language';
import { followsStreet, type Placement, placementOf } from './evidence/placement';
import { postcodeCountries } from './evidence/postcodes';
import type { ParsedText } from './parse/parse-text';
import { overlaps, type Span } from './parse/spans';

/** One way to read a text: this span names this town. */
export interface Reading {
  span: Span;
  town: NamedTown;
  placement: Placement;
  hasPostcode: boolean;
  /** It stands where an address has its town, and an area or a postcode agrees. */
  isConfirmed: boolean;
  /** Something else in the text points the same way. */
  isBacked: boolean;
  score: number;
}

export const NEIGHBOURS_KM = 25;

/** Evidence, in the units of fame, to which it is added. */
const PLACEMENT_SCORE = { alone: 4, announced: 2, venue: 0.5, edge: 0, buried: -1 };
const SCORE = {
  area: 3,
  areaNext: 3,
  postcode: 4,
  afterStreet: 4,
  neighbour: 2.5,
  language: 1.5,
  accents: 1,
  houseNumber: -4,
  lateness: 1.5,
};
const NEAR_TOKENS = 3;
/** Of a name with more bearers than this, some hamlet is near by chance. */
const FEW_BEARERS = 10;

/** The towns that the names on either side could be, as London is in "Richmond, London". */
function townsAround({ spans }: ParsedText, span: Span): NamedTown[] {
  return spans
    .filter((other) => other.key !== span.key && !overlaps(other, span))
    .filter(({ start, end }) => Math.max(start - span.end, span.start - end) <= NEAR_TOKENS)
    .flatMap(({ towns }) =>
      towns.filter(({ fame }) => towns.length <= FEW_BEARERS || fame >= FAME.known),
    );
}

function areNeighbours(a: NamedTown, b: NamedTown): boolean {
  const isClose = Math.abs(a.latitude - b.latitude) < 0.25;
  return isClose && a.id !== b.id && distanceKm(a, b) < NEIGHBOURS_KM;
}

/** Of the towns that bear a name, the one that the rest of the text fits best. */
export function bestReading(parsed: ParsedText, span: Span): Reading | undefined {
  const placed = placementOf(span);
  const agreementOf = agreementWith(parsed, span);
  const byPostcode = postcodeCountries(parsed, span);
  const byLanguage = countriesByLanguage(parsed);
  const isAfterStreet = followsStreet(parsed, span);
  // Many streets have no word for street: "Córdoba 1452, Rosario".
  const numbers = [span.after[0], byPostcode.length === 0 ? span.before[0] : undefined];
  const mayBeStreet = !isAfterStreet && numbers.some((one) => HOUSE_NUMBER.test(one?.word ?? ''));
  const around = townsAround(parsed, span);
  const written = span.tokens.map(({ text }) => text).join(' ');

  let best: Reading | undefined;
  for (const town of span.towns) {
    const { support, isDirect, isContradicted } = agreementOf(town);
    if (isContradicted) continue;
    const hasPostcode = byPostcode.includes(countryOf(town.area));
    // In an address with no commas, the area or postcode shows which word is the town.
    const placement = hasPostcode || (isDirect && span.after.length > 0) ? 'alone' : placed;
    const isSure = placement === 'alone' || placement === 'announced';
    const fitsLanguage = byLanguage.includes(countryOf(town.area));
    const hasNeighbour = around.some((other) => areNeighbours(town, other));
    const score =
      fameByName(town) +
      PLACEMENT_SCORE[placement] +
      SCORE.area * support +
      SCORE.areaNext * Number(isDirect && isSure) +
      SCORE.postcode * Number(hasPostcode) +
      SCORE.afterStreet * Number(isAfterStreet && isSure) +
      SCORE.neighbour * Number(hasNeighbour) +
      SCORE.language * Number(fitsLanguage) +
      SCORE.accents * Number(hasSameAccents(written, town.name)) +
      SCORE.houseNumber * Number(mayBeStreet) +
      SCORE.lateness * (span.end / parsed.tokens.length);
    if (best && best.score >= score) continue;
    const isConfirmed = hasPostcode || (placement === 'alone' ? support > 0 : isSure && isDirect);
    const isBacked =
      support > 0 || hasNeighbour || isAfterStreet || (fitsLanguage && placement === 'announced');
    best = { span, town, placement, hasPostcode, isConfirmed, isBacked, score };
  }
  return best;
}
