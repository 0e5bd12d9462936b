import path from 'node:path';

import { EXPO, checkBundles, checkRefusals } from './check-release/bundles';
import {
  checkAndroidProject,
  checkAutolinking,
  checkIosProject,
} from './check-release/native-projects';
import { makeReleaseCopy } from './check-release/release-copy';

const CHECKS = {
  'The iOS project has its widget, and asks for calendar access alone': checkIosProject,
  'The Android project has its widget, and asks for calendar and network alone':
    checkAndroidProject,
  'No native module is doubled': checkAutolinking,
  'A release without billing or an https backend stops': checkRefusals,
  'Both bundles build without dev/ and hold nothing of it': checkBundles,
};

const copy = makeReleaseCopy(path.join(__dirname, '..'));
try {
  copy.run(EXPO, ['prebuild', '--no-install']);
  for (const [promise, check] of Object.entries(CHECKS)) {
    check(copy);
    console.log(`✓ ${promise}`);
  }
} finally {
  copy.remove();
}
