const { getDefaultConfig } = require('expo/metro-config');

// The working directory, so that the dev entry's project can share this file.
const config = getDefaultConfig(require('node:process').cwd());

// In a browser, SQLite and the QR reader are WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
