import { listItems } from './list-items';

function outline(dates, hasLater = false) {
  const records = dates.map((date) => ({ date }));
  return listItems({ today: '2027-01-03', records, hasLater }).map((item) => {
    const what = item.range
      ? `${item.range.from}..${item.range.to}`
      : (item.date ?? item.record?.date);
    return `${item.kind} ${what ?? 'missing'}`;
  });
}

test('today leads, and earlier days stand under their months', () => {
  expect(outline(['2027-01-03', '2027-01-02', '2027-01-01', '2026-12-31'])).toEqual([
    'today 2027-01-03',
    'month 2027-01-01',
    'day 2027-01-02',
    'day 2027-01-01',
    'month 2026-12-01',
    'day 2026-12-31',
  ]);
});

test('a run of missing dates is one row, also across months', () => {
  expect(outline(['2027-01-03', '2026-11-20', '2026-11-18'])).toEqual([
    'today 2027-01-03',
    'month 2027-01-01',
    'gap 2026-11-21..2027-01-02',
    'month 2026-11-01',
    'day 2026-11-20',
    'gap 2026-11-19..2026-11-19',
    'day 2026-11-18',
  ]);
});

test('a missing today keeps its place, apart from any gap', () => {
  expect(outline([])).toEqual(['today missing']);
  expect(outline(['2027-01-02'])).toEqual(['today missing', 'month 2027-01-01', 'day 2027-01-02']);
});

test('after a jump, days that are merely not loaded are no gap', () => {
  expect(outline(['2026-03-15'], true)).toEqual(['month 2026-03-01', 'day 2026-03-15']);
});
