import { useCallback, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppHeader } from '@/components/app-header/app-header';
import { Button } from '@/components/button/button';
import { useAuthorize } from '@/components/calendar-access/use-authorize';
import { CalendarSheet } from '@/components/calendar-chooser/calendar-sheet';
import { Overlay } from '@/components/overlay/overlay';
import { WorkProgress } from '@/components/work-progress/work-progress';
import { useAction } from '@/hooks/use-action';
import { useApp, useStore } from '@/hooks/use-app';
import { text } from '@/localization';

import { BackHomeSheet } from './back-home-sheet';
import { DayList } from './day-list';
import { styles } from './day-list.styles';
import { ListBanners } from './list-banners';
import { MonthSheet } from './month-sheet';
import { OfflineBanner } from './offline-banner';

export function DayListScreen(): ReactElement {
  const { logbook, stores } = useApp();
  const hasLater = useStore('dayList', (state) => state.hasLater);
  const [sheet, setSheet] = useState<'months' | 'calendar' | 'backHome' | null>(null);
  const [jumps, setJumps] = useState(0);
  const refreshing = useAction();
  const jumping = useAction();
  const { authorize, settingsOffer } = useAuthorize(() => {
    if (!stores.calendar.get().chosen) setSheet('calendar');
  });

  const askForMonth = useCallback(() => setSheet('months'), []);
  const askSinceWhen = useCallback(() => setSheet('backHome'), []);
  const closeSheet = (): void => setSheet(null);
  const refresh = (): void => void refreshing.run(() => logbook.refresh());

  function jump(load: () => Promise<void>): void {
    void jumping.run(async () => {
      await load();
      setJumps(jumps + 1);
      closeSheet();
    });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <AppHeader
        refreshing={refreshing.busy}
        onJump={askForMonth}
        onAuthorize={authorize}
        onRefresh={refresh}
      />
      <OfflineBanner onRetry={refresh} />
      <DayList
        // A jump starts a new list, at its top.
        key={jumps}
        banners={<ListBanners onChooseCalendar={() => setSheet('calendar')} onRefresh={refresh} />}
        refreshing={refreshing.busy}
        onRefresh={refresh}
        onJump={askForMonth}
        onBackHome={askSinceWhen}
      />
      <WorkProgress style={styles.dock} />
      {hasLater && (
        <View style={styles.toToday}>
          <Button
            kind="quiet"
            icon="up"
            label={text.dayList.backToToday}
            onPress={() => jump(() => logbook.list.showToday())}
          />
        </View>
      )}
      {settingsOffer}
      {sheet === 'calendar' && <CalendarSheet onClose={closeSheet} />}
      {sheet === 'months' && (
        <Overlay>
          <MonthSheet
            onPick={(date) => jump(() => logbook.list.showMonth(date))}
            onClose={closeSheet}
          />
        </Overlay>
      )}
      {sheet === 'backHome' && (
        <Overlay>
          <BackHomeSheet onClose={closeSheet} />
        </Overlay>
      )}
    </SafeAreaView>
  );
}
