import type { Place } from '@skykept/core';
import { resolveEventText } from '../event/resolve-event-text';
import { describeTown } from '../store/describe-town';
import type { IndexReader } from '../store/index-reader';
import { depthOf } from '../store/records';
import { foldedWords, hasSameAccents, joinKey } from '../text/fold';
import { type Match, matchName } from './match-name';
import { matchQualified } from './match-qualified';

const MOST_RESULTS = 10;
/** More than a town, a region and a country ever take. */
const MOST_WORDS = 14;
const CHIEF_TOWN_COST = 2.5;
const SHORT_NAME = 3;
/** In a very short name the accents are most of what tells Bø from Bo. */
const ACCENTS_BONUS = { shortName: 3.5, longName: 1 };

/** "Bali" and "Iceland" are not towns, so offer the best-known one there. */
function matchArea(index: IndexReader, words: string[]): Match[] {
  return index
    .areasNamed([joinKey(words)])
    .filter(({ isCode, isRough, path }) => !isCode && !isRough && depthOf(path) < 2)
    .map(({ chiefTown }) => index.town(chiefTown))
    .map((town) => ({ town, score: town.fame - CHIEF_TOWN_COST }));
}

function matchAddress(index: IndexReader, query: string): Match[] {
  const town = resolveEventText(index, query);
  return town ? [{ town, score: 0 }] : [];
}

function findMatches(index: IndexReader, query: string, name: string): Match[] {
  const words = foldedWords(query);
  const nameWords = foldedWords(name);
  if (words.length === 0 || words.length > MOST_WORDS) return matchAddress(index, query);
  const readings = [
    () => [
      ...matchName(index, words),
      ...matchQualified(index, words, nameWords.length),
      ...matchArea(index, words),
    ],
    // The country first: "Portugal Porto".
    () => matchQualified(index, [...words.slice(1), ...words.slice(0, 1)], 0),
    () => matchAddress(index, query),
    // What follows the comma is unknown or wrong. The results show their regions, so offer them.
    () => (nameWords.length > 0 ? matchName(index, nameWords) : []),
  ];
  for (const read of readings) {
    const matches = read();
    if (matches.length > 0) return matches;
  }
  return [];
}

export function searchTowns(index: IndexReader, query: string): Place[] {
  const name = (query.normalize('NFKC').split(',')[0] ?? '').trim();
  const bonus = name.length <= SHORT_NAME ? ACCENTS_BONUS.shortName : ACCENTS_BONUS.longName;
  const rank = ({ town, score }: Match): number =>
    score + (hasSameAccents(name, town.name) ? bonus : 0);

  const places = new Map<string, Place>();
  for (const { town } of findMatches(index, query, name).sort((a, b) => rank(b) - rank(a))) {
    const place = describeTown(index, town);
    const label = [place.name, place.region, place.country].join('\n');
    if (!places.has(label)) places.set(label, place);
    if (places.size === MOST_RESULTS) break;
  }
  return [...places.values()];
}
