import { addDays, monthAround } from '@skykept/core';
import type { DateRange, DayRecord, IsoDate } from '@skykept/core';

import type { DayListState } from '@/store';

export type ListItem = { key: string } & (
  | { kind: 'today'; record: DayRecord | null }
  | { kind: 'month'; date: IsoDate }
  | { kind: 'day'; record: DayRecord }
  | { kind: 'gap'; range: DateRange }
);

/** Today, then the loaded days under month headings, with one row for each run of missing dates. */
export function listItems({
  today,
  records,
  hasLater,
}: Pick<DayListState, 'today' | 'records' | 'hasLater'>): ListItem[] {
  const items: ListItem[] = [];
  if (!hasLater) {
    items.push({
      key: 'today',
      kind: 'today',
      record: records.find(({ date }) => date === today) ?? null,
    });
  }

  let monthStart: IsoDate | null = null;
  function addUnderHeading(date: IsoDate, item: ListItem): void {
    if (monthStart === null || date < monthStart) {
      monthStart = monthAround(date).from;
      items.push({ key: `month ${monthStart}`, kind: 'month', date: monthStart });
    }
    items.push(item);
  }

  let expected = hasLater ? null : addDays(today, -1);
  for (const record of records.filter(({ date }) => date < today)) {
    if (expected !== null && record.date < expected) {
      const range = { from: addDays(record.date, 1), to: expected };
      addUnderHeading(expected, { key: `gap ${expected}`, kind: 'gap', range });
    }
    addUnderHeading(record.date, { key: record.date, kind: 'day', record });
    expected = addDays(record.date, -1);
  }
  return items;
}
