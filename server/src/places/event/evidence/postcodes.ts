import type { ParsedText } from '../parse/parse-text';
import type { Span } from '../parse/spans';
import type { Token } from '../parse/tokens';

type Formats = [RegExp, string][];

/** Postcodes that stand before the town, and the countries that write them so. */
const BEFORE: Formats = [
  [/\b\d{4}-\d{3}$/, 'PT'],
  [/\b\d{2}-\d{3}$/, 'PL'],
  [/\b\d{4} ?[a-z]{2}$/, 'NL'],
  [/\b\d{3} \d{2}$/, 'SE CZ SK GR'],
  [/\b\d{5}$/, 'DE FR IT ES FI TR MX MY HR EE LT RS BA ME SE CZ SK GR MA DZ MC RE GP MQ UA UY'],
  [/\b\d{4}$/, 'AT CH BE DK NO HU LU SI BG LI CY MK TN NL SJ'],
  [/\b[a-z]\d{4}(?:[a-z]{3})?$/, 'AR'],
  [/^\d{3}$/, 'IS FO'],
];

/** Those that stand after it. A plain number there may as well be a house's, so it is not listed. */
const AFTER: Formats = [
  [/^[a-z]\d[a-z] ?\d[a-z]\d\b/, 'CA'],
  [/^[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}\b/, 'GB JE GG IM'],
  [/^[a-z]\d\d [a-z][a-z\d]{3}\b/, 'IE'],
];

function written(tokens: Token[]): string {
  return tokens
    .map(({ gap, word }) => (gap === '-' ? gap : ' ') + word)
    .join('')
    .slice(1);
}

function countriesFor(formats: Formats, tokens: Token[]): string[] | undefined {
  const text = written(tokens);
  return formats.find(([format]) => format.test(text))?.[1].split(' ');
}

/** The countries in which a postcode beside the name could lie; none without a postcode. */
export function postcodeCountries({ tokens }: ParsedText, span: Span): string[] {
  return (
    countriesFor(AFTER, tokens.slice(span.end, span.end + 2)) ??
    countriesFor(BEFORE, span.before.slice(0, 2).reverse()) ??
    []
  );
}
