import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  IOSConfig,
  withAndroidColors,
  withAndroidStyles,
  withDangerousMod,
  withInfoPlist,
} from 'expo/config-plugins';
import type { ConfigPlugin } from 'expo/config-plugins';

const IOS_COLOR = 'LaunchColor';
const ANDROID_COLOR = 'splashscreen_background';

const ANDROID_THEME = [
  { name: 'android:windowBackground', value: `@color/${ANDROID_COLOR}` },
  // A phone in light mode would otherwise lay a pale bar under its three buttons.
  { name: 'android:enforceNavigationBarContrast', value: 'false', targetApi: '29' },
];

function colorSet(hex: string): string {
  const [red, green, blue] = [1, 3, 5].map((start) => `0x${hex.slice(start, start + 2)}`);
  const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
  return JSON.stringify({
    colors: [{ idiom: 'universal', color }],
    info: { author: 'expo', version: 1 },
  });
}

const withIosLaunchColor: ConfigPlugin<string> = (config, color) => {
  const withColorSet = withDangerousMod(config, [
    'ios',
    async (mod) => {
      const sources = IOSConfig.Paths.getSourceRoot(mod.modRequest.projectRoot);
      const folder = path.join(sources, 'Images.xcassets', `${IOS_COLOR}.colorset`);
      await mkdir(folder, { recursive: true });
      await writeFile(path.join(folder, 'Contents.json'), colorSet(color));
      return mod;
    },
  ]);
  return withInfoPlist(withColorSet, (mod) => {
    delete mod.modResults.UILaunchStoryboardName;
    mod.modResults.UILaunchScreen = { UIColorName: IOS_COLOR };
    return mod;
  });
};

const withAndroidLaunchColor: ConfigPlugin<string> = (config, value) => {
  const withColor = withAndroidColors(config, (mod) => {
    AndroidConfig.Colors.assignColorValue(mod.modResults, { name: ANDROID_COLOR, value });
    return mod;
  });
  return withAndroidStyles(withColor, (mod) => {
    for (const name of ['AppTheme', 'Theme.App.SplashScreen']) {
      for (const item of ANDROID_THEME) {
        AndroidConfig.Styles.assignStylesValue(mod.modResults, {
          add: true,
          parent: { name },
          ...item,
        });
      }
    }
    return mod;
  });
};

/** Fills the screen with one colour while the app starts. */
export const withLaunchColor: ConfigPlugin<string> = (config, color) =>
  withAndroidLaunchColor(withIosLaunchColor(config, color), color);
