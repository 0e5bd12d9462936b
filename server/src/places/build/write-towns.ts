import type { Database } from 'better-sqlite3';
import { type LabelledPoint, packPoints } from '../geometry/point-set';
import { FAME, NAME_COST, NAME_KIND } from '../store/records';
import { toWeight } from '../store/schema';
import { createAreaFinder } from './area-finder';
import { batchedInsert } from './batched-insert';
import { readSourceTowns, type SourceTown } from './sources';
import { displayName, namesOf } from './town-names';

/** Capitals and regional seats gain; districts and abandoned places lose. */
// prettier-ignore
const FEATURE_FAME: Record<string, number> = {
  PPLC: 0.4, PPLA: 0.1, PPLX: -0.6, PPLH: -1, PPLQ: -1, PPLW: -1,
};
/** Many rows give no population, but the file's floor is 500. */
const LEAST_POPULATION = 500;
/** A British town is usually the one that its namesakes were named after. */
const ORIGINAL_FAME = 0.4;
/** The old names of so large a city stay in use: Madras, Calcutta. */
const METROPOLIS = 2_000_000;
const TRANSLATION_WEIGHT = 1.5;

/** Size alone would put Valencia in Venezuela: the number of a town's names shows its renown. */
function fameOf({ population, alternates, feature, country }: SourceTown): number {
  // Small American towns are listed under far more names than their equals elsewhere.
  const names = alternates.length / (country === 'US' && population < 100_000 ? 3 : 1);
  return (
    Math.log10(Math.max(population, LEAST_POPULATION)) +
    TRANSLATION_WEIGHT * Math.log10(1 + names) +
    (FEATURE_FAME[feature] ?? 0) +
    (country === 'GB' ? ORIGINAL_FAME : 0)
  );
}

function markContestedNames(database: Database): void {
  database.exec(`
    UPDATE names SET kind = iif(
      (SELECT lower(substr(name, 1, 1)) = substr(key, 1, 1) OR population >= ${METROPOLIS}
       FROM towns WHERE id = town),
      ${NAME_KIND.contested}, ${NAME_KIND.former})
    WHERE kind = ${NAME_KIND.alternate} AND key IN
    (SELECT key FROM names WHERE kind <= ${NAME_KIND.short} AND weight >= ${toWeight(FAME.village)})`);
}

export function writeTowns(database: Database): void {
  // Sorting once at the end is much quicker than inserting each name in its place.
  database.exec('CREATE TEMP TABLE unsortedNames AS SELECT * FROM names');
  const towns = batchedInsert(database, 'towns');
  const names = batchedInsert(database, 'unsortedNames');
  const areaOf = createAreaFinder();
  const points: LabelledPoint[] = [];

  for (const town of readSourceTowns()) {
    const { latitude, longitude, timezone, population } = town;
    const id = points.length;
    const name = displayName(town);
    const fame = fameOf(town);
    const isDistrict = Number(town.feature === 'PPLX');
    towns.add(id, name, areaOf(town), latitude, longitude, timezone, population, fame, isDistrict);
    namesOf(town, name, fame).forEach(({ kind, words }, key) => {
      names.add(key, id, kind, words, toWeight(fame - NAME_COST[kind]));
    });
    points.push({ latitude, longitude, label: id });
  }
  towns.finish();
  names.finish();
  database.exec('INSERT INTO names SELECT * FROM unsortedNames ORDER BY key, town');
  markContestedNames(database);
  database.prepare('INSERT INTO points VALUES (?)').run(Buffer.from(packPoints(points).buffer));
}
