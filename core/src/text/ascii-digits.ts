const DIGIT = /\p{Nd}/u;

/** Unicode lays out each script's digits from zero to nine, so a digit's place gives its value. */
function valueOf(codePoint: number): number {
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - before - 1))) before += 1;
  return before % 10;
}

/** Turns the digits of any script, such as Persian ۲ or Bengali ২, into 0–9. */
export function asciiDigits(text: string): string {
  return text.replace(/(?![0-9])\p{Nd}/gu, (digit) => String(valueOf(digit.codePointAt(0) ?? 0)));
}
