const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of an entry point whose directory lies inside the project. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
