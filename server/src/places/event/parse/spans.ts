import type { IndexReader } from '../../store/index-reader';
import {
  type AirportTown,
  FAME,
  NAME_KIND,
  type NamedArea,
  type NamedTown,
} from '../../store/records';
import { wordRuns } from '../../text/word-runs';
import { followsApostrophe, has, type Segment, type Token } from './tokens';

/** A run of words that is the name of something, with all that it could mean. */
export interface Span {
  key: string;
  tokens: Token[];
  /** The positions of its first token and of the one past its last. */
  start: number;
  end: number;
  /** The rest of its segment on each side, nearest first. */
  before: Token[];
  after: Token[];
  towns: NamedTown[];
  areas: NamedArea[];
  airports: AirportTown[];
}

const LONGEST_NAME = 7;
/** Each meaning is weighed against each other name. Past this, a text is a list and no address. */
const MOST_COMPARISONS = 25_000;

export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function isInside(inner: Span, outer: Span): boolean {
  return inner !== outer && outer.start <= inner.start && inner.end <= outer.end;
}

/** The nearest token that is more than "of" or "de". */
export function neighbour(side: Token[]): Token | undefined {
  return side.find((token) => !has(token, 'link'));
}

function byKey<Row extends { key: string }>(rows: Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>(rows.map(({ key }) => [key, []]));
  for (const row of rows) groups.get(row.key)?.push(row);
  return groups;
}

/** Keys have no spaces, so "Hall E" must be kept from finding Halle, and "Line" Lin’e. */
function isWrittenAs(town: NamedTown, tokens: Token[]): boolean {
  const words = tokens.filter((token) => !followsApostrophe(token)).length;
  if (town.kind === NAME_KIND.ending) return false;
  if (!/[a-zа-я]/.test(town.key)) return true;
  return (
    words <= town.words &&
    (tokens.length >= town.words || town.key.length > 4 || town.fame >= FAME.worldwide)
  );
}

export function findSpans(index: IndexReader, segments: Segment[]): Span[] {
  const runs = segments.flatMap((segment) => {
    const words = segment.map(({ word }) => word);
    return wordRuns(words, LONGEST_NAME).map((run) => ({ segment, run }));
  });
  const keys = [...new Set(runs.map(({ run }) => run.key))].filter((key) => /^\D{2,}$/.test(key));
  const towns = byKey(index.townsNamed(keys));
  const areas = byKey(index.areasNamed(keys));
  const airports = byKey(index.airportsNamed(keys));

  const spans = runs
    .filter(({ run: { key } }) => towns.has(key) || areas.has(key) || airports.has(key))
    .map(({ segment, run: { start, end, key } }) => {
      const tokens = segment.slice(start, end);
      const offset = segment[0]?.position ?? 0;
      return {
        key,
        tokens,
        start: offset + start,
        end: offset + end,
        before: segment.slice(0, start).reverse(),
        after: segment.slice(end),
        towns: towns.get(key)?.filter((town) => isWrittenAs(town, tokens)) ?? [],
        areas: areas.get(key) ?? [],
        airports: airports.get(key) ?? [],
      };
    });
  const meanings = spans.reduce((sum, span) => sum + span.towns.length, 0);
  return meanings * spans.length > MOST_COMPARISONS ? [] : spans;
}
