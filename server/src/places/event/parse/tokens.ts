import { fold } from '../../text/fold';
import { wordRuns } from '../../text/word-runs';
import { type Role, rolesOf } from './roles';

export interface Token {
  text: string;
  /** Folded. */
  word: string;
  /** What stands between it and the token before. */
  gap: string;
  /** Its place among all the text's tokens. */
  position: number;
  /** It has a digit, or is the letters of a postcode. */
  isNumber: boolean;
  roles: Set<Role>;
}

/** What stands between two commas, line breaks, brackets or dashes. */
export type Segment = Token[];

const LONGEST_PHRASE = 3;
/** Twice a long address. More than this is prose, in which any town would be a guess. */
const MOST_TOKENS = 80;
/** Chinese and Japanese have no spaces, so each ideograph and each run of kana is a token. */
const TOKEN =
  /\p{sc=Han}|[\p{sc=Katakana}ー]+|\p{sc=Hiragana}+|(?:(?![\p{sc=Han}\p{sc=Katakana}\p{sc=Hiragana}ʹ-ʿ])[\p{L}\p{N}]\p{M}*)+/gu;
const SEGMENT_BREAK = /[,;:\n\r\t()[\]{}|/\\@•·"“”„«»、。،—「」]|\s[-–]|[-–]\s/;
const DUTCH_POSTCODE = /(?:[,\n\d] ?)\b\d{4} [A-Z]{2} $/;
/** Korean and Thai join words such as "city" and "station" to the name. */
const JOINED_WORDS =
  /(?<=[가-힣]{2})(?:특별자치시|특별시|광역시|시청|대학교|공항|[시군역])(?![가-힣])|국제(?=공항)|จังหวัด|อําเภอ|เมือง|สนามบิน|ท่าอากาศยาน|ถนน/g;

export function has(token: Token | undefined, ...roles: Role[]): boolean {
  return roles.some((role) => token?.roles.has(role));
}

export function isNumber(token: Token | undefined): boolean {
  return token?.isNumber ?? false;
}

/** A word that none of our lists knows, and so probably a name. */
export function isUnknown(token: Token): boolean {
  return token.roles.size === 0 && !token.isNumber;
}

export function followsApostrophe(token: Token | undefined): boolean {
  return /^['’‘`ʹ-ʿ]$/.test(token?.gap ?? '');
}

function markRoles(segment: Segment): void {
  const words = segment.map(({ word }) => word);
  for (const { start, end, key } of wordRuns(words, LONGEST_PHRASE)) {
    for (const role of rolesOf(key)) {
      for (const token of segment.slice(start, end)) {
        if (!token.isNumber || /\d/.test(token.word)) token.roles.add(role);
      }
    }
  }
}

export function toSegments(original: string): Segment[] {
  const text = original
    .normalize('NFKC')
    .replace(/\p{DI}/gu, '')
    .replace(JOINED_WORDS, ' $& ');
  const segments: Segment[] = [];
  let position = 0;
  let readTo = 0;
  for (const { 0: token, index } of text.matchAll(TOKEN)) {
    if (position === MOST_TOKENS) return [];
    const gap = text.slice(readTo, index);
    if (position === 0 || SEGMENT_BREAK.test(gap)) segments.push([]);
    const isNumber =
      /\d/.test(token) || DUTCH_POSTCODE.test(text.slice(0, index + token.length + 1));
    const word = fold(token);
    segments.at(-1)?.push({ text: token, word, gap, position, isNumber, roles: new Set() });
    position += 1;
    readTo = index + token.length;
  }
  segments.forEach(markRoles);
  return segments;
}
