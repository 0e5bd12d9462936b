import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Hint } from '@/components/app-text/hint';
import { Icon } from '@/components/icon/icon';
import { Touchable } from '@/components/touchable/touchable';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import { text } from '@/localization';
import { colors } from '@/styles';

import { styles } from './today-card.styles';

/** Stands where the Today card would. With no day at all, it is the list's empty state. */
export function AddTodayCard(): ReactElement {
  const { days } = useLogbook();
  const today = useStore('dayList', (state) => state.today);
  const empty = useStore('dayList', (state) => state.oldest === null);
  const online = useStore('connection', (state) => state.online);
  const refreshing = useStore('activity', (state) => state.refreshing);
  const { run, busy } = useAction();
  const working = busy || refreshing;
  const title = empty ? text.dayList.empty : text.dayList.todayMissing;

  return (
    <Touchable
      disabled={!online}
      onPress={() => run(() => days.add({ from: today, to: today }))}
      style={styles.vacant}
    >
      <View style={styles.plus}>
        {working ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          <Icon name="plus" size={26} />
        )}
      </View>
      <AppText centered variant="strong">
        {working ? text.dayList.refreshing : title}
      </AppText>
      <Hint centered>{online ? text.dayList.addHint : text.dayList.addOffline}</Hint>
    </Touchable>
  );
}
