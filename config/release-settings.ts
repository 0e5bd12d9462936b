import { createRequire } from 'node:module';
import path from 'node:path';

import type { Environment } from './variant';

export function isInside(folder: string, file: string): boolean {
  return file.startsWith(folder + path.sep);
}

function isHttps(address = ''): boolean {
  return URL.canParse(address) && new URL(address).protocol === 'https:';
}

/** A package's name or the full path of a file, for the bundler. Null unless it may be released. */
function findBillingModule(root: string, setting: string): string | null {
  const { resolve } = createRequire(path.join(root, 'package.json'));
  const candidates = setting ? [path.resolve(root, setting), setting] : [];
  for (const candidate of candidates) {
    try {
      return isInside(path.join(root, 'dev'), resolve(candidate)) ? null : candidate;
    } catch {
      continue;
    }
  }
  return null;
}

/** Throws one message that names every setting that a release lacks. */
export function readReleaseSettings(
  root: string,
  environment: Environment,
): { billingModule: string } {
  const billingModule = findBillingModule(root, environment.BILLING_MODULE?.trim() ?? '');
  const faults = [
    !billingModule &&
      'BILLING_MODULE must name the store billing module: a package, or a file outside dev/.',
    !isHttps(environment.EXPO_PUBLIC_BACKEND_URL) &&
      'EXPO_PUBLIC_BACKEND_URL must be the https:// address of the backend.',
    !/^[^\s@?&]+@[\w-]+(\.[\w-]+)+$/.test(environment.EXPO_PUBLIC_SUPPORT_EMAIL?.trim() ?? '') &&
      'EXPO_PUBLIC_SUPPORT_EMAIL must be the e-mail address of support.',
    !isHttps(environment.EXPO_PUBLIC_SUPPORT_URL) &&
      'EXPO_PUBLIC_SUPPORT_URL must be the https:// address of the support form.',
  ].filter(Boolean);
  if (billingModule && faults.length === 0) return { billingModule };

  throw new Error(
    [
      'Skykept cannot be built for release:',
      ...faults.map((fault) => `  - ${fault}`),
      'See docs/store-builds.md. To develop, use npm start, npm run ios or npm run android.',
    ].join('\n'),
  );
}
