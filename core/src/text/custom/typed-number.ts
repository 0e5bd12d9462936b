import { asciiDigits } from '../ascii-digits';
import { comparable } from '../lines';
import { toMetric } from '../units/conversions';
import type { Unit } from '../units/conversions';
import { amountNumber, traceMm } from '../units/format';

/** A blank field has no value. */
export type TypedNumber = { metric: number | null } | { error: string };

/** The units of each quantity, as people spell them, less spaces and full stops. */
const QUANTITIES: Partial<Record<Unit, RegExp>>[] = [
  { C: /^(?:c|celsius|centigrade)$/, F: /^(?:f|fahrenheit)$/ },
  { '%': /^(?:%|percent)$/ },
  {
    mm: /^(?:mm|millimet(?:re|er)s?)$/,
    cm: /^(?:cm|centimet(?:re|er)s?)$/,
    in: /^(?:in|inch|inches|"|”|′′)$/,
  },
  {
    'km/h': /^(?:km\/?hr?|km?ph)$/,
    mph: /^(?:mph|mi\/h)$/,
    'm/s': /^m\/s$/,
    kn: /^(?:kn|kts?|knots?)$/,
  },
];

const LONGEST_TEXT = 40;
const LARGEST = 99_999;
const SHAPE = /^([-+<]?) ?([.,]?\d[\d., ]*)(\D*)$/;
const SPACED_THOUSANDS = /^\d{1,3}(?: \d{3})+(?:[.,]\d*)?$/;
const COMMA_THOUSANDS = /^[1-9]\d{0,2},\d{3}$/;
const NOT_A_NUMBER = { error: 'Enter a number, such as 12 or 4.5.' };

function normalize(text: string): string {
  return (
    comparable(asciiDigits(text).replace(/[º˚]/g, '°').normalize('NFKC'))
      .toLowerCase()
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      // Arabic and Persian keypads have a decimal sign of their own.
      .replace(/\u066b/g, '.')
      .replace(/ ?([.,]) ?/g, '$1')
  );
}

function readUnit(typed: string, own: Unit): Unit | undefined {
  const spellings = QUANTITIES.find((units) => own in units) ?? {};
  const letters = typed.replace(/[ .]/g, '');
  const name = 'C' in spellings ? letters.replace(/^(?:°|deg(?:rees?)?)|°$/g, '') : letters;
  if (!name) return own;
  return (Object.keys(spellings) as Unit[]).find((unit) => spellings[unit]?.test(name));
}

function digitsError(digits: string): string | null {
  if (COMMA_THOUSANDS.test(digits)) {
    const readings = `${digits.replace(',', '')} or ${Number(digits.replace(',', '.'))}`;
    return `The comma in “${digits}” could mean ${readings}. Type one of those.`;
  }
  if (/[.,].*[.,]/.test(digits)) return `“${digits}” has more than one comma or point.`;
  if (digits.includes(' ') && !SPACED_THOUSANDS.test(digits)) {
    return `“${digits}” has a space between its digits. Enter one number.`;
  }
  return null;
}

/** Reads a number typed in `own` unit, or in another unit that it names. */
export function parseTypedNumber(text: string, own: Unit): TypedNumber {
  if (text.trim().length > LONGEST_TEXT) return NOT_A_NUMBER;
  const typed = normalize(text);
  if (!typed) return { metric: null };
  const [, sign, digits, suffix = ''] = SHAPE.exec(typed)?.map((piece) => piece.trim()) ?? [];
  if (!digits) return NOT_A_NUMBER;
  const error = digitsError(digits);
  if (error) return { error };
  const unit = readUnit(suffix, own);
  if (!unit) {
    return { error: `“${suffix}” is not a unit for this. Use ${own.replace(/^[CF]$/, '°$&')}.` };
  }
  const size = Number(digits.replace(/ /g, '').replace(',', '.'));
  if (size > LARGEST) return { error: 'That number is too large.' };
  if (sign !== '<') return { metric: toMetric(sign === '-' ? -size : size, unit) };
  if (unit !== 'mm' && unit !== 'in') return NOT_A_NUMBER;
  return amountNumber(traceMm(unit), unit) === `<${size}`
    ? { metric: traceMm(unit) }
    : NOT_A_NUMBER;
}
