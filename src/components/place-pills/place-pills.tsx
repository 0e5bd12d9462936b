import { locationIdOf } from '@skykept/core';
import type { Place } from '@skykept/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { styles } from './place-pills.styles';

interface Props {
  chosen: Place | null;
  onChoose(place: Place): void;
  onSearch(): void;
}

function labelAmong(places: Place[], place: Place): string {
  const hasNamesake = places.some((other) => other !== place && other.name === place.name);
  return hasNamesake ? `${place.name}, ${place.region ?? place.country}` : place.name;
}

/** The recent places, latest first. */
export function PlacePills({ chosen, onChoose, onSearch }: Props): ReactElement {
  const { recentLocations, defaultLocation } = useStore('settings', (state) => state);
  const chosenId = chosen && locationIdOf(chosen);
  const unlisted = chosen && !recentLocations.some(({ id }) => id === chosenId);
  const places = unlisted ? [chosen, ...recentLocations] : recentLocations;

  return (
    <View role="radiogroup" aria-label={text.daySheet.location} style={styles.pills}>
      {places.map((place) => {
        const id = locationIdOf(place);
        const label = labelAmong(places, place);
        const isDefault = id === defaultLocation?.id;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-label={isDefault ? `${label}, ${text.daySheet.default}` : label}
            aria-checked={id === chosenId}
            onPress={() => onChoose(place)}
            style={[styles.pill, id === chosenId && styles.chosen]}
          >
            {id === chosenId && <Icon name="check" size={16} />}
            <AppText variant="strong" numberOfLines={1} style={styles.name}>
              {label}
            </AppText>
            {isDefault && <AppText variant="caption">{text.daySheet.default}</AppText>}
          </Touchable>
        );
      })}
      <Touchable onPress={() => onSearch()} style={[styles.pill, styles.search]}>
        <Icon name="search" size={16} tone="accent" />
        <AppText variant="strong" tone="accent">
          {text.daySheet.searchNew}
        </AppText>
      </Touchable>
    </View>
  );
}
