import { composeEventText, findMarker, isPartialDay } from '@skykept/core';
import type { DayRecord } from '@skykept/core';
import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { Banner } from '@/components/banner/banner';
import { EventCard } from '@/components/event-card/event-card';
import { PartPills } from '@/components/part-pills/part-pills';
import { Section } from '@/components/section/section';
import { Skeleton } from '@/components/skeleton/skeleton';
import { useStore } from '@/hooks/use-app';
import { useNoWeather } from '@/hooks/use-no-weather';
import { text } from '@/localization';

import type { DayEditor } from './use-day-editor';

const words = text.daySheet;

function withoutMarker(notes: string): string {
  return notes
    .split('\n')
    .filter((line) => !findMarker(line))
    .join('\n')
    .trim();
}

/** The day and its event as they would be after Save. */
export function DayPreview({ day, editor }: { day: DayRecord; editor: DayEditor }): ReactElement {
  const preferences = useStore('settings', (state) => state.settings);
  const noWeather = useNoWeather(day);
  const { draft, reading } = editor;
  const placeName = draft.place?.name ?? day.placeName;
  const asStored = draft.source === 'forecast' && !reading.fetches;
  const weather = asStored ? day.weather : reading.weather;

  if (asStored && noWeather) {
    if (noWeather.loading)
      return <Skeleton widths={['100%', '100%']} height={96} label={noWeather.title} />;
    return (
      <Banner {...noWeather} action={{ label: text.common.retry, onPress: editor.fetchAgain }} />
    );
  }

  const event =
    weather && composeEventText({ ...draft, date: day.date, placeName, weather }, preferences);
  // The stored parts stay while values are typed, so that the fields do not jump.
  const segments = reading.fetches ? [] : (day.weather?.segments ?? []);

  return (
    <>
      <PartPills segments={segments} />
      <Section label={words.preview}>
        {event ? (
          <EventCard title={event.title} notes={withoutMarker(event.notes)} />
        ) : (
          <EventCard
            notes={reading.fetches ? words.previewFetch(placeName) : words.previewInvalid}
          />
        )}
        {asStored && weather && isPartialDay(weather) && (
          <Hint>{words.partial(weather.hoursAvailable)}</Hint>
        )}
      </Section>
    </>
  );
}
