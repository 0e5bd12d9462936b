import type { IndexReader } from '../store/index-reader';
import { FAME, NAME_COST, NAME_KIND, type NamedTown, type Town } from '../store/records';
import { joinKey } from '../text/fold';
import { oneSlipFrom } from './misspellings';

export interface Match {
  town: Town;
  score: number;
}

/** The fame that a town gives up when the query is not quite its name. */
const COST = { prefix: 2.9, shortPrefix: 6, typo: 3.3, typoOfRealName: 5.5 };
const SHORT_PREFIX = 2;
const PREFIX_CANDIDATES = 40;

function scored(towns: NamedTown[], cost: number): Match[] {
  return towns.map((town) => ({ town, score: town.fame - NAME_COST[town.kind] - cost }));
}

/** Towns whose name is the words, starts with them, or is one slip from them. */
export function matchName(
  index: IndexReader,
  words: string[],
  isWanted: (town: Town) => boolean = () => true,
): Match[] {
  const key = joinKey(words);
  // In "Bad St", the last word may be the start of Steben rather than short for Saint.
  const keys = [...new Set([key, joinKey([...words.slice(0, -1), '']) + words.at(-1)])];
  const exact = index.townsNamed(keys).filter(isWanted);
  const started = keys.flatMap((start) => index.townsStarting(start, PREFIX_CANDIDATES));
  const bearers = exact.filter(({ kind }) => kind === NAME_KIND.main);
  const isRealName = bearers.length > 0;
  const isBeyondDoubt = bearers.some(({ fame }) => fame >= FAME.known);
  const misspelt = isBeyondDoubt ? [] : index.townsNamed(oneSlipFrom(key));
  return [
    ...scored(exact, 0),
    ...scored(
      started.filter(isWanted),
      isRealName && key.length <= SHORT_PREFIX ? COST.shortPrefix : COST.prefix,
    ),
    ...scored(
      misspelt.filter((town) => town.kind !== NAME_KIND.ending && isWanted(town)),
      isRealName ? COST.typoOfRealName : COST.typo,
    ),
  ];
}
