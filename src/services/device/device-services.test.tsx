import { openURL } from 'expo-linking';
import { getNetworkStateAsync } from 'expo-network';
import { setItemAsync } from 'expo-secure-store';
import { getTemperatureUnit, getTimeZone, usesMetricSystem } from 'react-native-localize';

import { supportEmail, supportUrl } from './build-settings';
import { deviceClock } from './device-clock';
import { deviceNetwork } from './device-network';
import { deviceSystem } from './device-system';
import { deviceTokenStore } from './device-token-store';

jest.mock('expo-application', () => ({
  nativeApplicationVersion: '1.2.3',
  nativeBuildVersion: '45',
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getTemperatureUnit: jest.fn(),
  getTimeZone: jest.fn(),
  usesMetricSystem: jest.fn(),
}));

const opened = () => openURL.mock.calls.map(([url]) => url);

beforeEach(() => {
  openURL.mockReset().mockResolvedValue(true);
});

test('support opens a mail with the version filled in', async () => {
  await deviceSystem.contactSupport();
  expect(opened()).toEqual([
    expect.stringContaining(`mailto:${supportEmail}?subject=Skykept%201.2.3%20(45)`),
  ]);
});

test('support opens the web form where mail cannot open', async () => {
  openURL.mockRejectedValueOnce(new Error('No mail app'));
  await deviceSystem.contactSupport();
  expect(opened()[1]).toBe(`${supportUrl}?version=1.2.3+%2845%29`);
});

test('support gives its address where nothing opens', async () => {
  openURL.mockRejectedValue(new Error('No app'));
  await expect(deviceSystem.contactSupport()).rejects.toThrow(supportEmail);
});

test.each([
  ['fahrenheit', false, { tempUnit: 'F', precipUnit: 'in' }],
  ['celsius', true, { tempUnit: 'C', precipUnit: 'mm' }],
])('the first units follow a %s region', (temperature, metric, units) => {
  getTemperatureUnit.mockReturnValue(temperature);
  usesMetricSystem.mockReturnValue(metric);
  expect(deviceSystem.regionUnits()).toEqual(units);
});

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('the network state %j counts as online: %s', async (state, online) => {
  getNetworkStateAsync.mockResolvedValue(state);
  expect(await deviceNetwork.isOnline()).toBe(online);
});

test('the token is kept for this device only', async () => {
  await deviceTokenStore.write('secret');
  expect(setItemAsync).toHaveBeenCalledWith('skykept.token', 'secret', { keychainAccessible: 1 });
});

test('the clock follows the phone into another zone, although Date does not', () => {
  const { DateTimeFormat } = Intl;
  const inSystemZone = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, timeZone: getTimeZone() }),
    );
  const offsets = ['Europe/Lisbon', 'Europe/Oslo', 'Asia/Kolkata'].map((zone) => {
    getTimeZone.mockReturnValue(zone);
    return deviceClock.offsetMinutes(Date.UTC(2027, 0, 7));
  });
  inSystemZone.mockRestore();
  expect(offsets).toEqual([0, 60, 330]);
});
