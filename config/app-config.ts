import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from '../package.json';
import { colors } from '../src/styles/colors';
import { WIDGET_NAME } from '../src/widgets/widget-names';
import type { Environment, Variant } from './variant';
import { withLaunchColor } from './with-launch-color';

const IDENTITIES = {
  production: { name: 'Skykept', id: 'app.skykept', scheme: 'skykept' },
  development: { name: 'Skykept Dev', id: 'app.skykept.dev', scheme: 'skykept-dev' },
};

const CALENDAR_PERMISSION =
  'Skykept saves each day’s weather as an event in the calendar you choose, and keeps those events up to date. If you ask it to, it also reads where your other events take place.';

/** The native template and libraries ask for these, and Skykept uses none. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET_NAME,
      label: 'Today’s weather',
      description: 'Today’s entry in your weather log.',
      previewImage: './assets/widget-preview.png',
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest that Android allows. It moves the widget on after midnight.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

export function createAppConfig(variant: Variant, environment: Environment): ExpoConfig {
  const { name, id, scheme } = IDENTITIES[variant];
  const buildNumber = environment.BUILD_NUMBER?.trim() || '1';
  if (!/^[1-9]\d*$/.test(buildNumber))
    throw new Error('BUILD_NUMBER must be a whole number from 1.');

  const config: ExpoConfig = {
    name,
    slug: 'skykept',
    version,
    scheme,
    platforms: variant === 'development' ? ['ios', 'android', 'web'] : ['ios', 'android'],
    icon: './assets/icon.png',
    primaryColor: colors.cardTop,
    ios: {
      bundleIdentifier: id,
      buildNumber,
      appleTeamId: environment.APPLE_TEAM_ID,
      userInterfaceStyle: 'dark',
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.security.application-groups': [`group.${id}`] },
    },
    android: {
      package: id,
      versionCode: Number(buildNumber),
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: colors.card,
      },
      blockedPermissions: UNUSED_PERMISSIONS,
    },
    web: { name: 'Skykept', favicon: './assets/icon.png', output: 'single' },
    plugins: [
      'expo-router',
      ['expo-calendar', { calendarPermission: CALENDAR_PERMISSION, remindersPermission: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-android-widget', ANDROID_WIDGETS],
      '@bacons/apple-targets',
      // Without the scene life cycle, iOS 27 stops an app built with Xcode 27 at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ],
  };
  return withLaunchColor(config, colors.ground);
}
