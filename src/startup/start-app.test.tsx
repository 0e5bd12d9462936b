import { openDatabaseAsync } from 'expo-sqlite';

import { openLogbook } from '@/logbook/open-logbook';

import { startApp } from './start-app';

jest.mock('@skykept/billing', () => ({}), { virtual: true });
jest.mock('expo-calendar', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));
jest.mock('react-native-localize', () => ({ getTimeZone: () => 'UTC' }));
jest.mock('@/logbook/open-logbook', () => ({ openLogbook: jest.fn() }));
jest.mock('@/services/database/database', () => ({ openDatabase: jest.fn() }));
jest.mock('@/widgets/device-widgets', () => ({}));

test('a failed start is tried again, and after that every mount shares one logbook', async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk full'));
  await expect(startApp()).rejects.toMatchObject({ kind: 'storage' });

  expect(await startApp()).toBe(await startApp());
  expect(openLogbook).toHaveBeenCalledTimes(1);
});
