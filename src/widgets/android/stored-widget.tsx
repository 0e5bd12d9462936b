import AsyncStorage from '@react-native-async-storage/async-storage';
import { dateInSystemZone } from '@skykept/core';
import type { WidgetSnapshot } from '@skykept/core';
import type { JSX } from 'react';

import { SNAPSHOT_KEY } from '../widget-names';
import { TodayWidget } from './today-widget';

export function storeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  return AsyncStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

export async function renderStoredWidget(): Promise<JSX.Element> {
  const stored = await AsyncStorage.getItem(SNAPSHOT_KEY);
  const snapshot: WidgetSnapshot = stored ? JSON.parse(stored) : { entries: [] };
  return <TodayWidget snapshot={snapshot} today={dateInSystemZone(Date.now())} />;
}
