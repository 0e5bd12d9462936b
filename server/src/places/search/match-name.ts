import type { IndexReader } from '../store/index-reader';
import { FAME, fameByName, NAME_KIND, type NamedTown, type Town } from '../store/records';
import { joinKey, keyOf } from '../text/fold';
import { oneSlipFrom } from './misspellings';

export interface Match {
  town: Town;
  score: number;
}

/** The fame that a town gives up when the query is not quite its name. */
const COST = { prefix: 2.9, prefixOfShortName: 6, typo: 3.3, typoOfRealName: 5.5, remoteName: 1.2 };
const SHORT_NAME = 2;
const PREFIX_CANDIDATES = 40;

function nearMatches(towns: NamedTown[], cost: number): Match[] {
  return towns.map((town) => {
    // "Münc" may well be Munich, but "St" is hardly Istanbul by way of Stambul.
    const isRemote =
      town.kind >= NAME_KIND.alternate && !keyOf(town.name).startsWith(town.key.slice(0, 2));
    return { town, score: fameByName(town) - cost - (isRemote ? COST.remoteName : 0) };
  });
}

/** Towns whose name is the words, starts with them, or is one slip from them. */
export function matchName(
  index: IndexReader,
  words: string[],
  isWanted: (town: Town) => boolean = () => true,
): Match[] {
  const key = joinKey(words);
  // In "Bad St", the last word may be the start of Steben rather than short for Saint.
  const unfinishedKey = joinKey([...words.slice(0, -1), '']) + words.at(-1);
  const exact = index.townsNamed([key]).filter(isWanted);
  const started = [...new Set([key, unfinishedKey])]
    .flatMap((start) => index.townsStarting(start, PREFIX_CANDIDATES))
    .filter(isWanted);

  const bearers = exact.filter(({ kind }) => kind === NAME_KIND.main);
  const isShortName = bearers.length > 0 && key.length <= SHORT_NAME;
  const isBeyondDoubt = bearers.some(({ fame }) => fame >= FAME.known);
  const misspelt = index
    .townsNamed(isBeyondDoubt ? [] : oneSlipFrom(key))
    .filter((town) => town.kind !== NAME_KIND.ending && isWanted(town));
  return [
    ...(isShortName ? bearers : exact).map((town) => ({ town, score: fameByName(town) })),
    ...nearMatches(started, isShortName ? COST.prefixOfShortName : COST.prefix),
    ...nearMatches(misspelt, bearers.length > 0 ? COST.typoOfRealName : COST.typo),
  ];
}
