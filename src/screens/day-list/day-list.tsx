import { FlashList } from '@shopify/flash-list';
import type { IsoDate } from '@skykept/core';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';

import { DayRow } from '@/components/day-row/day-row';
import { GapRow } from '@/components/gap-row/gap-row';
import { MonthHeading } from '@/components/month-heading/month-heading';
import { AddTodayCard } from '@/components/today-card/add-today-card';
import { TodayCard } from '@/components/today-card/today-card';
import { useStore } from '@/hooks/use-app';
import { colors } from '@/styles';

import { styles } from './day-list.styles';
import { ListEnd, LoadLater } from './list-ends';
import { listItems } from './list-items';
import type { ListItem } from './list-items';

interface Props {
  banners: ReactElement;
  refreshing: boolean;
  onRefresh(): void;
  onJump(): void;
  onBackHome(): void;
}

const openDay = (date: IsoDate): void => router.navigate(`/day/${date}`);
const keyOf = (item: ListItem): string => item.key;
const kindOf = (item: ListItem): string => item.kind;

export function DayList({
  banners,
  refreshing,
  onRefresh,
  onJump,
  onBackHome,
}: Props): ReactElement {
  const days = useStore('dayList', (state) => state);
  const online = useStore('connection', (state) => state.online);
  const items = useMemo(() => listItems(days), [days]);
  const [growsUpward] = useState(days.hasLater);

  function draw(item: ListItem): ReactElement {
    switch (item.kind) {
      case 'today':
        if (!item.record) return <AddTodayCard />;
        return <TodayCard record={item.record} onOpen={openDay} onBackHome={onBackHome} />;
      case 'month':
        return <MonthHeading date={item.date} onJump={onJump} />;
      case 'day':
        return <DayRow record={item.record} onOpen={openDay} />;
      case 'gap':
        // The key keeps a recycled row from inheriting another gap's work in progress.
        return <GapRow key={item.key} {...item.range} />;
    }
  }

  return (
    <FlashList
      testID="list"
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) => <View style={styles.item}>{draw(item)}</View>}
      // In a list that starts at Today, holding the rows still would hide a new banner above it.
      maintainVisibleContentPosition={{ disabled: !growsUpward }}
      indicatorStyle="white"
      ListHeaderComponent={
        <>
          {banners}
          {days.hasLater && <LoadLater />}
        </>
      }
      ListFooterComponent={ListEnd}
      refreshControl={
        <RefreshControl
          enabled={online}
          refreshing={refreshing}
          onRefresh={online ? onRefresh : undefined}
          tintColor={colors.text}
          colors={[colors.text]}
          progressBackgroundColor={colors.cardTop}
        />
      }
    />
  );
}
