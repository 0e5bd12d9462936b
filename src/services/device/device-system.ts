import { Failure } from '@skykept/core';
import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { getTemperatureUnit, usesMetricSystem } from 'react-native-localize';

import type { SystemService } from '@/services/system-services';

import { supportEmail, supportUrl } from './build-settings';

const appVersion = `${nativeApplicationVersion} (${nativeBuildVersion})`;

function supportMail(): string {
  const subject = encodeURIComponent(`Skykept ${appVersion} support`);
  const body = encodeURIComponent(`\r\n\r\nSkykept ${appVersion} on ${Platform.OS}`);
  return `mailto:${supportEmail}?subject=${subject}&body=${body}`;
}

function supportForm(): string {
  const url = new URL(supportUrl);
  url.searchParams.set('version', appVersion);
  return url.toString();
}

async function orElseSay(opening: Promise<unknown>, sentence: string): Promise<void> {
  await opening.catch((cause: unknown) => {
    throw new Failure('refused', sentence, { cause });
  });
}

export const deviceSystem: SystemService = {
  appVersion,
  regionUnits: () => ({
    tempUnit: getTemperatureUnit() === 'fahrenheit' ? 'F' : 'C',
    precipUnit: usesMetricSystem() ? 'mm' : 'in',
  }),
  contactSupport: () =>
    orElseSay(
      openURL(supportMail()).catch(() => openURL(supportForm())),
      `No mail app or browser would open. Write to ${supportEmail}.`,
    ),
  openSystemSettings: () =>
    orElseSay(openSettings(), 'Open your phone’s Settings and choose Skykept.'),
  openLink: (url) => orElseSay(openURL(url), `No app would open ${url}`),
};
