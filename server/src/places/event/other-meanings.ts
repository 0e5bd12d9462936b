import type { ParsedText } from './parse-text';
import { neighbour, type Span } from './spans';
import { followsApostrophe, has, isNumber, type Token } from './tokens';

const CAPACITY = /[([]\d{1,3} ?p?[)\]]/i;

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
  const isPossessive = after[0]?.word === 's' && followsApostrophe(after[0]);
  return isPossessive || has(before[0], 'personOpening', 'givenName');
}

/** "Hotel Bristol", "Café de Paris", "Boston Pizza", but not "Park Hotel Bremen". */
function isBusiness({ before, after }: Span): boolean {
  if (has(after[0], 'namedAfterEnding') && !has(after[0], 'chain', 'civic')) return true;
  const words = before.filter((token) => !has(token, 'link'));
  const isCivic = has(words[0], 'civic') || has(after[0], 'civic', 'airport');
  const hasOwnName = words.slice(1).some((token) => !has(token, 'everyday'));
  return has(words[0], 'namedAfterOpening') && !isCivic && !hasOwnName;
}

/** "Meeting room Berlin", "The Oslo Suite", "Conf Rm - Chicago". */
function isRoom({ tokens }: ParsedText, { before, after, start }: Span): boolean {
  const reaches = (side: Token[]): boolean => {
    const first = side.find((token) => has(token, 'room') || !isFiller(token));
    return has(first, 'room');
  };
  if ([neighbour(before), after[0]].some((token) => has(token, 'civic', 'chain', 'airport'))) {
    return has(before[0], 'room');
  }
  const isLabelled = before.length === 0 && !/[,;\n]/.test(tokens[start]?.gap ?? '');
  const isTitled =
    has(before.at(-1), 'room') &&
    !before.some((token) => isNumber(token) || has(token, 'atPlace', 'civic', 'chain', 'venue'));
  return (
    isTitled || reaches(before) || reaches(after) || (isLabelled && has(tokens[start - 1], 'room'))
  );
}

/** A word that names no venue of its own. */
function isFiller(token: Token): boolean {
  if (token.word === 'conference') return true;
  if (has(token, 'civic', 'chain', 'venue', 'airport') || token.word === 'in') return false;
  return isNumber(token) || token.word.length === 1 || token.roles.size > 0;
}

/** "From Leeds", and the first town of "Leeds to York". */
export function isOrigin({ spans, tokens }: ParsedText, span: Span): boolean {
  if (has(span.before[0], 'from')) return !span.before.some(({ word }) => word.startsWith('work'));
  const to = tokens.slice(span.end).find((token) => has(token, 'to'));
  if (!to || (to.word === 'a' && to.position !== span.end)) return false;
  return spans.some(
    ({ start, tokens: [first], towns, airports }) =>
      start === to.position + 1 &&
      !has(first, 'link') &&
      [...towns, ...airports].some(({ key }) => key !== first?.word || !has(first, 'everyday')),
  );
}

/** The words beside the name show that it is not where the event is. */
export function meansSomethingElse(parsed: ParsedText, span: Span): boolean {
  return (
    isStreet(span) ||
    isPerson(span) ||
    isBusiness(span) ||
    isRoom(parsed, span) ||
    isOrigin(parsed, span)
  );
}

/** Apart from the name, the text has only floors, seats and the like: "Tokyo (3rd floor)". */
export function isRoomListing({ text, tokens }: ParsedText, span: Span): boolean {
  if (CAPACITY.test(text)) return true;
  const others = tokens.filter((token) => !span.tokens.includes(token));
  return (
    others.some((token) => has(token, 'room', 'indoor')) &&
    others.every((token) => isFiller(token) || token.word === 'hq')
  );
}
