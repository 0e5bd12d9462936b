import type { ParsedText } from '../parse/parse-text';
import { neighbour, type Span } from '../parse/spans';
import { followsApostrophe, has, isNumber, isUnknown } from '../parse/tokens';
import { isRoomName } from './rooms';

const AND = /^(?:and|und|et|en|och|og|y|e)$/;

/** "Oxford Street", "Rue de Lyon", "Via San Marino". */
function isStreet({ before, after }: Span): boolean {
  if (has(after[0], 'streetEnding') && !has(after[0], 'civic')) return true;
  const opening = neighbour(before);
  if (!opening || !has(opening, 'streetOpening') || has(opening, 'chain')) return false;
  // In "5th Avenue Seattle" the street is already complete.
  const earlier = before[before.indexOf(opening) + 1];
  const endsStreet = has(opening, 'streetEnding') && opening === before[0];
  return !(endsStreet && earlier && !/^\d+$/.test(earlier.word));
}

/** "Charlotte's", "chez Nancy", "Jack London". */
function isPerson({ before, after }: Span): boolean {
  const isCouple = AND.test(after[0]?.word ?? '') || after[0]?.gap.includes('&');
  const isPossessive = after
    .slice(0, isCouple ? 3 : 1)
    .some((token) => token.word === 's' && followsApostrophe(token));
  const isSecondHost = AND.test(before[0]?.word ?? '') && has(before[2], 'personOpening');
  return isPossessive || isSecondHost || has(before[0], 'personOpening', 'givenName');
}

/** "Hotel Bristol", "Café de Paris", "Boston Pizza", but not "Atlantic Hotel Lübeck". */
function isBusiness({ before, after }: Span): boolean {
  if (has(after[0], 'civic', 'chain', 'airport')) return false;
  if (has(after[0], 'namedAfterEnding')) {
    return !(before.length > 0 && isNumber(after[1])) && !before.some((word) => has(word, 'chain'));
  }
  const [nearest, ...rest] = before.filter((token) => !has(token, 'link'));
  const hasOwnName = rest.some(({ word }) => word !== 'grand' && word !== 'gran');
  const isPhrase = rest.length > 0 && rest.every((token) => has(token, 'namedAfterOpening'));
  return has(nearest, 'namedAfterOpening') && !has(nearest, 'civic') && (!hasOwnName || isPhrase);
}

/** "From Leeds", and the first town of "Leeds to York". */
export function isOrigin({ tokens }: ParsedText, span: Span): boolean {
  if (has(span.before[0], 'from')) return !span.before.some(({ word }) => word.startsWith('work'));
  return tokens.slice(span.end).some((token) => {
    const next = tokens[token.position + 1];
    if (!next || !has(token, 'to') || next.gap !== ' ' || next.word === 'be') return false;
    if (/^(?:next|close|adjacent)$/.test(tokens[token.position - 1]?.word ?? '')) return false;
    // Spanish "a" is too common a word to count from afar.
    const isNear = token.word.length > 1 || (token.position === span.end && token.text === 'a');
    return isNear && (isUnknown(next) || /^\p{Lu}/u.test(next.text));
  });
}

/** The words beside the name show that it is not where the event is. */
export function meansSomethingElse(parsed: ParsedText, span: Span): boolean {
  return (
    isStreet(span) ||
    isPerson(span) ||
    isBusiness(span) ||
    isRoomName(parsed, span) ||
    isOrigin(parsed, span)
  );
}
