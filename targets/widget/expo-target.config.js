require('tsx/cjs');

const { colors } = require('../../src/styles/colors');
const { WIDGET_NAME } = require('../../src/widgets/widget-names');

const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (app) => ({
  type: 'widget',
  name: WIDGET_NAME,
  displayName: app.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  colors: { cardTop: colors.cardTop, cardBottom: colors.cardBottom },
  entitlements: { [APP_GROUPS]: app.ios.entitlements[APP_GROUPS] },
});
