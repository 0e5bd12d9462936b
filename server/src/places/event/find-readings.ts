import { depthOf, FAME, fameByName } from '../store/records';
import { agreementWith } from './evidence/agreement';
import { isAreaInstead } from './evidence/area-instead';
import { isKnownEnough } from './evidence/needed-fame';
import { meansSomethingElse } from './evidence/other-meanings';
import type { ParsedText } from './parse/parse-text';
import { isInside, type Span } from './parse/spans';
import { has } from './parse/tokens';
import { bestReading, type Reading } from './reading';

function credibleReading(parsed: ParsedText, span: Span): Reading | undefined {
  if (span.towns.length === 0 || meansSomethingElse(parsed, span)) return undefined;
  const reading = bestReading(parsed, span);
  if (!reading || isAreaInstead(parsed, reading)) return undefined;
  return reading.isConfirmed || isKnownEnough(parsed, reading) ? reading : undefined;
}

/** There is no York in "New York", nor Wales in "New South Wales", wherever the event is. */
function isOneName(parsed: ParsedText, span: Span): boolean {
  if (span.towns.length === 0) {
    const hasTitle = span.tokens.some((token) => has(token, 'townMark', 'regionMark', 'link'));
    return !hasTitle && span.areas.some(({ path }) => depthOf(path) < 2);
  }
  const agreementOf = agreementWith(parsed, span);
  return span.towns.some(
    (town) => fameByName(town) >= FAME.notable && !agreementOf(town).isContradicted,
  );
}

/** The likeliest town for each name that can be taken for one, best first. */
export function findReadings(parsed: ParsedText): Reading[] {
  const readings = parsed.spans.flatMap((span) => credibleReading(parsed, span) ?? []);
  const wholeNames = [
    ...readings.map(({ span }) => span),
    ...parsed.spans.filter((span) => span.tokens.length > 1 && isOneName(parsed, span)),
  ];
  return readings
    .filter(({ span }) => !wholeNames.some((whole) => isInside(span, whole)))
    .sort((a, b) => b.score - a.score);
}
