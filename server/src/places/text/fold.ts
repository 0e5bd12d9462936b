const ASCII = /^[ -~]*$/;
const ONE_PLAIN_WORD = /^[A-Za-z]+$/;
/** Accents, Hebrew and Arabic vowel points, and invisible characters. Indic vowel signs stay. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1-\u05c7\u064b-\u065f]|\u0640|\p{DI}/gu;
const BETWEEN_WORDS = /(?:[^\p{L}\p{M}\p{N}]|[ʹ-ʿ])+/u;

// prettier-ignore
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ħ: 'h', ı: 'i', ə: 'a',
  ς: 'σ', ی: 'ي', ى: 'ي', ک: 'ك', ة: 'ه', 臺: '台',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const FULL_WORDS = new Map([
  ...['st', 'ste', 'sainte', 'sankt', 'sint'].map((word) => [word, 'saint'] as const),
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['mt', 'mount'],
  ['ft', 'fort'],
]);

/** Lower case without accents: the form in which all names are compared. */
export function fold(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

export function foldedWords(text: string): string[] {
  if (ONE_PLAIN_WORD.test(text)) return [text.toLowerCase()];
  return fold(text).split(BETWEEN_WORDS).filter(Boolean);
}

/** Joins folded words into a look-up key, so that "St. John's" and "Saint Johns" meet. */
export function joinKey(words: string[]): string {
  if (words.length === 1) return words[0] ?? '';
  return words.map((word) => FULL_WORDS.get(word) ?? word).join('');
}

export function keyOf(text: string): string {
  return joinKey(foldedWords(text));
}

/** The text has accents, and is the name with just those: "San José" rather than San Jose. */
export function hasSameAccents(text: string, name: string): boolean {
  const typed = text.toLowerCase();
  return typed === name.toLowerCase() && typed !== fold(typed);
}
