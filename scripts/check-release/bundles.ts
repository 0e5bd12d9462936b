import assert from 'node:assert/strict';

import { RELEASE_SETTINGS } from './release-copy';
import type { ReleaseCopy } from './release-copy';

export const EXPO = 'expo/bin/cli';

const PLATFORMS = ['ios', 'android'];
/** Hermes has no compiler for Linux on Arm. */
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const EXPORT = [
  'export',
  '--source-maps',
  ...BYTECODE,
  ...PLATFORMS.flatMap((name) => ['-p', name]),
];

export function checkRefusals(copy: ReleaseCopy): void {
  const unsafe = { BILLING_MODULE: '', EXPO_PUBLIC_BACKEND_URL: 'http://backend.release.example' };
  assert.throws(() => copy.run(EXPO, EXPORT, unsafe), /BILLING_MODULE must.*BACKEND_URL must/s);
}

export function checkBundles(copy: ReleaseCopy): void {
  copy.run(EXPO, EXPORT);
  for (const platform of PLATFORMS) {
    const folder = `dist/_expo/static/js/${platform}`;
    const { sources }: { sources: string[] } = JSON.parse(copy.read(folder, /\.map$/));
    assert.deepEqual(
      sources.filter((source) => /^\/?(dev|server)\//.test(source)),
      [],
    );
    for (const wanted of [
      '/src/startup/start-app.ts',
      `/src/widgets/device-widgets.${platform}.ts`,
      RELEASE_SETTINGS.BILLING_MODULE.slice(1),
    ]) {
      assert.ok(sources.includes(wanted), `The ${platform} bundle lacks ${wanted}.`);
    }
    const hasBackend = copy
      .read(folder, /\.(hbc|js)$/)
      .includes(RELEASE_SETTINGS.EXPO_PUBLIC_BACKEND_URL);
    assert.ok(hasBackend, `The ${platform} bundle lacks the backend’s address.`);
  }
}
