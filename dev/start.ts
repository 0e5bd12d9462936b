import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { LOOPBACK, freePort } from './launch/ports';
import { createProcessGroup } from './launch/process-group';
import { untilAnswers, untilBundled } from './launch/readiness';

const EXPO = require.resolve('expo/bin/cli');
/** How the Android emulator reaches its host's loopback. */
const EMULATOR_HOST = '10.0.2.2';

// Expo gives the app the backend address in this file, so it must count here too.
if (existsSync('.env')) process.loadEnvFile();

const group = createProcessGroup();

function startBackend(port: number): void {
  group.startNode('The backend', ['--import', 'tsx', 'dev/backend/main.ts'], {
    env: { ...process.env, PORT: String(port), HOST: LOOPBACK },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startApp(platform: string, port: number, backendUrl: string): void {
  const env = {
    ...process.env,
    APP_VARIANT: 'development',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_BACKEND_URL: backendUrl,
  };
  if (platform === 'web') {
    group.startNode('The bundler', [EXPO, 'start', '--localhost', '--port', String(port)], {
      // A browser needs no Apple team, but the iOS widget's plugin warns without one.
      env: { ...env, EXPO_OFFLINE: '1', APPLE_TEAM_ID: 'none' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  } else {
    const options = { env, stdio: 'inherit' } as const;
    // A native project left by a release build would install this build over the real app.
    execFileSync(process.execPath, [EXPO, 'prebuild', '--no-install', '-p', platform], options);
    group.startNode('The build', [EXPO, `run:${platform}`, '--port', String(port)], options);
  }
}

async function start(platform = 'web'): Promise<void> {
  if (!['web', 'ios', 'android'].includes(platform)) {
    throw new Error(`The platform must be web, ios or android, not "${platform}".`);
  }
  const appPort = await freePort('APP_PORT', 8081);
  const givenBackend = process.env.EXPO_PUBLIC_BACKEND_URL?.trim();
  if (givenBackend && !/^https?:\/\/./i.test(givenBackend)) {
    throw new Error('EXPO_PUBLIC_BACKEND_URL must be a full http:// or https:// address.');
  }
  const port = givenBackend ? null : await freePort('PORT', 3000);
  if (port === appPort) throw new Error('PORT and APP_PORT must differ.');
  const backendUrl =
    givenBackend || `http://${platform === 'android' ? EMULATOR_HOST : LOOPBACK}:${port}`;

  if (port) startBackend(port);
  startApp(platform, appPort, backendUrl);
  if (platform !== 'web') return;

  console.log('Starting Skykept. The first start takes a minute or two.');
  const appUrl = `http://${LOOPBACK}:${appPort}`;
  await untilBundled(appUrl, group.stopping);
  if (port) await untilAnswers(`${backendUrl}/health`, group.stopping);
  console.log(`\nSkykept is ready. Open ${appUrl}`);
  console.log(
    `Its backend is ${backendUrl}${port ? ', with sample weather' : ''}. Ctrl+C stops it.`,
  );
}

void start(process.argv[2])
  .catch((error: Error) => {
    if (group.stopping.aborted) return;
    console.error(`Skykept cannot start. ${error.message}`);
    process.exitCode = 1;
    group.stop();
  })
  .then(group.ended);
