import { HOUR_MS, datesIn } from '@skykept/core';
import { localDay } from './local-day';

test.each([
  ['skips midnight', 'America/Havana', '2026-03-07', '2026-03-09', [24, 23, 24]],
  ['repeats midnight', 'America/Havana', '2026-10-31', '2026-11-02', [24, 25, 24]],
  ['repeats its last hour', 'America/Santiago', '2025-04-04', '2025-04-06', [24, 25, 24]],
  ['shifts by half an hour', 'Australia/Lord_Howe', '2026-04-04', '2026-04-06', [24, 25, 24]],
  ['skips a whole date', 'Pacific/Apia', '2011-12-29', '2011-12-31', [24, 0, 24]],
])('each hour has exactly one date where the zone %s', (_, zone, from, to, counts) => {
  const dates = datesIn({ from, to });
  const hours = dates.flatMap((date) => localDay(date, zone).hours);

  expect(dates.map((date) => localDay(date, zone).hours.length)).toEqual(counts);
  expect(hours.map(({ time }) => time.slice(0, 10))).toEqual(
    dates.flatMap((date, index) => Array(counts[index]).fill(date)),
  );
  expect(hours.map(({ time }) => Date.parse(time))).toEqual(
    hours.map((_hour, index) => hours[0].epochMs + index * HOUR_MS),
  );
});

test('an unknown zone is an error, not a day without data', () => {
  expect(() => localDay('2027-01-07', 'Europe/Atlantis')).toThrow('Unknown time zone');
});
