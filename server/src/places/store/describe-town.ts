import type { Place } from '@skykept/core';
import { keyOf } from '../text/fold';
import type { IndexReader } from './index-reader';
import { countryOf, regionOf, type Town } from './records';

function hasNamesakeInRegion(index: IndexReader, town: Town): boolean {
  return index
    .areasOfNamesakes(keyOf(town.name))
    .some((area) => area !== town.area && regionOf(area) === regionOf(town.area));
}

/** What the app shows. Where a region has two towns of a name, the county tells them apart. */
export function describeTown(index: IndexReader, town: Town): Place {
  const { name, area, latitude, longitude, timezone } = town;
  const county = hasNamesakeInRegion(index, town) ? index.areaName(area) : null;
  const isTelling = county !== null && keyOf(county) !== keyOf(name);
  const levels = new Set([isTelling ? county : null, index.areaName(regionOf(area))]);
  const region = [...levels].filter(Boolean).join(', ') || null;
  const country = index.areaName(countryOf(area)) ?? countryOf(area);
  return { name, region, country, latitude, longitude, timezone };
}
