import type { AirportNameKind, AirportTown } from '../../store/records';
import type { ParsedText } from '../parse/parse-text';
import type { Span } from '../parse/spans';

/** Words that could mean an airport, with the town that it serves. */
export interface Mention {
  span: Span;
  town: AirportTown;
}

export function mentionsOf({ spans }: ParsedText, ...kinds: AirportNameKind[]): Mention[] {
  return spans.flatMap((span) =>
    span.airports.filter(({ kind }) => kinds.includes(kind)).map((town) => ({ span, town })),
  );
}
