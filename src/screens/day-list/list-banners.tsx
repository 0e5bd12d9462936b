import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner/banner';
import { useAction } from '@/hooks/use-action';
import { useLogbook, useStore } from '@/hooks/use-app';
import { text } from '@/localization';
import type { CalendarState } from '@/store';

import { styles } from './day-list.styles';

type Notice = ComponentProps<typeof Banner>;

interface Props {
  onChooseCalendar(): void;
  onRefresh(): void;
}

/** The first thing that keeps days from reaching the calendar. */
function calendarNotice(
  { access, chosen, gone, trouble }: CalendarState,
  props: Props,
): Notice | false {
  const words = text.calendar;
  const choose = { label: words.choose, onPress: props.onChooseCalendar };
  const retry = { label: text.common.retry, onPress: props.onRefresh };

  if (access === null) return false;
  if (access !== 'granted') return { title: words.noAccessTitle, detail: words.noAccessDetail };
  if (gone) return { title: words.goneTitle, detail: words.goneDetail, action: choose };
  if (!chosen) return { title: words.noneTitle, detail: words.noneDetail, action: choose };
  return trouble !== null && { title: words.troubleTitle, detail: trouble, action: retry };
}

export function ListBanners(props: Props): ReactElement[] {
  const { devices } = useLogbook();
  const { run } = useAction();
  const calendar = useStore('calendar', (state) => state);
  const entitlement = useStore('subscription', (state) => state.entitlement);
  const linkLost = useStore('sync', (state) => state.linkLost);
  const remaining = useStore('activity', (state) => (state.refreshing ? 0 : state.daysRemaining));

  const notices: (Notice | false)[] = [
    calendarNotice(calendar, props),
    entitlement?.active === false && {
      tone: 'accent',
      title: text.subscription.inactive[entitlement.plan],
      detail: text.subscription.inactiveDetail,
      action: { label: text.subscription.seePlans, onPress: () => router.navigate('/paywall') },
    },
    linkLost && {
      title: text.devices.lostTitle,
      detail: text.devices.lostDetail,
      action: {
        label: text.devices.lostDismiss,
        onPress: () => run(() => devices.dismissLinkLost()),
      },
    },
    remaining > 0 && {
      tone: 'accent',
      title: text.dayList.remainingTitle(remaining),
      detail: text.dayList.remainingDetail,
      action: { label: text.dayList.fillMore, onPress: props.onRefresh },
    },
  ];

  return notices
    .filter((notice) => notice !== false)
    .map((notice) => (
      <View key={notice.title} style={styles.item}>
        <Banner {...notice} />
      </View>
    ));
}
