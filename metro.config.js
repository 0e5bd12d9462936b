// Lets this file require TypeScript.
require('tsx/cjs');

const { getDefaultConfig } = require('expo/metro-config');

const { createResolver } = require('./config/resolver');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = createResolver(__dirname, process.env);

// An export writes the public settings into the code, but they are no part of the cache's keys.
if (process.env.NODE_ENV === 'production') {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  config.cacheVersion = JSON.stringify(settings.sort());
}

module.exports = config;
