import { Failure, LIMITS } from '@skykept/core';
import type { Place } from '@skykept/core';

import type { Context } from './context';
import { requireNetwork } from './guards';

export async function searchPlaces(context: Context, typed: string): Promise<Place[]> {
  const query = typed.trim();
  if (query === '') return [];
  if (query.length > LIMITS.placeQuery) {
    throw new Failure('refused', 'That is too long to search for. Type just the town’s name.');
  }
  await requireNetwork(context);
  return context.backend.places.search(query);
}
