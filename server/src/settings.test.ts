import { readSettings } from './settings';

test('by default the server stays on loopback, trusts no proxy and knows no engine', () => {
  expect(readSettings({ HOST: '', WEATHER_FORECAST_URL: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    DATABASE_URL: 'data/skykept.sqlite',
    TRUST_PROXY: undefined,
    WEATHER_FORECAST_URL: undefined,
    WEATHER_ARCHIVE_URL: undefined,
  });
});

test.each([
  ['PORT', ' 8080\r', 8080],
  ['LOG_LEVEL', 'WARN', 'warn'],
  ['TRUST_PROXY', '1', 1],
  ['TRUST_PROXY', 'loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ['DATABASE_URL', 'C:\\skykept\\log.sqlite', 'C:\\skykept\\log.sqlite'],
  ['DATABASE_URL', 'sqlite:///var/skykept.sqlite', '/var/skykept.sqlite'],
  ['DATABASE_URL', 'file:./skykept.sqlite', './skykept.sqlite'],
])('%s=%j is understood', (name, text, value) => {
  expect(readSettings({ [name]: text })[name]).toEqual(value);
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost/skykept'],
  ['WEATHER_FORECAST_URL', 'localhost:8080'],
  ['WEATHER_ARCHIVE_URL', 'http://me:secret@localhost/v1/archive'],
  ['WEATHER_FORECAST_MODEL', 'icon_global,gfs_global'],
  ['WEATHER_HISTORY_DAYS', '-1'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUST_PROXY', 'true'],
  ['CORS_ORIGINS', '*'],
])('%s=%j is refused by name', (name, text) => {
  expect(() => readSettings({ [name]: text })).toThrow(new RegExp(`^${name}\\S* must`));
});
