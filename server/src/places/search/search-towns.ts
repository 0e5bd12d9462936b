import type { Place } from '@skykept/core';
import { resolveEventText } from '../event/resolve-event-text';
import { describeTown } from '../store/describe-town';
import type { IndexReader } from '../store/index-reader';
import { depthOf } from '../store/records';
import { fold, foldedWords, joinKey } from '../text/fold';
import { type Match, matchName } from './match-name';
import { matchQualified } from './match-qualified';

const MOST_RESULTS = 10;
const CHIEF_TOWN_COST = 2.5;
const SAME_ACCENTS_BONUS = 1.5;

/** "Bali" and "Iceland" are not towns, so offer the best-known one there. */
function matchArea(index: IndexReader, words: string[]): Match[] {
  return index
    .areasNamed([joinKey(words)])
    .filter(({ isCode, isRough, path }) => !isCode && !isRough && depthOf(path) < 2)
    .map(({ chiefTown }) => index.town(chiefTown))
    .map((town) => ({ town, score: town.fame - CHIEF_TOWN_COST }));
}

function findMatches(index: IndexReader, query: string, name: string): Match[] {
  const words = foldedWords(query);
  const nameWords = foldedWords(name);
  if (words.length === 0) return [];
  const matches = [
    ...matchName(index, words),
    ...matchQualified(index, words, nameWords.length),
    ...matchArea(index, words),
  ];
  if (matches.length > 0) return matches;
  const inAddress = resolveEventText(index, query);
  if (inAddress) return [{ town: inAddress, score: 0 }];
  // What follows the comma is unknown or wrong. The results show their regions, so offer them.
  return nameWords.length > 0 ? matchName(index, nameWords) : [];
}

export function searchTowns(index: IndexReader, query: string): Place[] {
  const name = (query.normalize('NFKC').split(',')[0] ?? '').trim().toLowerCase();
  const hasAccents = fold(name) !== name;
  const rank = ({ town, score }: Match): number =>
    score + (hasAccents && town.name.toLowerCase().startsWith(name) ? SAME_ACCENTS_BONUS : 0);

  const places = new Map<string, Place>();
  for (const { town } of findMatches(index, query, name).sort((a, b) => rank(b) - rank(a))) {
    const place = describeTown(index, town);
    const label = [place.name, place.region, place.country].join('\n');
    if (!places.has(label)) places.set(label, place);
    if (places.size === MOST_RESULTS) break;
  }
  return [...places.values()];
}
