import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');

export const BUILD_FOLDER = join(ROOT, '.cache/browser-tests/app');

/** Stands in the bundle for the backend's address, which differs for each test. */
export const BACKEND_PLACEHOLDER = 'BACKEND_OF_THIS_TEST';

/** Builds the web app once, with its stand-ins. */
export default function exportApp() {
  // The bundler caches under the temporary folder, and the placeholder must reach no other build.
  const cache = join(BUILD_FOLDER, '../bundler');
  mkdirSync(cache, { recursive: true });
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', BUILD_FOLDER],
    {
      cwd: ROOT,
      env: {
        ...process.env,
        APP_VARIANT: 'development',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_BACKEND_URL: BACKEND_PLACEHOLDER,
        TMPDIR: cache,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
