import { ONE_WORD_STREET } from '../../words/street-words';
import { ONE_WORD_VENUE } from '../../words/venue-words';
import type { ParsedText } from '../parse/parse-text';
import { neighbour, type Span } from '../parse/spans';
import { followsApostrophe, has, isNumber, isUnknown, type Token } from '../parse/tokens';

/**
 * How a name sits in its segment, from the surest sign of a town to the weakest:
 * - `alone`: with nothing but postcodes, areas or a word for "city";
 * - `announced`: beside a station, a chain, "in" or the end of a street;
 * - `venue`: beside a word such as "museum", or at either end of a name that has one;
 * - `edge`: first or last among unknown words;
 * - `buried`: in the middle of them.
 */
export type Placement = 'alone' | 'announced' | 'venue' | 'edge' | 'buried';

const IDEOGRAPH = /\p{sc=Han}/u;

function isStreetWord(token: Token): boolean {
  return has(token, 'streetEnding', 'streetOpening') || ONE_WORD_STREET.test(token.word);
}

function isVenueWord(token: Token | undefined): boolean {
  return has(token, 'venue', 'civic', 'chain') || ONE_WORD_VENUE.test(token?.word ?? '');
}

/** "京都市" and "수원시" say outright that they are towns, which "Kansas City" does not of Kansas. */
function isMarkedAsTown({ key, tokens, after }: Span): boolean {
  return !/[a-z]/.test(key) && [tokens.at(-1), after[0]].some((token) => has(token, 'townMark'));
}

/** With no spaces to go by, a name that starts mid-run may be two halves of other words. */
function placementOfIdeographs(span: Span): Placement {
  const { tokens, before, after } = span;
  const previous = tokens[0]?.gap === '' ? before[0] : undefined;
  if (previous && IDEOGRAPH.test(previous.text) && previous.roles.size === 0) {
    if (isMarkedAsTown(span)) return 'venue';
    return after.length === 0 ? 'edge' : 'buried';
  }
  if (isMarkedAsTown(span) || before.length + after.length === 0) return 'alone';
  return has(after[0], 'civic', 'airport') ? 'announced' : 'edge';
}

function isAnnounced({ before, after }: Span, isLast: boolean): boolean {
  const sides = [neighbour(before), after.find((token) => !has(token, 'airportTitle'))];
  if (sides.some((token) => has(token, 'civic', 'chain', 'airport'))) return true;
  const endsStreet =
    has(before[0], 'streetEnding') || (isNumber(before[0]) && before.some(isStreetWord));
  const isBranch = before.some((token) => has(token, 'chain'));
  return isLast && (endsStreet || isBranch || has(before[0], 'atPlace', 'townMark'));
}

export function placementOf(span: Span): Placement {
  if (IDEOGRAPH.test(span.key)) return placementOfIdeographs(span);
  const { before, after } = span;
  const isPadding = (token: Token): boolean => token.isNumber || has(token, 'townMark');
  const isFirst = before.every(
    (token) => isPadding(token) || (has(token, 'link') && token !== before.at(-1)),
  );
  const isLast = after.every(isPadding);

  if ((isFirst && isLast) || isMarkedAsTown(span)) return 'alone';
  if (followsApostrophe(span.tokens[0]) && !has(before[0], 'link')) return 'buried';
  if (isAnnounced(span, isLast)) return 'announced';
  const isIntroduced = has(before[0], 'atPlace') || before.some((token) => has(token, 'chain'));
  if (isIntroduced || [neighbour(before), after[0]].some(isVenueWord)) return 'venue';
  const isInVenueName = [...before, ...after].some(isVenueWord);
  // A last word and number are a part of the venue: "Jaarbeurs Utrecht hal 8".
  const endsName = isLast || (after.length === 2 && isNumber(after[1]));
  if (isFirst || endsName) return isInVenueName ? 'venue' : 'edge';
  return isInVenueName ? 'edge' : 'buried';
}

/** A street and number come before the name, as in an address. */
export function followsStreet({ segments }: ParsedText, span: Span): boolean {
  const first = span.before.at(-1) ?? span.tokens[0];
  const at = segments.findIndex((segment) => segment[0] === first);
  return [...segments.slice(0, at), span.before].some(
    (segment, index, all) =>
      segment.some(isStreetWord) && [...segment, all[index + 1]?.[0]].some(isNumber),
  );
}

/** A street and then some other name follow, so this one is the venue's. */
export function headsAddress({ segments }: ParsedText, span: Span): boolean {
  const later = segments.filter(([first]) => first && first.position >= span.end);
  const street = later.findLastIndex(
    (segment) => segment.some(isStreetWord) && segment.some(isNumber),
  );
  return street >= 0 && later.slice(street + 1).some((segment) => segment.some(isUnknown));
}
