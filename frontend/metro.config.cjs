const { cwd, env } = require('node:process');
const { getDefaultConfig } = require('expo/metro-config');

// The working directory, so that the dev entry's project can share this file.
const config = getDefaultConfig(cwd());

// In a browser, SQLite and the QR reader are WebAssembly.
config.resolver.assetExts.push('wasm');

// Gradle and Xcode both come through here, so no release is built that could not reach its server.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, bundle, ...rest) => {
  if (!bundle.dev && bundle.platform !== 'web' && !env.PUBLIC_URL?.startsWith('https://')) {
    throw new Error('A phone release needs PUBLIC_URL, the https address of its server.');
  }
  return getTransformOptions(entries, bundle, ...rest);
};

module.exports = config;
