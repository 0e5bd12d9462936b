import { HOUR_MS } from '@skykept/core';
import { PLACES } from '@test/support/backend';
import { NO_VALUES } from '@test/support/engine';
import { NOW, newGate, start, startWithEngine } from './setup';

const { lisbon, oslo, newYork, kolkata, kathmandu, kiritimati, pagoPago } = PLACES;
const TODAY = '2027-01-07';
const PAST = '2026-12-20';

const utcHour = (epochMs) => new Date(epochMs).getUTCHours();
const asked = (engine) => engine.requests.map(({ endpoint }) => endpoint);
const engineError = (status, reason) => ({ status, body: JSON.stringify({ error: true, reason }) });

describe('the hours of a day', () => {
  test('are asked for in GMT, a day either side, from one model', async () => {
    const { phone, engine } = await startWithEngine();
    const { body, headers } = await phone.weather(oslo, TODAY);

    expect(engine.requests).toEqual([
      {
        endpoint: 'forecast',
        query: {
          latitude: '59.91',
          longitude: '10.75',
          timezone: 'GMT',
          timeformat: 'unixtime',
          start_date: '2027-01-06',
          end_date: '2027-01-08',
          hourly:
            'temperature_2m,weather_code,is_day,precipitation_probability,precipitation,wind_gusts_10m',
          models: 'icon_global',
        },
      },
    ]);
    expect(headers.get('Weather-As-Of')).toBe(NOW);
    expect(body[15]).toEqual({
      time: '2027-01-07T15:00:00+01:00',
      tempC: 21,
      icon: 'clear',
      precipProb: 5,
      precipMm: 0,
      gustKph: 12,
    });
    expect(body[23].icon).toBe('clear-night');
  });

  test.each([
    ['clocks go forward', newYork, '2026-03-08', 23, '00:00:00-05:00', '23:00:00-04:00'],
    ['clocks go back', newYork, '2026-11-01', 25, '00:00:00-04:00', '23:00:00-05:00'],
    ['summer is asked for in winter', lisbon, '2026-07-01', 24, '00:00:00+01:00', '23:00:00+01:00'],
    ['the zone is on the half hour', kolkata, PAST, 24, '00:30:00+05:30', '23:30:00+05:30'],
    ['the zone is 45 minutes off', kathmandu, PAST, 24, '00:45:00+05:45', '23:45:00+05:45'],
    ['the zone is the furthest east', kiritimati, PAST, 24, '00:00:00+14:00', '23:00:00+14:00'],
    ['the zone is the furthest west', pagoPago, PAST, 24, '00:00:00-11:00', '23:00:00-11:00'],
  ])('follow the place when %s', async (_, place, date, count, first, last) => {
    const { phone, engine } = await startWithEngine();
    engine.set('forecast', { values: (at) => ({ temperature_2m: utcHour(at) }) });
    const { body } = await phone.weather(place, date);

    expect(body).toHaveLength(count);
    expect([body[0].time, body.at(-1).time]).toEqual([`${date}T${first}`, `${date}T${last}`]);
    expect(body.map(({ tempC }) => tempC)).toEqual(body.map(({ time }) => utcHour(time)));
  });

  test('take amount, chance and gust from the next stamp, so midnight’s rain is the day before’s', async () => {
    const { phone, engine } = await startWithEngine();
    const storm = { precipitation: 3, precipitation_probability: 90, wind_gusts_10m: 70 };
    engine.set('forecast', { values: (at) => (at === Date.parse(TODAY) ? storm : {}) });

    const wet = async (date) =>
      (await phone.weather(lisbon, date)).body.filter((hour) => hour.precipMm > 0);
    expect(await wet(TODAY)).toEqual([]);
    expect(await wet('2027-01-06')).toMatchObject([
      { time: '2027-01-06T23:00:00+00:00', precipMm: 3, precipProb: 90, gustKph: 70 },
    ]);
  });

  test.each([
    ['mostly-clear', [1]],
    ['partly-cloudy', [2]],
    ['cloudy', [3]],
    ['fog', [45, 48]],
    ['drizzle', [51, 53, 55]],
    ['rain', [61, 63, 65, 80, 81, 82]],
    ['sleet', [56, 57, 66, 67]],
    ['snow', [71, 73, 75, 77, 85, 86]],
    ['thunderstorm', [95, 96, 97, 99]],
    ['unknown', [4, 100, null]],
  ])('show %s for codes %j', async (icon, codes) => {
    const { phone, engine } = await startWithEngine();
    const values = (at) => ({ weather_code: codes[utcHour(at) % codes.length], is_day: 1 });
    engine.set('forecast', { values });
    const { body } = await phone.weather(lisbon, TODAY);
    expect(body.map((hour) => hour.icon)).toEqual(Array(24).fill(icon));
  });

  test('are only those with a temperature, of which zero is one', async () => {
    const { phone, engine } = await startWithEngine();
    const values = (at) => (utcHour(at) < 10 ? { temperature_2m: 0 } : NO_VALUES);
    engine.set('forecast', { values });
    const { body } = await phone.weather(lisbon, TODAY);
    expect(body.map(({ tempC, precipMm }) => [tempC, precipMm])).toEqual(Array(10).fill([0, 0]));
  });
});

describe('the archive', () => {
  test('is left alone when the forecast has the whole day', async () => {
    const { phone, engine } = await startWithEngine();
    await phone.weather(lisbon, PAST);
    expect(asked(engine)).toEqual(['forecast']);
  });

  test.each([
    ['nulls', { values: () => NO_VALUES }],
    ['a date out of range', { raw: engineError(400, "'start_date' is out of allowed range") }],
    ['no data', { raw: engineError(400, 'No data is available for this location') }],
  ])('answers, with no chance of rain, when the forecast reports %s', async (_, behaviour) => {
    const { phone, engine } = await startWithEngine();
    engine.set('forecast', behaviour);
    const { body } = await phone.weather(lisbon, PAST);

    expect(body.map(({ precipProb }) => precipProb)).toEqual(Array(24).fill(null));
    expect(engine.requests[1]).toMatchObject({ endpoint: 'archive', query: { models: 'era5' } });
  });

  test('fills only the hours that the forecast lacks, as it knows no thunder', async () => {
    const { phone, engine } = await startWithEngine();
    const noon = Date.parse(PAST) + 12 * HOUR_MS;
    engine.set('forecast', { values: (at) => (at < noon ? NO_VALUES : { weather_code: 95 }) });
    engine.set('archive', { values: () => ({ weather_code: 3 }) });

    const icons = (await phone.weather(lisbon, PAST)).body.map(({ icon }) => icon);
    expect(icons).toEqual([...Array(12).fill('cloudy'), ...Array(12).fill('thunderstorm')]);
  });
});

describe('"No data"', () => {
  const NO_DATA = { status: 404, body: { error: 'No data' } };

  test('starts the day after the history limit, without asking the engine', async () => {
    const { phone, engine } = await startWithEngine({ settings: { WEATHER_HISTORY_DAYS: 6 } });
    for (const date of ['2026-12-31', '0000-01-01', '2027-03-01', '9999-12-31']) {
      expect(await phone.weather(lisbon, date)).toMatchObject(NO_DATA);
    }
    expect(engine.requests).toEqual([]);
    expect((await phone.weather(lisbon, '2027-01-01')).body).toHaveLength(24);
    expect((await phone.weather(pagoPago, '2027-01-11')).body).toHaveLength(24);
  });

  test('is the answer when the engine has only nulls, and the operator is warned', async () => {
    const lines = [];
    const { phone, engine } = await startWithEngine({ onLog: (line) => lines.push(line) });
    engine.set('forecast', { values: () => NO_VALUES });
    engine.set('archive', { values: () => NO_VALUES });

    expect(await phone.weather(lisbon, PAST)).toMatchObject(NO_DATA);
    expect(lines.join()).not.toContain('stalled');
    expect(await phone.weather(lisbon, TODAY)).toMatchObject(NO_DATA);
    expect(lines.join()).toContain('stalled');
  });
});

describe('an engine failure is a 502', () => {
  test.each([
    ['an error streamed after 200', { status: 200, body: 'Unexpected error while streaming data' }],
    ['bare nan', { status: 200, body: '{"latitude":nan,"longitude":nan}' }],
    ['no hourly block', { status: 200, body: '{"latitude":38.7}' }],
    ['uneven series', { status: 200, body: '{"hourly":{"time":[1,2],"temperature_2m":[5]}}' }],
    ['a bad parameter', engineError(400, 'Cannot initialize MultiDomains from invalid String')],
    ['an unknown path', engineError(404, 'Not Found')],
    ['an overloaded engine', engineError(503, 'The service is overloaded')],
  ])('on %s, from either endpoint', async (_, raw) => {
    const { phone, engine } = await startWithEngine();
    engine.set('forecast', { raw });
    expect((await phone.weather(lisbon, PAST)).status).toBe(502);

    engine.set('forecast', { values: () => NO_VALUES });
    engine.set('archive', { raw });
    expect((await phone.weather(lisbon, PAST)).status).toBe(502);
  });

  test('when the engine hangs or is down', async () => {
    const { phone, engine } = await startWithEngine({ settings: { WEATHER_TIMEOUT_MS: 50 } });
    engine.set('forecast', { wait: newGate().opened });
    expect(await phone.weather(lisbon, TODAY)).toMatchObject({
      status: 502,
      body: { error: 'The weather engine took too long.' },
    });

    await engine.close();
    expect((await phone.weather(lisbon, TODAY)).status).toBe(502);
  });
});

test('an hour with an impossible temperature is left out', async () => {
  const { phone, engine } = await startWithEngine();
  engine.set('forecast', { values: (at) => ({ temperature_2m: utcHour(at) === 9 ? 999 : 5 }) });
  expect((await phone.weather(lisbon, TODAY)).body).toMatchObject(Array(23).fill({ tempC: 5 }));
});

test('with no engine the server says so, and makes no weather up', async () => {
  const lines = [];
  const { phone } = await start({ weatherSource: 'engine', onLog: (line) => lines.push(line) });
  expect(lines[0]).toContain('WEATHER_FORECAST_URL is not set');
  expect((await phone.weather(lisbon, TODAY)).status).toBe(503);
});
