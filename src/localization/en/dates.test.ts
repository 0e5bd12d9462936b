import { dateSpan, fullDate, timeOrDate } from './dates';

test('a date is named in full, whatever the zone of the phone', () => {
  expect(fullDate('2027-01-01')).toBe('Friday 1 January 2027');
  expect(fullDate('2028-02-29')).toBe('Tuesday 29 February 2028');
});

test.each([
  ['2027-01-07', '2027-01-07', '7 Jan'],
  ['2027-01-03', '2027-01-07', '3–7 Jan'],
  ['2027-01-28', '2027-02-03', '28 Jan – 3 Feb'],
  ['2026-01-09', '2027-01-03', '9 Jan 2026 – 3 Jan 2027'],
])('the span from %s to %s reads "%s"', (from, to, words) => {
  expect(dateSpan({ from, to })).toBe(words);
});

test('a time carries its date only when that is not today', () => {
  const lateOnTheSixth = new Date(2027, 0, 6, 23, 30).toISOString();
  expect(timeOrDate(lateOnTheSixth, '2027-01-06')).toMatch(/^(23|11).30/);
  expect(timeOrDate(lateOnTheSixth, '2027-01-07')).toMatch(/^6 Jan, (23|11).30/);
});
