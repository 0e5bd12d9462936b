import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { hoursFrom } from '@test/support/weather-hours';

import { readDays } from './score-summary/read-days';
import { report } from './score-summary/report';
import { scoreDays } from './score-summary/score-days';

const folder = mkdtempSync(join(tmpdir(), 'score-summary-'));
afterAll(() => rmSync(folder, { recursive: true }));

const hour = { time: '2027-01-07T07:00:00+01:00', tempC: -1, wmo: 73, precipMm: 1.2 };
const lineOf = (...hours) => JSON.stringify({ hours });

function fileOf(text) {
  const file = join(folder, 'days.jsonl');
  writeFileSync(file, text);
  return file;
}

const run = (...files) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/score-summary.ts', ...files], {
    encoding: 'utf8',
  });

test('the command scores a file as Windows saves it', () => {
  const { status, stdout } = run(fileOf(`\ufeff${lineOf(hour)}\r\n\r\n${lineOf(hour)}\r\n`));
  expect(stdout).toMatch(/snow +2 of 2/);
  expect(status).toBe(0);
});

test('the command refuses a missing file by name', () => {
  const file = join(folder, 'absent.jsonl');
  expect(run(file)).toMatchObject({
    status: 2,
    stderr: expect.stringContaining(`${file}: ENOENT`),
  });
});

test.each([
  ['{"hours": [', 'days.jsonl:2: not a line of JSON'],
  [lineOf({ ...hour, tempC: '3,5' }), 'days.jsonl:2: hours.0.tempC'],
  [lineOf({ ...hour, time: '2027-01-07T07:00:00' }), 'days.jsonl:2: hours.0.time'],
  [lineOf(hour, { ...hour, time: '2027-01-08T07:00:00Z' }), 'must all fall on one date'],
  [lineOf(), 'days.jsonl:2: hours: a day needs at least one hour'],
])('the line %s is refused', (line, message) => {
  expect(() => readDays(fileOf(`${lineOf(hour)}\n${line}`))).toThrow(message);
});

test('a time may have a space, and no colon in its offset', () => {
  const [day] = readDays(fileOf(lineOf({ ...hour, time: '2027-01-07 07:00:00+0100' })));
  expect(day.hours[0].time).toBe(hour.time);
});

test('an empty file is not a pass', () => {
  expect(() => readDays(fileOf('\n'))).toThrow('days.jsonl: it holds no days');
});

describe('a scored day', () => {
  const days = [{ source: 'days.jsonl:4', hours: hoursFrom('...... ...... ..cccc ....RR') }];

  test('fails the run when its description misses, and is named', () => {
    const printed = [];
    const score = scoreDays(days, () => 'Sunny');
    expect(report(score, (line) => printed.push(line))).toBe(1);
    expect(printed).toContain('days.jsonl:4: "Sunny": rain is not named');
  });

  test('has its hours matched against the segments and against single icons', () => {
    expect(scoreDays(days).hours).toEqual({ all: 18, segments: 14, mostFrequent: 12, worst: 2 });
  });
});
