import type { IsoDate } from '@skykept/core';
import { memo } from 'react';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { monthAndYear, text } from '@/localization';

import { styles } from './month-heading.styles';

interface Props {
  date: IsoDate;
  onJump(): void;
}

export const MonthHeading = memo(function MonthHeading({ date, onJump }: Props): ReactElement {
  return (
    <Touchable
      aria-label={`${monthAndYear(date)}. ${text.dayList.jump}`}
      onPress={() => onJump()}
      style={styles.heading}
    >
      <AppText variant="heading">{monthAndYear(date)}</AppText>
      <Icon name="down" size={18} tone="textSecondary" />
    </Touchable>
  );
});
