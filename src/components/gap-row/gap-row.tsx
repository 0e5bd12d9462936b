import type { DateRange } from '@skykept/core';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';
import { Icon } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { styles } from './gap-row.styles';

/** Dates that were deleted or never recorded. A tap adds them. */
export const GapRow = memo(function GapRow(range: DateRange): ReactElement {
  const { days } = useLogbook();
  const online = useStore('connection', (state) => state.online);
  const { run } = useAction();
  const gap = text.dayList.gap(range);
  const add = text.dayList.addGap(range);

  return (
    <Touchable
      aria-label={`${gap}. ${add}`}
      disabled={!online}
      onPress={() => run(() => days.add(range))}
      style={styles.gap}
    >
      <Hint>{gap}</Hint>
      <View style={styles.add}>
        <Icon name="plus" size={16} />
        <AppText variant="detail">{add}</AppText>
      </View>
    </Touchable>
  );
});
