import { formatHighLow } from '@skykept/core';
import type { DayRecord, IsoDate } from '@skykept/core';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Emoji } from '@/components/app-text/emoji';
import { Badge } from '@/components/badge/badge';
import { Card } from '@/components/card/card';
import { useStore } from '@/hooks/use-app';
import { useAwayPlace } from '@/hooks/use-away-place';
import { useNoWeather } from '@/hooks/use-no-weather';
import { dayOfMonth, shortWeekday } from '@/localization';

import { DayButton } from './day-button';
import { DayMarks } from './day-marks';
import { styles } from './day-row.styles';
import { spokenDay } from './spoken-day';
import { WeatherAbsence } from './weather-absence';

interface Props {
  record: DayRecord;
  onOpen(date: IsoDate): void;
}

export const DayRow = memo(function DayRow({ record, onOpen }: Props): ReactElement {
  const preferences = useStore('settings', (state) => state.settings);
  const place = useAwayPlace(record);
  const noWeather = useNoWeather(record);
  const { date, weather } = record;

  return (
    <DayButton
      date={date}
      spoken={spokenDay(record, { place, noWeather, preferences })}
      onOpen={onOpen}
    >
      <Card variant="row" style={styles.row}>
        <View style={styles.date}>
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {shortWeekday(date)}
          </AppText>
          <AppText variant="heading">{dayOfMonth(date)}</AppText>
        </View>
        <View style={styles.body}>
          {noWeather && <WeatherAbsence {...noWeather} />}
          <View style={styles.headline}>
            <View style={styles.marks}>
              {weather && <Emoji size={20}>{weather.emojis.join('')}</Emoji>}
              {place ? <Badge bright icon="pin" label={place} /> : null}
              <DayMarks record={record} />
            </View>
            {weather && (
              <AppText variant="heading" style={styles.temperatures}>
                {formatHighLow(weather, preferences.tempUnit)}
              </AppText>
            )}
          </View>
          {weather?.description ? (
            <AppText variant="detail" numberOfLines={2}>
              {weather.description}
            </AppText>
          ) : null}
        </View>
      </Card>
    </DayButton>
  );
});
