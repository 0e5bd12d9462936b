import { readSourceTowns } from './sources';
import { ENGLISH_NAMES, ISLAND_NAMES, OTHER_MAIN_NAMES } from './town-aliases';

test('every alias is for a town that the data has', () => {
  const unused = new Set(
    [ENGLISH_NAMES, ISLAND_NAMES, OTHER_MAIN_NAMES].flatMap((table) => [...table.keys()]),
  );
  for (const { country, name } of readSourceTowns()) unused.delete(`${country}:${name}`);
  expect([...unused]).toEqual([]);
});
