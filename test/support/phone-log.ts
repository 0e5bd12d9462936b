import { localDate } from '@/services/clock';
import { openDatabase } from '@/services/database/database';
import { withVersion } from '@/services/database/day-row';
import { dayTable } from '@/services/database/day-table';
import { cannedHours } from '@dev/backend/canned-weather';
import {
  EPOCH,
  addDays,
  blankDay,
  forecastValues,
  placeValues,
  summarizeFetch,
} from '@skykept/core';

import type { TestPhone } from './phone';
import { sqliteConnection } from './phone-sqlite';

/** Gives an onboarded phone a past, so that its log is `days` long, and starts the app again. */
export async function fillLog(phone: TestPhone, days: number) {
  await phone.logbook.idle();
  const home = phone.stores.settings.get().defaultLocation!;
  const rows = Array.from({ length: days - 1 }, (_, index) => {
    const date = addDays(localDate(phone.clock), -1 - index);
    const hours = cannedHours({ ...home, date }, 'UTC').map(({ sample: _sample, ...hour }) => hour);
    const fetched = forecastValues(summarizeFetch(hours, phone.clock.now())!);
    return withVersion(undefined, {
      ...blankDay(date, EPOCH),
      ...placeValues(home, 'default'),
      ...fetched,
    });
  });
  const database = await openDatabase(sqliteConnection(phone.sqlite));
  await database.write((sql) => dayTable.save(sql, rows));
  await phone.launch();
}
