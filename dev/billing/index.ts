import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { deviceClock } from '@/services/device/device-clock';
import { deviceSystem } from '@/services/device/device-system';

import { createLocalEntitlement } from './local-entitlement';

const SUBSCRIPTIONS_PAGE = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

/** What `@skykept/billing` is in every development build. */
export const entitlementService = createLocalEntitlement({
  storage: AsyncStorage,
  clock: deviceClock,
  openManage: () => deviceSystem.openLink(SUBSCRIPTIONS_PAGE),
});
