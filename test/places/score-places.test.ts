import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer, tsx } from '@test/support/backend-process';
import { BUILD_TIMEOUT_MS } from './real-gazetteer';

jest.setTimeout(BUILD_TIMEOUT_MS);

const CASES = join(__dirname, 'cases');
const OSLO = { name: 'Oslo', latitude: 59.91, longitude: 10.75 };
const folder = mkdtempSync(join(tmpdir(), 'score-places-'));
afterAll(() => rmSync(folder, { recursive: true }));

function score(...given) {
  const [program, ...args] = tsx('scripts/score-places.ts', ...given);
  return spawnSync(program, args, { encoding: 'utf8' });
}

/** As Windows saves it. */
function caseFile(...cases) {
  const file = join(folder, 'cases.jsonl');
  writeFileSync(file, `\ufeff${cases.map((one) => JSON.stringify(one)).join('\r\n')}\r\n`);
  return file;
}

test('the production server meets every target on the kept cases', () => {
  const { status, stdout } = score(...readdirSync(CASES).map((file) => join(CASES, file)));
  expect(stdout.match(/ meets /g)).toHaveLength(4);
  expect(status).toBe(0);
});

test('against a running server, a wrong town is listed by kind and fails the command', async () => {
  const server = spawnServer({ DATABASE_URL: ':memory:' });
  const file = caseFile(
    { text: 'Oslo', kind: 'bare-town', expect: OSLO },
    { text: 'Bergen', kind: 'bare-town', expect: OSLO },
    { text: 'Zoom', kind: 'online', expect: null },
  );
  const { status, stdout } = score('--url', await server.listening, file);
  await server.stop();
  expect(stdout).toContain('event: bare-town, 1 missed of 2');
  expect(stdout).toMatch(/a wrong town +50.0% +1\/2 {2}MISSES/);
  expect(stdout).toMatch(/nothing +100.0% +1\/1 {2}meets/);
  expect(status).toBe(1);
});

test('a line that is no case is named', () => {
  const { status, stderr } = score(caseFile({ q: 'Oslo', expect: OSLO }, { expect: null }));
  expect(stderr).toContain('line 2, is not a case');
  expect(status).toBe(2);
});
