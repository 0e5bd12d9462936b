import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { type Gazetteer, openGazetteer } from '@server/places';
import { tsx } from '@test/support/backend-process';

export const KEPT_INDEX = join(__dirname, '../../.cache/gazetteer.sqlite');
export const BUILD_TIMEOUT_MS = 300_000;

/** Gives the country found for "Oslo". A build is much slower inside Jest's sandbox. */
export async function openInOwnProcess(indexFile: string): Promise<string> {
  const [program, ...args] = tsx(join(__dirname, 'open-and-search.ts'), indexFile);
  const { stdout } = await promisify(execFile)(program, args);
  return stdout.trim();
}

/** Opens the real index for a test file, building it first if this is a fresh clone. */
export function withGazetteer(): () => Gazetteer {
  let gazetteer: Gazetteer;
  beforeAll(async () => {
    await openInOwnProcess(KEPT_INDEX);
    gazetteer = await openGazetteer(KEPT_INDEX);
  }, BUILD_TIMEOUT_MS);
  afterAll(() => gazetteer.close());
  return () => gazetteer;
}
