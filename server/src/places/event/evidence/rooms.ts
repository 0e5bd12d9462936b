import type { ParsedText } from '../parse/parse-text';
import { neighbour, type Span } from '../parse/spans';
import { has, type Token } from '../parse/tokens';

/** How booking systems give a room's seats: "Lisbon (6)". French addresses give "Dijon (21)". */
const CAPACITY = /[([](?:[1-9]|1[02468]|20) ?p?[)\]]/i;

const ROOM_NUMBER = /\b\d\.\d\d\b/;

function namesVenue(token: Token | undefined): boolean {
  return has(token, 'civic', 'chain', 'venue', 'airport') && !has(token, 'room', 'indoor');
}

function isFiller(token: Token): boolean {
  if (namesVenue(token) || token.word === 'in') return false;
  return token.isNumber || token.word.length === 1 || token.roles.size > 0;
}

function leadsToRoomWord(side: Token[]): boolean {
  return has(
    side.find((token) => has(token, 'room') || !isFiller(token)),
    'room',
  );
}

/** "Meeting room Berlin", "The Oslo Suite", "Conf Rm - Chicago", but not "Leeds Station room 2". */
export function isRoomName({ tokens }: ParsedText, { before, after, start }: Span): boolean {
  if (has(before[0], 'room')) return true;
  if ([neighbour(before), after[0]].some(namesVenue)) return false;
  const opensWithRoom =
    has(before.at(-1), 'room') &&
    !before.some((token) => token.isNumber || token.word === 'in' || namesVenue(token));
  const followsLabel =
    before.length === 0 &&
    has(tokens[start - 1], 'room') &&
    !/[,;\n]/.test(tokens[start]?.gap ?? '');
  return opensWithRoom || followsLabel || leadsToRoomWord(before) || leadsToRoomWord(after);
}

/** Apart from the name, the text has only floors, seats and the like: "Tokyo (3rd floor)". */
export function isRoomListing({ text, tokens }: ParsedText, span: Span): boolean {
  const others = tokens.filter((token) => !span.tokens.includes(token));
  const isIndoors = ROOM_NUMBER.test(text) || others.some((token) => has(token, 'room', 'indoor'));
  const isResourceCode =
    span.tokens[0]?.gap === '-' && span.before.some(({ isNumber }) => isNumber);
  return CAPACITY.test(text) || isResourceCode || (isIndoors && others.every(isFiller));
}
