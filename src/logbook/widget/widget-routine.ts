import { formatTemperature, isLive, sameContent, speakWeather } from '@skykept/core';
import type { Day, TextPreferences, WidgetEntry, WidgetSnapshot } from '@skykept/core';

import { localDate } from '@/services/clock';
import { dayTable } from '@/services/database/day-table';
import { factTable } from '@/services/database/fact-table';
import type { Outlook, OutlookDay } from '@/services/database/fact-table';

import type { Context } from '../context';
import { renewOutlook, validOutlookDays } from './outlook';

function entryOf(
  { date, placeName, weather }: OutlookDay,
  preferences: TextPreferences,
): WidgetEntry[] {
  if (weather === null) return [];
  const spoken = speakWeather(weather, preferences);
  return [
    {
      date,
      emojis: weather.emojis.join(''),
      high: formatTemperature(weather.highC, preferences.tempUnit),
      low: formatTemperature(weather.lowC, preferences.tempUnit),
      place: placeName ?? '',
      spoken: placeName === null ? spoken : `${placeName}. ${spoken}`,
      sample: weather.sample,
    },
  ];
}

/** Gives the routine that brings the widget into line. It hands over only a snapshot that changed. */
export function createWidgetRoutine(context: Context): () => Promise<void> {
  let published: WidgetSnapshot | null = null;

  const publish = async (): Promise<{ today: Day | null; outlook: Outlook | null }> => {
    const date = localDate(context.clock);
    const { version, outlook } = await context.database.read(async (sql) => ({
      version: (await dayTable.rowsOn(sql, [date])).get(date)?.version,
      outlook: await factTable.get(sql, 'outlook'),
    }));
    const today = isLive(version) ? version : null;
    // Yesterday's forecast stands in for today until today has weather, but not once it is deleted.
    const todayIsSettled = version !== undefined && today?.weather !== null;
    const ahead = validOutlookDays(outlook, today).filter((day) =>
      todayIsSettled ? day.date > date : day.date >= date,
    );
    const { settings } = context.stores.settings.get();
    const snapshot = {
      entries: [...(today ? [today] : []), ...ahead].flatMap((day) => entryOf(day, settings)),
    };
    if (!sameContent(snapshot, published)) await context.widget.publish(snapshot);
    published = snapshot;
    return { today, outlook };
  };

  return async () => {
    const { today, outlook } = await publish();
    if (today?.weather && (await renewOutlook(context, outlook, today))) await publish();
  };
}
