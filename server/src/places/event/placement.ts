import { ONE_WORD_STREET } from '../words/street-words';
import type { ParsedText } from './parse-text';
import { neighbour, type Span } from './spans';
import { followsApostrophe, has, isNumber, type Token } from './tokens';

/**
 * How a name sits in its segment, from the surest sign of a town to the weakest:
 * - `alone`: with nothing but postcodes, areas or a word for "city";
 * - `announced`: beside a station, a chain, "in" or the end of a street;
 * - `venue`: beside a word such as "museum", or at the end of a name that has one;
 * - `edge`: first or last among unknown words;
 * - `buried`: in the middle of them.
 */
export type Placement = 'alone' | 'announced' | 'venue' | 'edge' | 'buried';

const IDEOGRAPH = /\p{sc=Han}/u;

export function isStreetWord(token: Token): boolean {
  return has(token, 'streetEnding', 'streetOpening') || ONE_WORD_STREET.test(token.word);
}

function placementOfIdeographs({ tokens, before, after }: Span): Placement {
  const startsName =
    !before[0] ||
    before[0].roles.size > 0 ||
    tokens[0]?.gap !== '' ||
    !IDEOGRAPH.test(before[0].text);
  if (!startsName)
    return has(after[0], 'townMark') ? 'venue' : after.length === 0 ? 'edge' : 'buried';
  if (has(after[0], 'townMark') || has(tokens.at(-1), 'townMark')) return 'alone';
  if (before.length + after.length === 0) return 'alone';
  return has(after[0], 'civic', 'airport') ? 'announced' : 'edge';
}

export function placementOf({ qualifiers }: ParsedText, span: Span): Placement {
  if (IDEOGRAPH.test(span.key)) return placementOfIdeographs(span);
  const isPadding = (token: Token): boolean => isNumber(token) || has(token, 'townMark');
  const isQualifier = ({ position }: Token): boolean =>
    qualifiers.some(({ start, end }) => start >= span.end && start <= position && position < end);
  const { before, after } = span;
  const isFirst =
    before.every((token) => isPadding(token) || has(token, 'link')) && !has(before.at(-1), 'link');
  const isLast = after.every((token) => isPadding(token) || isQualifier(token));
  const isMarked =
    [after[0], span.tokens.at(-1)].some((token) => has(token, 'townMark')) &&
    !/[a-z]/.test(span.key);
  if ((isFirst && isLast) || isMarked) return 'alone';
  if (followsApostrophe(span.tokens[0]) && !has(before[0], 'link')) return 'buried';

  const sides = [neighbour(before), after.find((token) => !has(token, 'airportTitle'))];
  const endsAddress =
    isLast &&
    before.slice(0, 3).some(isStreetWord) &&
    (isNumber(before[0]) || has(before[0], 'streetEnding'));
  if (
    endsAddress ||
    sides.some((token) => has(token, 'civic', 'chain', 'airport')) ||
    (isLast && has(before[0], 'atPlace', 'townMark')) ||
    (isLast && before.some((token) => has(token, 'chain')))
  ) {
    return 'announced';
  }
  const isVenue = (token: Token | undefined): boolean => has(token, 'venue', 'civic', 'chain');
  if (
    sides.some(isVenue) ||
    has(before[0], 'atPlace') ||
    before.some((token) => has(token, 'chain'))
  )
    return 'venue';
  if (isFirst || isLast) return [...before, ...after].some(isVenue) ? 'venue' : 'edge';
  return [...before, ...after].some(isVenue) ? 'edge' : 'buried';
}

/** The segment before the name's is a street, as in an address. */
export function followsStreet({ segments }: ParsedText, span: Span): boolean {
  const first = span.before.at(-1) ?? span.tokens[0];
  const at = segments.findIndex((segment) => segment[0] === first);
  const earlier = [...segments.slice(Math.max(0, at - 2), at).flat(), ...span.before];
  return earlier.some(isStreetWord) && earlier.some(isNumber);
}
