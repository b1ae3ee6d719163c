const { env } = require('node:process');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In a browser, SQLite and the QR reader are WebAssembly, and fonts are WOFF2.
config.resolver.assetExts.push('wasm', 'woff2');

// Gradle and Xcode both come through here, so no release is built that could not reach its server.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, bundle, ...rest) => {
  if (!bundle.dev && bundle.platform !== 'web' && !env.PUBLIC_URL?.startsWith('https://')) {
    throw new Error('A phone release needs PUBLIC_URL, the https address of its server.');
  }
  return getTransformOptions(entries, bundle, ...rest);
};

module.exports = config;
