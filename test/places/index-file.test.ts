import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openGazetteer } from '@server/places';
import { buildIndex } from '@server/places/build/build-index';
import Sqlite from 'better-sqlite3';
import { BUILD_TIMEOUT_MS, KEPT_INDEX, openInOwnProcess, withGazetteer } from './real-gazetteer';

// In this process a copy stands for the build, which takes seconds. Other processes build in full.
jest.mock('@server/places/build/build-index');
withGazetteer();

let folder;
let file;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'skykept-index-'));
  file = join(folder, 'gazetteer.sqlite');
  buildIndex.mockReset().mockImplementation((draft) => copyFileSync(KEPT_INDEX, draft));
});
afterEach(() => rmSync(folder, { recursive: true }));

async function firstFound(q) {
  const gazetteer = await openGazetteer(file);
  const [place] = gazetteer.search(q);
  gazetteer.close();
  return place.name;
}

test('a current index is used as it is', async () => {
  copyFileSync(KEPT_INDEX, file);
  expect(await firstFound('Oslo')).toBe('Oslo');
  expect(buildIndex).not.toHaveBeenCalled();
});

test.each([
  ['of another format', () => new Sqlite(file).exec('PRAGMA user_version = 9999').close()],
  ['cut short', () => truncateSync(file, statSync(file).size / 2)],
  ['empty', () => truncateSync(file, 0)],
  ['not a database', () => writeFileSync(file, 'towns '.repeat(1000))],
])('an index that is %s is built again', async (_, damage) => {
  copyFileSync(KEPT_INDEX, file);
  damage();
  expect(await firstFound('Oslo')).toBe('Oslo');
  expect(buildIndex).toHaveBeenCalledTimes(1);
});

test('a build that fails leaves no index, and does not block the next start', async () => {
  buildIndex.mockImplementationOnce((draft) => {
    writeFileSync(draft, 'half');
    throw new Error('The disk is full.');
  });
  await expect(openGazetteer(file)).rejects.toThrow('The disk is full.');
  expect(existsSync(file)).toBe(false);
  expect(await firstFound('Oslo')).toBe('Oslo');
});

test(
  'two processes that start at once in a new folder both get a whole index',
  async () => {
    const shared = join(folder, 'new', 'gazetteer.sqlite');
    const countries = await Promise.all([openInOwnProcess(shared), openInOwnProcess(shared)]);
    expect(countries).toEqual(['Norway', 'Norway']);
    expect(existsSync(`${shared}.draft`)).toBe(false);
  },
  BUILD_TIMEOUT_MS,
);
