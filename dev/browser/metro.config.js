const config = require('../createMetroConfig')(__dirname);

config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
