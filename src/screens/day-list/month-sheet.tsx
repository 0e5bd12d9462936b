import type { IsoDate } from '@skykept/core';
import { useCallback, useDeferredValue } from 'react';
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
const YEARS_IN_VIEW = 4;

interface YearsProps {
  recorded: string[];
  onPick(firstDay: IsoDate): void;
}

function Years({ recorded, onPick }: YearsProps): ReactNode {
  const years = [...new Set(recorded.map(yearOf))].reverse();
  // A long log's older years are drawn once the sheet is showing.
  const drawn = useDeferredValue(years.length, YEARS_IN_VIEW);
  if (years.length === 0) return <Message icon="calendar" detail={text.dayList.noMonths} />;

  function drawMonth(month: string): ReactElement {
    const date = `${month}-01`;
    const hasDays = recorded.includes(month);
    return (
      <Touchable
        key={month}
        aria-label={monthAndYear(date)}
        disabled={!hasDays}
        onPress={() => onPick(date)}
        style={[styles.month, hasDays && styles.recordedMonth]}
      >
        <AppText centered adjustsFontSizeToFit variant="detail" numberOfLines={1}>
          {monthName(date)}
        </AppText>
      </Touchable>
    );
  }

  return years.slice(0, drawn).map((year) => (
    <Section key={year} label={year}>
      <View style={styles.months}>
        {MONTH_NUMBERS.map((number) => drawMonth(`${year}-${number}`))}
      </View>
    </Section>
  ));
}

interface Props extends Pick<YearsProps, 'onPick'> {
  onClose(): void;
}

export function MonthSheet({ onPick, onClose }: Props): ReactElement {
  const { list } = useLogbook();
  const loaded = useLoaded(useCallback(() => list.listMonths(), [list]));

  return (
    <Sheet title={text.dayList.jump} onClose={onClose}>
      <WhenLoaded loaded={loaded}>
        {(recorded) => <Years recorded={recorded} onPick={onPick} />}
      </WhenLoaded>
    </Sheet>
  );
}
