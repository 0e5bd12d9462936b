import type { IsoDate } from '@skykept/core';
import { useCallback } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Message } from '@/components/message/message';
import { Section } from '@/components/section/section';
import { Sheet } from '@/components/sheet/sheet';
import { Touchable } from '@/components/touchable/touchable';
import { WhenLoaded } from '@/components/when-loaded/when-loaded';
import { useLogbook } from '@/hooks/use-app';
import { useLoaded } from '@/hooks/use-loaded';
import { monthAndYear, monthName, text, yearOf } from '@/localization';

import { styles } from './day-list.styles';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface Props {
  onPick(firstDay: IsoDate): void;
  onClose(): void;
}

export function MonthSheet({ onPick, onClose }: Props): ReactElement {
  const { list } = useLogbook();
  const loaded = useLoaded(useCallback(() => list.listMonths(), [list]));

  function drawMonth(month: string, recorded: boolean): ReactElement {
    const date = `${month}-01`;
    return (
      <Touchable
        key={month}
        aria-label={monthAndYear(date)}
        disabled={!recorded}
        onPress={() => onPick(date)}
        style={[styles.month, recorded && styles.recordedMonth]}
      >
        <AppText centered adjustsFontSizeToFit variant="detail" numberOfLines={1}>
          {monthName(date)}
        </AppText>
      </Touchable>
    );
  }

  function drawYears(recorded: string[]): ReactNode {
    if (recorded.length === 0) return <Message icon="calendar" detail={text.dayList.noMonths} />;
    return [...new Set(recorded.map(yearOf))].reverse().map((year) => (
      <Section key={year} label={year}>
        <View style={styles.months}>
          {MONTH_NUMBERS.map((number) => `${year}-${number}`).map((month) =>
            drawMonth(month, recorded.includes(month)),
          )}
        </View>
      </Section>
    ));
  }

  return (
    <Sheet title={text.dayList.jump} onClose={onClose}>
      <WhenLoaded loaded={loaded}>{drawYears}</WhenLoaded>
    </Sheet>
  );
}
