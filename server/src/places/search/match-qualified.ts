import type { IndexReader } from '../store/index-reader';
import { depthOf, liesIn, type NamedArea, type Town } from '../store/records';
import { joinKey } from '../text/fold';
import { type Match, matchName } from './match-name';

const MOST_AREAS = 3;
const MOST_AREA_WORDS = 8;
/** "Santa Cr" is more likely the start of a name than a Santa in Costa Rica or Croatia. */
const COST = { noComma: 1, unfinished: 2.5, rough: 1 };
const SHORTEST_COUNTY_START = 3;

/** Each area that the words name in turn, as its possible meanings; the last may be unfinished. */
function readAreas(index: IndexReader, words: string[], most: number): NamedArea[][] | null {
  const key = joinKey(words);
  const started = index
    .areasStarting(key)
    .filter(({ path }) => key.length >= SHORTEST_COUNTY_START || depthOf(path) < 2);
  const whole = [...index.areasNamed([key]), ...started];
  if (whole.length > 0) return [whole];
  for (let end = words.length - 1; most > 1 && end > 0; end--) {
    const first = index.areasNamed([joinKey(words.slice(0, end))]);
    const rest = first.length > 0 && readAreas(index, words.slice(end), most - 1);
    if (rest) return [first, ...rest];
  }
  return null;
}

/** Reads the words as a town followed by its county, region or country, split at every word. */
export function matchQualified(index: IndexReader, words: string[], commaAt: number): Match[] {
  const matches: Match[] = [];
  for (let split = Math.max(1, words.length - MOST_AREA_WORDS); split < words.length; split++) {
    const areas = readAreas(index, words.slice(split), MOST_AREAS);
    if (!areas) continue;
    const typed = joinKey(words.slice(split));
    const costOf = ({ key, isRough }: NamedArea): number =>
      (typed.includes(key) ? 0 : COST.unfinished) + isRough * COST.rough;
    const costFor = (town: Town): number =>
      areas
        .map((meanings) =>
          Math.min(...meanings.filter(({ path }) => liesIn(town, path)).map(costOf)),
        )
        .reduce((sum, cost) => sum + cost, split === commaAt ? 0 : COST.noComma);
    const inside = matchName(index, words.slice(0, split), (town) => costFor(town) < Infinity);
    matches.push(...inside.map(({ town, score }) => ({ town, score: score - costFor(town) })));
  }
  return matches;
}
