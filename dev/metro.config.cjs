module.exports = require('@prumo/frontend/metro.config.cjs');
