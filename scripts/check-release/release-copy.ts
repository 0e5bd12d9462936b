import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  realpathSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Environment } from '../../config/variant';

export const RELEASE_SETTINGS = {
  APP_VARIANT: '',
  BILLING_MODULE: './test/release/billing.ts',
  EXPO_PUBLIC_BACKEND_URL: 'https://backend.release.example',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@release.example',
  EXPO_PUBLIC_SUPPORT_URL: 'https://release.example/support',
  APPLE_TEAM_ID: 'ABCDE12345',
};

const LEFT_OUT = /^(\..*|dev|node_modules|ios|android|dist|data|test-results)$/;

/** The project in a temporary folder and without dev/, so that the work tree stays as it is. */
export interface ReleaseCopy {
  /** Runs a Node program there and gives its output. A failure throws, with all that it printed. */
  run(program: string, args: string[], settings?: Environment): string;
  /** The text of the one file under `folder` whose path matches. */
  read(folder: string, pattern: RegExp): string;
  remove(): void;
}

export function makeReleaseCopy(project: string): ReleaseCopy {
  const root = realpathSync(mkdtempSync(path.join(tmpdir(), 'skykept-release-')));
  for (const name of readdirSync(project).filter((entry) => !LEFT_OUT.test(entry))) {
    cpSync(path.join(project, name), path.join(root, name), { recursive: true });
  }
  symlinkSync(path.join(project, 'node_modules'), path.join(root, 'node_modules'), 'junction');
  const env = {
    ...process.env,
    ...RELEASE_SETTINGS,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };

  return {
    run: (program, args, settings) => {
      const { status, stdout, stderr } = spawnSync(
        process.execPath,
        [require.resolve(program), ...args],
        {
          cwd: root,
          env: { ...env, ...settings },
          encoding: 'utf8',
        },
      );
      if (status !== 0) throw new Error(`${program} ${args.join(' ')} failed:\n${stdout}${stderr}`);
      return stdout;
    },
    read: (folder, pattern) => {
      const files = readdirSync(path.join(root, folder), { recursive: true, encoding: 'utf8' });
      const [file, ...others] = files.filter((name) =>
        pattern.test(name.replaceAll(path.sep, '/')),
      );
      if (!file || others.length > 0) throw new Error(`Expected one ${pattern} in ${folder}.`);
      return readFileSync(path.join(root, folder, file), 'utf8');
    },
    remove: () => rmSync(root, { recursive: true }),
  };
}
