import { formatTemperature, gustLine, precipLine } from '@skykept/core';
import type { DayRecord, DayWeather, TextPreferences } from '@skykept/core';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Emoji } from '@/components/app-text/emoji';
import { Badge } from '@/components/badge/badge';
import { DayMarks } from '@/components/day-row/day-marks';
import { text } from '@/localization';

import { styles } from './today-card.styles';

const LARGEST_EMOJI = 76;
/** An emoji's width in the widest system font, as a share of its size. */
const EMOJI_ASPECT = 1.3;

interface Props {
  record: DayRecord;
  weather: DayWeather;
  preferences: TextPreferences;
}

export function TodayWeather({ record, weather, preferences }: Props): ReactElement {
  const [skyWidth, setSkyWidth] = useState(0);
  const fitting = Math.floor(skyWidth / weather.emojis.length / EMOJI_ASPECT);
  const details = [precipLine(weather, preferences), gustLine(weather, preferences)];

  return (
    <View style={styles.weather}>
      <View style={styles.figures}>
        <View style={styles.sky} onLayout={(event) => setSkyWidth(event.nativeEvent.layout.width)}>
          <Emoji size={Math.min(LARGEST_EMOJI, fitting || LARGEST_EMOJI / weather.emojis.length)}>
            {weather.emojis.join('')}
          </Emoji>
        </View>
        <View style={styles.temperatures}>
          <AppText variant="display">
            {formatTemperature(weather.highC, preferences.tempUnit)}
          </AppText>
          <AppText variant="heading">
            {text.dayList.low(formatTemperature(weather.lowC, preferences.tempUnit))}
          </AppText>
        </View>
      </View>
      {weather.description ? (
        <AppText variant="strong" numberOfLines={4}>
          {weather.description}
        </AppText>
      ) : null}
      <View style={styles.details}>
        {details.map((line) => (line ? <Badge key={line} label={line} /> : null))}
        <DayMarks record={record} />
      </View>
    </View>
  );
}
