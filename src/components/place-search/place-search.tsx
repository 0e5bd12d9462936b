import { LIMITS, locationIdOf } from '@skykept/core';
import type { Place } from '@skykept/core';
import { useState } from 'react';
import type { ReactElement } from 'react';

import { CreditLink } from '@/components/credit-link/credit-link';
import { Message } from '@/components/message/message';
import { ActionRow } from '@/components/rows/action-row';
import { RowGroup } from '@/components/rows/row-group';
import { Section } from '@/components/section/section';
import { TextField } from '@/components/text-field/text-field';
import { WhenLoaded } from '@/components/when-loaded/when-loaded';
import { useAction } from '@/hooks/use-action';
import { usePlaceSearch } from '@/hooks/use-place-search';
import { text } from '@/localization';

const words = text.places;

export function PlaceSearch({ onPick }: { onPick(place: Place): Promise<void> }): ReactElement {
  const [typed, setTyped] = useState('');
  const search = usePlaceSearch(typed);
  const { run } = useAction();

  function drawResults(places: Place[]): ReactElement {
    if (places.length === 0) {
      return <Message icon="search" title={words.noResultsTitle} detail={words.noResultsDetail} />;
    }
    return (
      <RowGroup>
        {places.map((place) => (
          <ActionRow
            key={`${locationIdOf(place)} ${place.name}`}
            icon="pin"
            title={place.name}
            detail={words.area(place)}
            onPress={() => run(() => onPick(place))}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Section>
      <TextField
        autoFocus
        label={words.searchLabel}
        value={typed}
        onChangeText={setTyped}
        maxLength={LIMITS.placeQuery}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {search === 'blank' && <Message icon="search" detail={words.searchHint} />}
      {search === 'offline' && (
        <Message icon="alert" title={words.offlineTitle} detail={words.offlineDetail} />
      )}
      {typeof search === 'object' && (
        <WhenLoaded loaded={search} failureTitle={words.failedTitle}>
          {drawResults}
        </WhenLoaded>
      )}
      <CreditLink {...text.common.links.places} />
    </Section>
  );
}
