import { distanceKm } from '../geometry/sphere';
import { type AirportTown, FAME, type Town } from '../store/records';
import { ABBREVIATIONS } from '../words/travel-words';
import { isOrigin, meansSomethingElse } from './other-meanings';
import type { ParsedText } from './parse-text';
import { agreementOf } from './qualifiers';
import type { Reading } from './readings';
import { rolesOf } from './roles';
import { overlaps, type Span } from './spans';
import { has, isNumber, type Token } from './tokens';

const SERVED_KM = 80;
const FLIGHT_NUMBER = /\b(?:[A-Z]{2}|[A-Z]\d|\d[A-Z]) ?\d{1,4}\b/;

interface Mention {
  span: Span;
  town: AirportTown;
}

function mentionsOf({ spans }: ParsedText): Mention[] {
  return spans.flatMap((span) => span.airports.map((town) => ({ span, town })));
}

/** Another part of the text names the same airport or its town: "Valencia (VLC)". */
function isNamedAgain({ spans }: ParsedText, { span, town }: Mention): boolean {
  return spans.some(
    (other) =>
      !overlaps(other, span) &&
      other.key !== span.key &&
      [...other.towns, ...other.airports].some(({ id }) => id === town.id),
  );
}

/** Three capitals are as often an abbreviation, so a code needs a sign of flying, or no rival. */
function townByCode(parsed: ParsedText, isJourney: boolean): Town | undefined {
  const { text, tokens } = parsed;
  const codes = mentionsOf(parsed).filter(({ span, town }) => {
    const isCapitals = span.tokens[0]?.text === span.key.toUpperCase();
    const isCasual = town.isLarge && text === text.toLowerCase() && rolesOf(span.key).length === 0;
    const isInName = parsed.spans.some(
      (other) => other.tokens.length > 1 && overlaps(other, span) && other.towns.length > 0,
    );
    return (
      town.kind === 'code' && span.tokens.length === 1 && (isCapitals || isCasual) && !isInName
    );
  });
  const others = tokens.filter((token) => !codes.some(({ span }) => span.tokens[0] === token));
  const isOnlyCodes = others.every(
    (token) =>
      isNumber(token) || token.word.length < 3 || has(token, 'flight', 'airport', 'to', 'from'),
  );
  const isFlying = isJourney || tokens.some((token) => has(token, 'flight', 'airport'));
  const isRoute = codes.length > 1 && (isOnlyCodes || text !== text.toUpperCase());

  return codes.findLast((code) => {
    const { span, town } = code;
    if (isOrigin(parsed, span) || span.before[0]?.word === 'via') return false;
    if (isNamedAgain(parsed, code)) return true;
    const isWord = ABBREVIATIONS.has(span.key) || rolesOf(span.key).length > 0;
    if (isWord) return Boolean(town.isLarge) && isOnlyCodes && (isFlying || isRoute);
    if (isFlying || isRoute)
      return !has(span.after[0], 'streetEnding') || has(span.after[0], 'flight');
    const isWellKnown = town.isLarge || town.fame >= FAME.famous;
    const isTownName = span.towns.some(({ fame, kind }) => kind === 0 && fame >= FAME.notable);
    return (
      isWellKnown &&
      !isTownName &&
      (tokens.length === 1 || (isOnlyCodes && FLIGHT_NUMBER.test(text)))
    );
  })?.town;
}

function isBesideAirportWord({ before, after }: Span): boolean {
  const telling = (side: Token[]): Token[] =>
    side.filter((token) => !has(token, 'link', 'airportTitle'));
  const [next, beyond] = telling(after);
  const isRoad = has(beyond, 'streetEnding') && !has(beyond, 'flight');
  return has(telling(before)[0], 'airport') || (has(next, 'airport') && !isRoad);
}

function townByName(parsed: ParsedText, readings: Reading[]): Town | undefined {
  const isMeant = ({ span, town }: Mention): boolean => {
    if (town.kind === 'code' || isOrigin(parsed, span)) return false;
    if (town.kind === 'nickname')
      return has(span.after[0], 'flight') || !meansSomethingElse(parsed, span);
    if (span.tokens.every(({ roles }) => roles.size > Number(roles.has('givenName')))) return false;
    const isTerminal = has(span.after[0], 'flight') || span.after[0]?.word === 'international';
    return (
      isBesideAirportWord(span) ||
      (Boolean(town.isLarge) &&
        isTerminal &&
        span.before.length === 0 &&
        span.after.slice(1).every((token) => isNumber(token) || token.word.length === 1))
    );
  };
  // The rest of the text must not put the airport somewhere else: "Portland Airport, Maine".
  const fits = ({ span, town }: Mention): boolean =>
    readings.some(
      (reading) =>
        distanceKm(reading.town, town) < SERVED_KM &&
        (reading.isConfirmed || reading === readings[0]),
    ) ||
    (!readings.some(
      (reading) =>
        reading.isConfirmed ||
        (reading.span.tokens.length > span.tokens.length && overlaps(reading.span, span)) ||
        (reading.town.fame >= FAME.famous && reading.town.fame > town.fame),
    ) &&
      !agreementOf(parsed.qualifiers, span, town).isContradicted);
  const score = ({ span, town }: Mention): number =>
    2 * span.tokens.length + town.isLarge + town.fame;
  return mentionsOf(parsed)
    .filter((mention) => isMeant(mention) && fits(mention))
    .sort((a, b) => score(b) - score(a))[0]?.town;
}

/** The town served by the airport that the text names; for a flight, by the last one. */
export function airportTown(
  parsed: ParsedText,
  readings: Reading[],
  isJourney: boolean,
): Town | undefined {
  return townByCode(parsed, isJourney) ?? townByName(parsed, readings);
}
