import { addDays, formatHighLow } from '@skykept/core';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Emoji } from '@/components/app-text/emoji';
import { Card } from '@/components/card/card';
import { useStore } from '@/hooks/use-app';
import { dayOfMonth, shortWeekday } from '@/localization';

import { styles } from './onboarding.styles';

const MONDAY = '2026-05-11';
const FAN = { width: 316, height: 160 };

const LEAVES = [
  { offset: 0, emojis: '⛅', highC: 17, lowC: 9, style: styles.leftLeaf },
  { offset: 2, emojis: '⛈️', highC: 19, lowC: 13, style: styles.rightLeaf },
  { offset: 1, emojis: '☀️🌧️', highC: 24, lowC: 15, style: null },
];

/** Three leaves of a calendar, fanned out: the idea of the app, as a picture. */
export function WeekPicture(): ReactElement {
  const tempUnit = useStore('settings', (state) => state.settings.tempUnit);
  const [scale, setScale] = useState(1);

  function fit({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / FAN.width, layout.height / FAN.height));
  }

  return (
    <View aria-hidden style={styles.picture} onLayout={fit}>
      <View style={[styles.fan, FAN, { transform: [{ scale }] }]}>
        {LEAVES.map(({ offset, emojis, style, ...temperatures }) => {
          const date = addDays(MONDAY, offset);
          return (
            <Card key={date} variant="hero" style={[styles.leaf, style]}>
              <View style={styles.leafTop}>
                <AppText centered variant="label" allowFontScaling={false}>
                  {shortWeekday(date)} {dayOfMonth(date)}
                </AppText>
              </View>
              <Emoji size={36}>{emojis}</Emoji>
              <AppText variant="heading" allowFontScaling={false}>
                {formatHighLow(temperatures, tempUnit)}
              </AppText>
            </Card>
          );
        })}
      </View>
    </View>
  );
}
