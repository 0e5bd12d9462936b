import { dateAt, datesIn, isIsoDate, monthAround } from './calendar-dates';

test('only real dates in the one form count', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2027-13-01', '2027-1-7', ' 2027-01-07'].filter(isIsoDate),
  ).toEqual(['2028-02-29']);
});

test('one moment has different dates in different zones', () => {
  const moment = Date.parse('2027-01-07T10:30:00Z');
  expect([-11 * 60, 330, 14 * 60].map((offset) => dateAt(moment, offset))).toEqual([
    '2027-01-06',
    '2027-01-07',
    '2027-01-08',
  ]);
});

test('ranges cross leap days and years, and a backwards one is empty', () => {
  expect(monthAround('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(datesIn({ from: '2026-12-31', to: '2027-01-01' })).toEqual(['2026-12-31', '2027-01-01']);
  expect(datesIn({ from: '2027-01-09', to: '2027-01-01' })).toEqual([]);
});
