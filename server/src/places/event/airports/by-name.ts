import { distanceKm } from '../../geometry/sphere';
import { FAME, fameByName, type Town } from '../../store/records';
import { agreementWith } from '../evidence/agreement';
import { isOrigin, meansSomethingElse } from '../evidence/other-meanings';
import type { ParsedText } from '../parse/parse-text';
import { isInside, type Span } from '../parse/spans';
import { has, isUnknown, type Token } from '../parse/tokens';
import type { Reading } from '../reading';
import { type Mention, mentionsOf } from './mentions';

const SERVED_KM = 80;
/** A word more or less in common counts for more than a larger airport. */
const WORD_RANK = 2;

function withoutTitles(side: Token[]): Token[] {
  return side.filter((token) => !has(token, 'link', 'airportTitle'));
}

function isBesideAirportWord({ before, after }: Span): boolean {
  const [next, beyond] = withoutTitles(after);
  const isAirportRoad = has(beyond, 'streetEnding') && !has(beyond, 'flight');
  return has(withoutTitles(before)[0], 'airport') || (has(next, 'airport') && !isAirportRoad);
}

/** "Narita Terminal 1", "Logan International". */
function isBeforeTerminal({ before, after: [next, ...rest] }: Span): boolean {
  const isTerminal = has(next, 'flight') || next?.word === 'international';
  return before.length === 0 && isTerminal && rest.every(({ word }) => word.length < 4);
}

function meansAirport(parsed: ParsedText, { span, town }: Mention): boolean {
  if (isOrigin(parsed, span)) return false;
  if (town.kind === 'nickname') {
    return has(span.after[0], 'flight') || !meansSomethingElse(parsed, span);
  }
  const isName = span.tokens.some((token) => isUnknown(token) || has(token, 'givenName'));
  const isLongPart =
    span.tokens.length > 1 &&
    [...span.before, ...span.after].some((token) => has(token, 'airport'));
  return (
    isName &&
    (isLongPart || isBesideAirportWord(span) || (town.isLarge === 1 && isBeforeTerminal(span)))
  );
}

/** The rest of the text does not put the airport somewhere else: "Portland Airport, Maine". */
function fitsText(parsed: ParsedText, readings: Reading[], { span, town }: Mention): boolean {
  const [best] = readings;
  if (best && distanceKm(best.town, town) < SERVED_KM) return true;
  const isOutweighed = readings.some(
    (reading) =>
      reading.isConfirmed ||
      isInside(span, reading.span) ||
      (fameByName(reading.town) >= FAME.famous &&
        (reading.town.fame > town.fame || reading.span.start >= span.start)),
  );
  return !isOutweighed && !agreementWith(parsed, span)(town).isContradicted;
}

/** Words of its segment that are not in this airport's name: "Sá Carneiro" for San Francisco. */
function strayWords(mentions: Mention[], { span, town }: Mention): number {
  const own = mentions.filter((other) => other.town.id === town.id);
  return [...span.before, ...span.after].filter(
    (token) => isUnknown(token) && !own.some((other) => other.span.tokens.includes(token)),
  ).length;
}

/** The town served by an airport that the text names in words. */
export function townByAirportName(parsed: ParsedText, readings: Reading[]): Town | undefined {
  const mentions = mentionsOf(parsed, 'nickname', 'part');
  const ranked = mentions
    .filter((mention) => meansAirport(parsed, mention) && fitsText(parsed, readings, mention))
    .flatMap((mention) => {
      const { span, town } = mention;
      const strays = strayWords(mentions, mention);
      if (strays > 0 && town.kind === 'part' && has(span.tokens.at(-1), 'givenName')) return [];
      return [{ town, rank: WORD_RANK * (span.tokens.length - strays) + town.isLarge + town.fame }];
    });
  return ranked.sort((a, b) => b.rank - a.rank)[0]?.town;
}
