import { type LabelledPoint, nearestLabel, packPoints, type PointSet } from '../geometry/point-set';
import { distanceKm } from '../geometry/sphere';
import { regionOf } from '../store/records';
import { packageFile, readBlocks, type SourceTown } from './sources';

const SAME_TOWN_KM = 1;
const SAME_REGION_KM = 30;

type Row = Record<'lat' | 'lng' | 'country' | 'admin1' | 'admin2', string>;

interface Landmark extends LabelledPoint {
  area: string;
}

/** cities.json is one array of flat objects, so it can be parsed a block at a time. */
function* readCountries(): Generator<[string, Landmark[]], undefined> {
  let country = '';
  let rows: Landmark[] = [];
  for (const block of readBlocks(packageFile('cities.json', 'cities.json'), '}')) {
    for (const row of JSON.parse(`[${block.slice(1)}}]`) as Row[]) {
      if (row.country !== country) {
        yield [country, rows];
        [country, rows] = [row.country, []];
      }
      const area = `${country}.${row.admin1}.${row.admin2}`;
      rows.push({
        latitude: Number(row.lat),
        longitude: Number(row.lng),
        label: rows.length,
        area,
      });
    }
  }
  yield [country, rows];
}

function finderAmong(rows: Landmark[]): (town: SourceTown) => string {
  const everywhere = packPoints(rows);
  const regions = new Map<string, PointSet>();
  const pointsIn = (region: string): PointSet => {
    if (!regions.has(region)) {
      regions.set(region, packPoints(rows.filter(({ area }) => area.startsWith(`${region}.`))));
    }
    return regions.get(region)!;
  };
  return (town) => {
    const own = `${town.country}.${town.admin1}.${town.admin2}`;
    const nearest = rows[nearestLabel(everywhere, town) ?? -1];
    if (!nearest || nearest.area === own) return own;
    const km = distanceKm(town, nearest);
    if (km < SAME_TOWN_KM) return nearest.area;
    // The nearest row may be over a border, so a code that is still used nearby stands.
    const kin = rows[nearestLabel(pointsIn(regionOf(own)), town) ?? -1];
    return kin && distanceKm(town, kin) < 2 * km + SAME_REGION_KM ? own : nearest.area;
  };
}

/**
 * Gives a town the codes that the region names use today, since its own are older and some have
 * been reassigned. Towns must come in order of country: only one country is held at a time.
 */
export function createAreaFinder(): (town: SourceTown) => string {
  const countries = readCountries();
  let upcoming = countries.next().value;
  let current = '';
  let find = finderAmong([]);
  return (town) => {
    if (town.country !== current) {
      current = town.country;
      find = finderAmong([]);
      for (; upcoming && upcoming[0] <= current; upcoming = countries.next().value) {
        if (upcoming[0] === current) find = finderAmong(upcoming[1]);
      }
    }
    return find(town);
  };
}
