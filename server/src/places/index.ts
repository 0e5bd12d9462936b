import type { Place } from '@skykept/core';
import { resolveEventText } from './event/resolve-event-text';
import { searchTowns } from './search/search-towns';
import { describeTown } from './store/describe-town';
import { createIndexReader } from './store/index-reader';
import { openIndex } from './store/open-index';

export interface Gazetteer {
  /** The search box: best match first. */
  search(q: string): Place[];
  /** The town that a calendar event's location text names, if it clearly names one. */
  resolveEventText(text: string): Place | null;
  /** The IANA zone of the nearest town. */
  timezoneAt(latitude: number, longitude: number): string;
  close(): void;
}

/** The first call for a file builds the index there, which takes some seconds. */
export async function openGazetteer(indexFile: string): Promise<Gazetteer> {
  const database = openIndex(indexFile);
  const index = createIndexReader(database);
  return {
    search: (q) => searchTowns(index, q),
    resolveEventText: (text) => {
      const town = resolveEventText(index, text);
      return town && describeTown(index, town);
    },
    timezoneAt: (latitude, longitude) => index.nearestTown({ latitude, longitude }).timezone,
    close: () => void database.close(),
  };
}
