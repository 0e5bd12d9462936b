// Lets this file require TypeScript.
require('tsx/cjs');

const { getDefaultConfig } = require('expo/metro-config');

const { createResolver } = require('./config/resolver');

const config = getDefaultConfig(__dirname);

// SQLite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = createResolver(__dirname, process.env);

module.exports = config;
