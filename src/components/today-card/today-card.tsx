import type { DayRecord, IsoDate } from '@skykept/core';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Badge } from '@/components/badge/badge';
import { Card } from '@/components/card/card';
import { DayButton } from '@/components/day-row/day-button';
import { spokenDay } from '@/components/day-row/spoken-day';
import { WeatherAbsence } from '@/components/day-row/weather-absence';
import { Icon } from '@/components/icon/icon';
import { PartPills } from '@/components/part-pills/part-pills';
import { useStore } from '@/hooks/use-app';
import { useAwayPlace } from '@/hooks/use-away-place';
import { useNoWeather } from '@/hooks/use-no-weather';
import { text, timeOrDate, weekdayAndDate } from '@/localization';

import { BackHomeButton } from './back-home-button';
import { styles } from './today-card.styles';
import { TodayWeather } from './today-weather';

interface Props {
  record: DayRecord;
  onOpen(date: IsoDate): void;
  onBackHome(): void;
}

export const TodayCard = memo(function TodayCard({
  record,
  onOpen,
  onBackHome,
}: Props): ReactElement {
  const preferences = useStore('settings', (state) => state.settings);
  const away = useAwayPlace(record);
  const noWeather = useNoWeather(record);
  const { date, weather, placeName: place, fetchedAt } = record;

  return (
    <View style={styles.today}>
      <Card variant="hero">
        <DayButton
          date={date}
          spoken={`${text.common.today}, ${spokenDay(record, { place, noWeather, preferences })}`}
          onOpen={onOpen}
          style={styles.face}
        >
          <View style={styles.ends}>
            <AppText variant="heading">{text.common.today}</AppText>
            <AppText variant="detail">{weekdayAndDate(date)}</AppText>
          </View>
          {noWeather && <WeatherAbsence large {...noWeather} />}
          {weather && <TodayWeather record={record} weather={weather} preferences={preferences} />}
          <View style={styles.ends}>
            {away ? <Badge bright icon="pin" label={away} /> : null}
            {place && !away ? (
              <View style={styles.place}>
                <Icon name="pin" size={15} />
                <AppText variant="detail" numberOfLines={1} style={styles.shrinking}>
                  {place}
                </AppText>
              </View>
            ) : null}
            {record.source === 'forecast' && fetchedAt ? (
              <AppText variant="detail">
                {text.dayList.updated(timeOrDate(fetchedAt, date))}
              </AppText>
            ) : null}
          </View>
        </DayButton>
        {away ? <BackHomeButton onPress={onBackHome} /> : null}
      </Card>
      {weather && <PartPills segments={weather.segments} />}
    </View>
  );
});
