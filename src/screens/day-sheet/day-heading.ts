import { addDays } from '@skykept/core';
import type { IsoDate } from '@skykept/core';

import { fullDate, longDate, text, weekdayName } from '@/localization';

export function dayHeading(date: IsoDate, today: IsoDate): { title: string; subtitle: string } {
  if (date === today) return { title: text.common.today, subtitle: fullDate(date) };
  if (date === addDays(today, -1))
    return { title: text.common.yesterday, subtitle: fullDate(date) };
  return { title: longDate(date), subtitle: weekdayName(date) };
}
