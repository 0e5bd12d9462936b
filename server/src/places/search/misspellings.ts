const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяієј',
  'αβγδεζηθικλμνξοπρστυφχψω',
];
const SHORTEST = 4;
const LONGEST = 30;

/** Every key one slip away: a letter added, dropped, changed or swapped with the next. */
export function oneSlipFrom(key: string): string[] {
  if (key.length < SHORTEST || key.length > LONGEST) return [];
  const alphabet = ALPHABETS.find((letters) => letters.includes(key.charAt(0))) ?? '';
  const keys: string[] = [];
  for (let at = 0; at <= key.length; at++) {
    const [before, here, after] = [key.slice(0, at), key.charAt(at), key.slice(at + 1)];
    keys.push(before + after, before + after.charAt(0) + here + after.slice(1));
    for (const letter of alphabet)
      keys.push(before + letter + after, before + letter + here + after);
  }
  return keys;
}
