import { isWithin } from '@skykept/core';
import type { DateRange, IsoDate } from '@skykept/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Touchable } from '@/components/touchable/touchable';
import { dayOfMonth, fullDate } from '@/localization';

import { styles } from './date-picker.styles';

interface Props {
  date: IsoDate;
  month: DateRange;
  selected: DateRange;
  allowed: DateRange;
  onPick(date: IsoDate): void;
}

export function DateCell({ date, month, selected, allowed, onPick }: Props): ReactElement {
  const within = isWithin(date, selected);
  const first = date === selected.from;
  const last = date === selected.to;

  return (
    <Touchable
      aria-label={fullDate(date)}
      accessibilityState={{ selected: within }}
      disabled={!isWithin(date, allowed)}
      onPress={() => onPick(date)}
      style={[styles.column, within && styles.within, first && styles.first, last && styles.last]}
    >
      <View style={[styles.day, (first || last) && styles.end]}>
        <AppText
          maxFontSizeMultiplier={1.5}
          tone={within || isWithin(date, month) ? 'text' : 'textSecondary'}
        >
          {dayOfMonth(date)}
        </AppText>
      </View>
    </Touchable>
  );
}
