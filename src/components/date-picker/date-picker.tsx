import { addDays, datesIn, monthAround, utcMidnight } from '@skykept/core';
import type { DateRange, IsoDate } from '@skykept/core';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';
import { IconButton } from '@/components/button/icon-button';
import { monthAndYear, shortWeekday, text } from '@/localization';

import { DateCell } from './date-cell';
import { styles } from './date-picker.styles';

interface Props {
  selected: DateRange;
  allowed: DateRange;
  onPick(date: IsoDate): void;
}

function mondayOf(date: IsoDate): IsoDate {
  return addDays(date, -((new Date(utcMidnight(date)).getUTCDay() + 6) % 7));
}

export function DatePicker({ selected, allowed, onPick }: Props): ReactElement {
  const [month, setMonth] = useState(() => monthAround(selected.to));
  const first = mondayOf(month.from);
  // Always six weeks, so that the buttons stay put from month to month.
  const dates = datesIn({ from: first, to: addDays(first, 41) });

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <IconButton
          icon="left"
          label={text.places.previousMonth}
          disabled={month.from <= allowed.from}
          onPress={() => setMonth(monthAround(addDays(month.from, -1)))}
        />
        <AppText centered aria-live="polite" variant="strong" style={styles.month}>
          {monthAndYear(month.from)}
        </AppText>
        <IconButton
          icon="right"
          label={text.places.nextMonth}
          disabled={month.to >= allowed.to}
          onPress={() => setMonth(monthAround(addDays(month.to, 1)))}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <Hint
            key={date}
            centered
            variant="caption"
            maxFontSizeMultiplier={1.3}
            style={styles.column}
          >
            {shortWeekday(date)}
          </Hint>
        ))}
      </View>
      <View style={styles.grid}>
        {dates.map((date) => (
          <DateCell
            key={date}
            date={date}
            month={month}
            selected={selected}
            allowed={allowed}
            onPick={onPick}
          />
        ))}
      </View>
    </View>
  );
}
