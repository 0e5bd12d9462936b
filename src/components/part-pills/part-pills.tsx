import { formatAmount, formatTemperature } from '@skykept/core';
import type { DayPart, DaySegment } from '@skykept/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Emoji } from '@/components/app-text/emoji';
import { Card } from '@/components/card/card';
import { emojiName } from '@/components/emoji-picker/emoji-name';
import { useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { styles } from './part-pills.styles';

const PARTS: DayPart[] = ['morning', 'afternoon', 'evening'];

/** Three share the width, so "Afternoon" has little room to grow. */
const PILL_TEXT = { centered: true, maxFontSizeMultiplier: 1.35, variant: 'caption' } as const;

function PartPill({ part, segment }: { part: DayPart; segment?: DaySegment }): ReactElement {
  const { tempUnit, precipUnit, includePrecip } = useStore('settings', (state) => state.settings);
  const name = text.dayList.parts[part];

  if (!segment) {
    return (
      <View accessible style={[styles.vacant, styles.pill]}>
        <AppText {...PILL_TEXT}>{name}</AppText>
        <AppText {...PILL_TEXT} tone="textSecondary">
          {text.dayList.noWeather.noData.title}
        </AppText>
      </View>
    );
  }

  const temperature = formatTemperature(segment.tempC, tempUnit);
  const amount = includePrecip ? formatAmount(segment.precipMm, precipUnit) : null;
  const spoken = [name, emojiName(segment.emoji), temperature, amount].filter(Boolean).join(', ');
  return (
    <Card accessible role="img" aria-label={spoken} variant="pill" style={styles.pill}>
      <AppText {...PILL_TEXT}>{name}</AppText>
      <Emoji size={32}>{segment.emoji}</Emoji>
      <AppText variant="heading">{temperature}</AppText>
      {amount && <AppText {...PILL_TEXT}>{amount}</AppText>}
    </Card>
  );
}

/** Where the day's emoji came from. */
export function PartPills({ segments }: { segments: DaySegment[] }): ReactElement | null {
  if (segments.length === 0) return null;
  const parts = segments[0]?.part === 'night' ? (['night'] as const) : PARTS;
  return (
    <View style={styles.pills}>
      {parts.map((part) => (
        <PartPill key={part} part={part} segment={segments.find((one) => one.part === part)} />
      ))}
    </View>
  );
}
