import path from 'node:path';

import type { MetroConfig } from 'expo/metro-config';

import { isInside, readReleaseSettings } from './release-settings';
import { readVariant } from './variant';
import type { Environment } from './variant';

type Resolver = NonNullable<NonNullable<MetroConfig['resolver']>['resolveRequest']>;

const BILLING = '@skykept/billing';

const PHONE_STAND_INS: Record<string, string> = { [BILLING]: 'dev/billing' };

const BROWSER_STAND_INS: Record<string, string> = {
  ...PHONE_STAND_INS,
  'expo-router/entry': 'dev/browser/entry',
  'expo-application': 'dev/browser/application',
  'expo-calendar': 'dev/browser/calendar',
  'expo-linking': 'dev/browser/linking',
  'expo-network': 'dev/browser/network',
  'expo-secure-store': 'dev/browser/secure-store',
  'expo-sqlite': 'dev/browser/sqlite',
  '@/services/device/calendar-platform': 'dev/browser/calendar',
  '@/services/device/device-clock': 'dev/browser/clock',
};

function releaseResolver(root: string, billingModule: string): Resolver {
  return (context, name, platform) => {
    const found = context.resolveRequest(
      context,
      name === BILLING ? billingModule : name,
      platform,
    );
    if (found.type === 'sourceFile' && isInside(path.join(root, 'dev'), found.filePath)) {
      throw new Error(
        `A release cannot hold ${name}, a stand-in that ${context.originModulePath} imports.`,
      );
    }
    return found;
  };
}

function developmentResolver(root: string): Resolver {
  // Libraries get the real modules, and so do the stand-ins that wrap them.
  const getsRealModules = (file: string): boolean =>
    file.split(path.sep).includes('node_modules') || isInside(path.join(root, 'dev/browser'), file);

  return (context, name, platform) => {
    const standIn = (platform === 'web' ? BROWSER_STAND_INS : PHONE_STAND_INS)[name];
    if (!standIn || getsRealModules(context.originModulePath)) {
      return context.resolveRequest(context, name, platform);
    }
    if (platform !== 'web' && !context.dev) {
      throw new Error('A release cannot hold stand-ins. Build it without APP_VARIANT=development.');
    }
    return context.resolveRequest(context, path.join(root, standIn), platform);
  };
}

/** Chooses, for the bundler, between the real modules and their stand-ins. */
export function createResolver(root: string, environment: Environment): Resolver {
  return readVariant(environment) === 'development'
    ? developmentResolver(root)
    : releaseResolver(root, readReleaseSettings(root, environment).billingModule);
}
