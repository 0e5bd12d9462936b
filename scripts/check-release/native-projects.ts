import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { colors } from '@/styles/colors';
import { WIDGET_NAME } from '@/widgets/widget-names';

import type { ReleaseCopy } from './release-copy';

const AUTOLINKING = 'expo/bin/autolinking';

const CALENDAR_AND_NETWORK = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.INTERNET',
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
];

function assertHas(text: string, wanted: string, what: string): void {
  assert.ok(text.includes(wanted), `${what} is missing: no ${wanted}`);
}

export function checkIosProject(copy: ReleaseCopy): void {
  const project = copy.read('ios', /project\.pbxproj$/);
  assertHas(project, `${WIDGET_NAME}.appex in Embed`, 'The widget extension');
  // The widget works its App Group out from this identifier.
  assertHas(project, 'PRODUCT_BUNDLE_IDENTIFIER = app.skykept.widget;', 'The widget’s identifier');
  for (const target of ['Skykept', WIDGET_NAME]) {
    const entitlements = copy.read('ios', new RegExp(`${target}/\\w+\\.entitlements$`));
    assertHas(entitlements, '>group.app.skykept<', `The App Group of ${target}`);
  }

  const info = copy.read('ios', /^Skykept\/Info\.plist$/);
  assert.deepEqual(info.match(/NS\w+UsageDescription/g)?.sort(), [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
  ]);
  assertHas(info, '>skykept<', 'The link scheme');
  assertHas(info, '>UILaunchScreen<', 'The launch colour');
  assertHas(info, '>UIApplicationSceneManifest<', 'The scene life cycle');
}

function permissionsIn(manifest: string, blocked: boolean): string[] {
  return [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g)]
    .filter(([tag]) => tag.includes('tools:node="remove"') === blocked)
    .map(([, name = '']) => name);
}

interface Autolinked {
  dependencies: { path: string }[];
  duplicates: { name: string }[];
}

function autolinked(copy: ReleaseCopy): Autolinked {
  return JSON.parse(copy.run(AUTOLINKING, ['verify', '--platform', 'native', '--json']));
}

export function checkAndroidProject(copy: ReleaseCopy): void {
  const main = 'android/app/src/main';
  const manifest = copy.read(main, /^AndroidManifest\.xml$/);
  assertHas(manifest, `android:name=".widget.${WIDGET_NAME}"`, 'The widget');
  assertHas(
    copy.read(main, /widgetprovider_/),
    'updatePeriodMillis="1800000"',
    'The widget’s timer',
  );
  assertHas(manifest, 'android:scheme="skykept"', 'The link scheme');
  assertHas(
    copy.read(main, /values\/colors\.xml$/),
    `background">${colors.ground}<`,
    'The launch colour',
  );

  // Gradle adds what each library's own manifest asks for.
  const libraries = autolinked(copy)
    .dependencies.map((library) => path.join(library.path, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
  const asked = new Set([manifest, ...libraries].flatMap((text) => permissionsIn(text, false)));
  permissionsIn(manifest, true).forEach((name) => asked.delete(name));
  assert.deepEqual([...asked].sort(), CALENDAR_AND_NETWORK);
}

export function checkAutolinking(copy: ReleaseCopy): void {
  assert.deepEqual(
    autolinked(copy).duplicates.map(({ name }) => name),
    [],
  );
}
