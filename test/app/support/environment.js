const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);
const tsx = require('tsx/cjs/api');

let backend;

/** React Native's globals and module rules would break the server, so it runs outside the sandbox. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outsideSandbox = {
      fetch,
      loadBackend: () => (backend ??= tsx.require('../../support/backend.ts', module.filename)),
    };
  }
};
