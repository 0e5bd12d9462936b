import type { DayRecord } from '@skykept/core';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { Hint } from '@/components/app-text/hint';
import { Banner } from '@/components/banner/banner';
import { Overlay } from '@/components/overlay/overlay';
import { PlacePills } from '@/components/place-pills/place-pills';
import { PlaceSearchSheet } from '@/components/place-search/place-search-sheet';
import { ActionRow } from '@/components/rows/action-row';
import { RowGroup } from '@/components/rows/row-group';
import { SwitchRow } from '@/components/rows/switch-row';
import { Section } from '@/components/section/section';
import { text } from '@/localization';

import { TripSheet } from './trip-sheet';
import type { DayEditor } from './use-day-editor';

const words = text.daySheet;

function whyThere({ placeReason, readBack }: DayRecord): string {
  return readBack && placeReason === 'unknown' ? words.readBack : words.reasons[placeReason];
}

export function LocationSection({
  day,
  editor,
}: {
  day: DayRecord;
  editor: DayEditor;
}): ReactElement {
  const [sheet, setSheet] = useState<'search' | 'trip' | null>(null);
  const { draft, change } = editor;
  const movedTo = editor.reading.edit.place;
  const where = draft.place && `${draft.place.name}, ${text.places.area(draft.place)}`;
  const closeSheet = (): void => setSheet(null);

  return (
    <Section label={words.location}>
      <PlacePills
        chosen={draft.place}
        onChoose={(place) => change({ place })}
        onSearch={() => setSheet('search')}
      />
      <Hint>{[where, !movedTo && whyThere(day)].filter(Boolean).join('. ')}</Hint>
      {movedTo && draft.source === 'custom' && (
        <Banner
          tone="accent"
          detail={words.customKeepsValues(movedTo.name)}
          action={{ label: words.useForecast, onPress: () => change({ source: 'forecast' }) }}
        />
      )}
      <RowGroup>
        <SwitchRow
          title={words.showLocation}
          value={draft.showLocation}
          onChange={(showLocation) => change({ showLocation })}
        />
        <ActionRow
          title={words.moreDays}
          detail={draft.trip ? text.places.tripSpan(draft.trip) : words.thisDayOnly}
          disabled={!draft.place}
          onPress={() => setSheet('trip')}
        />
      </RowGroup>
      {sheet === 'search' && (
        <PlaceSearchSheet onPick={(place) => change({ place })} onClose={closeSheet} />
      )}
      {sheet === 'trip' && draft.place && (
        <Overlay>
          <TripSheet
            date={day.date}
            placeName={draft.place.name}
            trip={draft.trip}
            onPick={(trip) => change({ trip })}
            onClose={closeSheet}
          />
        </Overlay>
      )}
    </Section>
  );
}
