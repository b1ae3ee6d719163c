// With the app's own Metro and Babel settings, the two entries share Metro's cache of the libraries.
module.exports = { ...require('@prumo/frontend/metro.config.cjs'), projectRoot: __dirname };
