import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fixedGazetteer } from '@dev/backend/fixed-places';
import { PLACES } from '@test/support/backend';
import { NO_VALUES } from '@test/support/engine';
import { startWithEngine } from './setup';

const FOLDER = process.env.ENGINE_REPLIES_DIR;

const read = (file) => readFileSync(join(FOLDER, file), 'utf8');

/** Most were recorded in local time, where the engine shifts its labels by whole hours only. */
function inUnixtime({ hourly, utc_offset_seconds: offset }) {
  const shift = Math.trunc(offset / 3600) * 3600;
  return hourly.time.map((t) => (typeof t === 'number' ? t : Date.parse(`${t}Z`) / 1000 - shift));
}

/** Serves a recording from the mock engine, and asks the backend for every date that it touches. */
async function replay(name, zone?) {
  const recorded = JSON.parse(read(`${name}.json`));
  const hourly = { ...recorded.hourly, time: inUnixtime(recorded) };
  const timezone = zone ?? recorded.timezone;
  const gazetteer = fixedGazetteer([{ ...recorded, timezone }]);
  const { phone, engine } = await startWithEngine({ gazetteer });

  const raw = { status: 200, body: JSON.stringify({ ...recorded, hourly }) };
  for (const endpoint of ['forecast', 'archive']) {
    engine.set(endpoint, name.startsWith(endpoint) ? { raw } : { values: () => NO_VALUES });
  }

  const localDate = new Intl.DateTimeFormat('sv', { timeZone: timezone });
  const days = {};
  for (const date of new Set(hourly.time.map((seconds) => localDate.format(seconds * 1000)))) {
    days[date] = (await phone.weather(recorded, date)).body;
  }
  return { hourly, days, hours: Object.values(days).flat() };
}

(FOLDER ? describe : describe.skip)('replies recorded from a real engine', () => {
  test.each([
    ['archive-adelaide-half-hour-zone', null],
    ['archive-toronto-clocks-back', null],
    ['archive-toronto-clocks-forward', null],
    ['forecast-andes-snow', null],
    ['forecast-berlin-all-fields', null],
    ['forecast-kampala-isolated-wet-hour', null],
    ['forecast-longyearbyen-polar-day', null],
    ['forecast-miami-thunder', null],
    ['forecast-munich-unixtime', null],
    ['forecast-rheingau-gmt-unixtime-trimmed', 'Europe/Berlin'],
    ['forecast-toronto-nulls-at-end', null],
  ])('%s: every hour is served once, with its own values', async (name, zone) => {
    const { hourly, hours } = await replay(name, zone);
    const expected = hourly.time.map((seconds, index) => ({
      time: seconds * 1000,
      tempC: hourly.temperature_2m[index],
      precipMm: hourly.precipitation?.[index + 1] ?? 0,
      precipProb: hourly.precipitation_probability?.[index + 1] ?? null,
      gustKph: hourly.wind_gusts_10m?.[index + 1] ?? null,
      knownIcon: 'weather_code' in hourly,
    }));
    const served = hours.map(({ icon, time, ...values }) => ({
      ...values,
      time: Date.parse(time),
      knownIcon: icon !== 'unknown',
    }));
    // Through JSON, as the reply went: the engine writes -0.0.
    expect(served).toEqual(JSON.parse(JSON.stringify(expected.filter((h) => h.tempC !== null))));
  });

  test.each([
    ['archive-toronto-clocks-back', '2025-11-02', 25, '00:00:00-04:00'],
    ['archive-toronto-clocks-forward', '2026-03-08', 23, '00:00:00-05:00'],
    ['archive-adelaide-half-hour-zone', '2025-01-11', 24, '00:30:00+10:30'],
    ['forecast-toronto-nulls-at-end', '2026-08-15', 21, '00:00:00-04:00'],
  ])('%s: %s has %d hours from %s', async (name, date, count, first) => {
    const { days } = await replay(name);
    expect([days[date].length, days[date][0].time]).toEqual([count, `${date}T${first}`]);
  });

  test('rain stamped 10:00 falls in the hour from 09:00', async () => {
    const { hours } = await replay('forecast-kampala-isolated-wet-hour');
    const from9 = { time: expect.stringContaining('T09:00'), precipMm: 0.4 };
    expect(hours).toContainEqual(expect.objectContaining(from9));
  });

  test('thunder and snow come through, and the midnight sun never sets', async () => {
    const icons = async (name) => (await replay(name)).hours.map(({ icon }) => icon);
    expect(await icons('forecast-miami-thunder')).toContain('thunderstorm');
    expect(await icons('forecast-andes-snow')).toContain('snow');
    expect((await icons('forecast-berlin-all-fields')).join()).toContain('night');
    expect((await icons('forecast-longyearbyen-polar-day')).join()).not.toContain('night');
  });

  test.each([
    ['error-200-not-json.txt', 200],
    ['error-400-unknown-variable.json', 400],
  ])('%s is an engine failure', async (file, status) => {
    const { phone, engine } = await startWithEngine();
    engine.set('forecast', { raw: { status, body: read(file) } });
    expect((await phone.weather(PLACES.lisbon, '2027-01-06')).status).toBe(502);
  });
});
