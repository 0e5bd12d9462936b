import { readFileSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppRegistry, NativeModules, Platform } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-application', () => ({ applicationId: 'app.skykept' }));
jest.mock('expo-constants', () => ({ expoConfig: { scheme: 'skykept' } }));

// The two libraries run as they are. They look their native halves up when first imported.
const native = {
  getWidgetInfo: async () => [{ widgetId: 1 }],
  drawWidgetById: jest.fn(),
  setString: jest.fn(),
  reloadWidget: jest.fn(),
};
NativeModules.AndroidWidget = native;
globalThis.expo.modules.ExtensionStorage = native;
const { deviceWidgets } = jest.requireActual('./device-widgets');
const { registerWidgets } = jest.requireActual('./register-widgets');

const LINK = 'skykept://day/today';
const OSLO = {
  date: '2026-06-10',
  emojis: '☀️🌧️',
  high: '24°',
  low: '15°',
  place: 'Oslo',
  spoken: 'Sunny, then rain.',
  sample: false,
};
const NEXT_DAY = {
  ...OSLO,
  date: '2026-06-11',
  emojis: '☁️',
  high: '18°',
  place: '',
  sample: true,
};
const SNAPSHOT = { entries: [OSLO, NEXT_DAY] };

function onIos() {
  const swift = (file) => readFileSync(path.join(__dirname, '../../targets/widget', file), 'utf8');

  test('the snapshot and the link go to the App Group, and the widget reloads', async () => {
    await deviceWidgets.publish(SNAPSHOT);
    const [, json, group] = native.setString.mock.lastCall;
    expect(JSON.parse(json)).toEqual({ ...SNAPSHOT, link: LINK });
    expect(group).toBe('group.app.skykept');
    expect(native.reloadWidget).toHaveBeenCalled();
  });

  test('the Swift widget has the key, kind and fields that the app hands over', async () => {
    await deviceWidgets.publish(SNAPSHOT);
    const [key, json] = native.setString.mock.lastCall;
    const fields = [...swift('Snapshot.swift').matchAll(/^ {2}let (\w+):/gm)].map(
      ([, name]) => name,
    );
    expect(fields).toEqual([...Object.keys(OSLO), ...Object.keys(JSON.parse(json))]);
    expect(swift('Snapshot.swift')).toContain(`forKey: "${key}"`);
    expect(swift('SkykeptWidget.swift')).toContain(`kind: "${native.reloadWidget.mock.lastCall}"`);
  });
}

function onAndroid() {
  const drawn = () => native.drawWidgetById.mock.lastCall[0].light;
  const texts = ({ props, children } = drawn()) =>
    props.text ?? children.flatMap((child) => texts(child));

  /** What Android does on its timer, with the app closed. */
  async function redrawAt(time) {
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    registerWidgets();
    jest.setSystemTime(time);
    await register.mock.lastCall[1]()({ widgetAction: 'WIDGET_UPDATE', widgetId: 1 });
  }

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date(2026, 5, 10, 23, 59) });
    await deviceWidgets.publish(SNAPSHOT);
    await jest.runAllTimersAsync();
  });
  afterEach(() => jest.useRealTimers());

  test('the widget draws today’s entry, and a tap opens today', () => {
    expect(texts()).toEqual([expect.stringContaining('10'), '☀️🌧️', '24°/15°', 'Oslo']);
    expect(drawn().props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: LINK },
      accessibilityLabel: expect.stringContaining(OSLO.spoken),
    });
  });

  test('it moves on after midnight without the app, and sample weather says so', async () => {
    await redrawAt(new Date(2026, 5, 11, 0, 1));
    expect(texts()).toEqual([expect.stringContaining('11'), '☁️', '18°/15°', 'Sample weather']);
  });

  test('a snapshot that has run out shows no weather, and still opens today', async () => {
    await redrawAt(new Date(2026, 5, 12));
    expect(texts()).toEqual(['Skykept', 'Out of date', 'Open Skykept to catch up.']);
    expect(drawn().props.clickActionData).toEqual({ uri: LINK });
  });

  test('a later day is never passed off as today', async () => {
    await redrawAt(new Date(2026, 5, 9));
    expect(texts()).toContain('No weather yet');
  });

  test('before the app has run, it says that there is no day yet', async () => {
    await AsyncStorage.clear();
    await redrawAt(new Date(2026, 5, 10));
    expect(texts()).toContain('No weather yet');
  });
}

describe(Platform.OS, Platform.OS === 'ios' ? onIos : onAndroid);
