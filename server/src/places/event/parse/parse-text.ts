import type { IndexReader } from '../../store/index-reader';
import { joinKey } from '../../text/fold';
import { findQualifiers, isCodeOfTownBefore } from './qualifiers';
import { findSpans, type Span } from './spans';
import { type Segment, type Token, toSegments } from './tokens';

export interface ParsedText {
  text: string;
  segments: Segment[];
  tokens: Token[];
  spans: Span[];
  /** The spans that stand where an address puts its county, region or country. */
  qualifiers: Span[];
}

/** A bracket or slash may be part of the name: "Frankfurt (Oder)". */
function joinSplitNames(index: IndexReader, segments: Segment[]): Segment[] {
  const joined: Segment[] = [];
  for (const segment of segments) {
    const previous = joined.at(-1) ?? [];
    const words = [...previous.slice(-1), ...segment].map(({ word }) => word);
    const isOneName =
      previous.length > 0 &&
      /[(/]/.test(segment[0]?.gap ?? '') &&
      index.townsNamed([joinKey(words)]).some((town) => town.words >= words.length);
    if (isOneName) previous.push(...segment);
    else joined.push(segment);
  }
  return joined;
}

export function parseText(index: IndexReader, text: string): ParsedText {
  const segments = joinSplitNames(index, toSegments(text));
  const spans = findSpans(index, segments);
  const qualifiers = findQualifiers(spans);
  for (const code of qualifiers.filter((qualifier) => isCodeOfTownBefore(qualifier, spans))) {
    for (const token of code.tokens) token.roles.clear();
  }
  return { text, segments, tokens: segments.flat(), spans, qualifiers };
}
