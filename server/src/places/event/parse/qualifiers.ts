import { countryOf, liesIn, type NamedArea } from '../../store/records';
import { HOUSE_NUMBER } from '../../words/street-words';
import { rolesOf } from './roles';
import { isInside, type Span } from './spans';
import { has, isNumber, type Token } from './tokens';

const FOUR_DIGIT_POSTCODES = new Set(['AU', 'NZ', 'ZA']);

/** "IN" and "or" are states in "Gary IN" and "Bend, or", but not in "Drop in" or "Co. Kerry". */
function canBeCode({ start, tokens, before, after, key }: Span): boolean {
  if (start === 0) return false;
  if (tokens.every(({ text }) => text === text.toUpperCase())) return true;
  const isMixedCase = tokens.length > 1 && tokens.some(({ text, word }) => text !== word);
  if (isMixedCase && before.length > 0) return false;
  const endsSegment = !after[0] || isNumber(after[0]);
  return rolesOf(key).length === 0 || (endsSegment && (before.length === 0 || key.length === 2));
}

/** "NH 212" is a flight. Few countries put so short a postcode after a code. */
function isAirline({ after: [next] }: Span, { path }: NamedArea): boolean {
  const digits = next?.word ?? '';
  return (
    HOUSE_NUMBER.test(digits) && !(digits.length === 4 && FOUR_DIGIT_POSTCODES.has(countryOf(path)))
  );
}

function isPadding(token: Token): boolean {
  return token.isNumber || has(token, 'regionMark');
}

/** Areas that end their segment, but for postcodes and further areas. */
export function findQualifiers(spans: Span[]): Span[] {
  const found: Span[] = [];
  for (const span of [...spans].reverse()) {
    const areas = span.areas.filter(
      (area) => !area.isCode || (canBeCode(span) && !isAirline(span, area)),
    );
    const next = span.after.find((token) => !isPadding(token));
    const endsSegment = !next || found.some(({ start }) => start === next.position);
    if (areas.length > 0 && endsSegment) found.unshift({ ...span, areas });
  }
  return found.filter((span) => !found.some((other) => isInside(span, other)));
}

/** In "Roma RM" and "Hartford CT" the capitals are no room or court, unlike in "12 OXFORD CT". */
export function isCodeOfTownBefore(code: Span, spans: Span[]): boolean {
  return spans.some(
    ({ end, towns, before }) =>
      end === code.start &&
      !HOUSE_NUMBER.test(before[0]?.word ?? '') &&
      towns.some((town) => code.areas.some(({ isCode, path }) => isCode && liesIn(town, path))),
  );
}
