import path from 'node:path';

import { createResolver } from './resolver';

const ROOT = path.join(__dirname, '..');
const at = (file) => path.join(ROOT, file);
const DEVELOPMENT = { APP_VARIANT: 'development' };
const RELEASE = {
  BILLING_MODULE: 'test/release/billing.ts',
  EXPO_PUBLIC_BACKEND_URL: 'https://backend.example',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'help@mail.example',
  EXPO_PUBLIC_SUPPORT_URL: 'https://help.example',
};

function resolve(
  settings,
  name,
  { platform = 'ios', dev = false, from = 'src/startup/start-app.ts' } = {},
) {
  const resolveRequest = (_context, filePath) => ({ type: 'sourceFile', filePath });
  const context = { dev, originModulePath: at(from), resolveRequest };
  return createResolver(ROOT, settings)(context, name, platform).filePath;
}

describe('a release', () => {
  test('is the default, and names every setting that it lacks', () => {
    expect(() => createResolver(ROOT, {})).toThrow(
      new RegExp(Object.keys(RELEASE).join('.*'), 's'),
    );
  });

  test.each([
    ['BILLING_MODULE', './dev/billing/index.ts'],
    ['BILLING_MODULE', './src/no-such-file.ts'],
    ['EXPO_PUBLIC_BACKEND_URL', 'http://backend.example'],
    ['EXPO_PUBLIC_BACKEND_URL', 'backend.example'],
    ['EXPO_PUBLIC_SUPPORT_EMAIL', 'help'],
    ['APP_VARIANT', 'staging'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => createResolver(ROOT, { ...RELEASE, [name]: value })).toThrow(name);
  });

  test('takes its billing from a file or a package', () => {
    expect(resolve(RELEASE, '@skykept/billing')).toBe(at(RELEASE.BILLING_MODULE));
    expect(resolve({ ...RELEASE, BILLING_MODULE: 'luxon' }, '@skykept/billing')).toBe('luxon');
  });

  test('refuses any import from dev/', () => {
    expect(() => resolve(RELEASE, at('dev/billing/index.ts'))).toThrow('A release cannot hold');
  });
});

describe('the development variant', () => {
  test('keeps the real calendar on a phone, with the local billing', () => {
    expect(resolve(DEVELOPMENT, 'expo-calendar', { dev: true })).toBe('expo-calendar');
    expect(resolve(DEVELOPMENT, '@skykept/billing', { dev: true })).toBe(at('dev/billing'));
  });

  test.each(['ios', 'android'])('cannot be bundled for release on %s', (platform) => {
    expect(() => resolve(DEVELOPMENT, '@skykept/billing', { platform })).toThrow('APP_VARIANT');
  });

  test('gives stand-ins to the app in a browser, and not to libraries', () => {
    const from = 'node_modules/expo-router/build/index.js';
    expect(resolve(DEVELOPMENT, 'expo-linking', { platform: 'web' })).toBe(
      at('dev/browser/linking'),
    );
    expect(resolve(DEVELOPMENT, 'expo-linking', { platform: 'web', from })).toBe('expo-linking');
  });
});
