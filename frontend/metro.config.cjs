const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, SQLite and the QR reader are WebAssembly, and fonts are WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
