import { distanceKm } from '../../geometry/sphere';
import { FAME, NAME_KIND, type Town } from '../../store/records';
import { ABBREVIATIONS, FLIGHT_NUMBER } from '../../words/travel-words';
import { isOrigin } from '../evidence/other-meanings';
import { isRoomListing } from '../evidence/rooms';
import type { ParsedText } from '../parse/parse-text';
import { rolesOf } from '../parse/roles';
import { isInside, overlaps } from '../parse/spans';
import { has } from '../parse/tokens';
import { NEIGHBOURS_KM } from '../reading';
import { type Mention, mentionsOf } from './mentions';

const NEXT_CODE = /^ ?[-–—/] ?[A-Z]{3}$/;
const CODE_AND_TERMINAL = /^\w{3} \d[A-Z]?$/;

function isWrittenAsCode(
  { text, spans, qualifiers }: ParsedText,
  { span, town }: Mention,
): boolean {
  const isCapitals = span.tokens[0]?.text === span.key.toUpperCase();
  const isCasual = town.isLarge && text === text.toLowerCase() && rolesOf(span.key).length === 0;
  const isPartOfName = spans.some((other) => other.towns.length > 0 && isInside(span, other));
  const isStateCode = qualifiers.some(
    ({ start, after }) => start === span.start && /^\d{4}$/.test(after[0]?.word ?? ''),
  );
  return (
    span.tokens.length === 1 && Boolean(isCapitals || isCasual) && !isPartOfName && !isStateCode
  );
}

function isWord({ span }: Mention): boolean {
  return ABBREVIATIONS.has(span.key) || rolesOf(span.key).length > 0;
}

/** Where the flight starts or calls, even if its last code is one that we do not know. */
function isOnTheWay(parsed: ParsedText, { span }: Mention): boolean {
  const next = parsed.tokens[span.end];
  const leadsToCode = next !== undefined && NEXT_CODE.test(next.gap + next.text);
  return leadsToCode || span.before[0]?.word === 'via' || isOrigin(parsed, span);
}

/** Another part of the text names the same airport or its town: "Valencia (VLC)". */
function isNamedAgain({ spans }: ParsedText, { span, town }: Mention): boolean {
  return spans
    .filter((other) => !overlaps(other, span) && other.key !== span.key)
    .some(({ towns, airports }) =>
      [...towns, ...airports].some((named) => distanceKm(named, town) < NEIGHBOURS_KM),
    );
}

/**
 * The town served by the last airport code. Three capitals are as often an abbreviation, so a code
 * needs a sign of flying, or to be a well-known airport's and all that the text says.
 */
export function townByAirportCode(parsed: ParsedText, isJourney: boolean): Town | undefined {
  const { text, tokens } = parsed;
  const codes = mentionsOf(parsed, 'code').filter((code) => isWrittenAsCode(parsed, code));
  const hasOnlyCodes = tokens.every(
    (token) =>
      token.isNumber ||
      token.word.length < 3 ||
      has(token, 'flight', 'airport', 'to', 'from') ||
      codes.some(({ span }) => span.start === token.position),
  );
  const isRoute =
    codes.length > 1 &&
    !codes.every(isWord) &&
    (hasOnlyCodes || (text !== text.toUpperCase() && codes.some(({ town }) => town.isLarge)));
  const isFlying = isJourney || isRoute || tokens.some((token) => has(token, 'flight', 'airport'));

  return codes.findLast((code) => {
    const { span, town } = code;
    if (isOnTheWay(parsed, code)) return false;
    if (isNamedAgain(parsed, code)) return !isRoomListing(parsed, span);
    const isWellKnown = town.isLarge || town.fame >= FAME.famous;
    if (isWord(code)) return isFlying && hasOnlyCodes && (town.isLarge || isJourney || isRoute);
    if (isFlying)
      return (
        hasOnlyCodes ||
        isRoute ||
        (isJourney && span.tokens[0]?.gap.endsWith('(')) ||
        (isWellKnown && text !== text.toUpperCase())
      );
    const isTownName = span.towns.some(
      ({ fame, kind }) => kind === NAME_KIND.main && fame >= FAME.notable,
    );
    const standsAlone =
      tokens.length === 1 ||
      CODE_AND_TERMINAL.test(text) ||
      (hasOnlyCodes && FLIGHT_NUMBER.test(text));
    return isWellKnown && standsAlone && !isTownName;
  })?.town;
}
