const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Expo's defaults for a dev entry's folder, which also needs to see the rest of the project. */
module.exports = entryFolder => ({
  ...getDefaultConfig(entryFolder),
  watchFolders: [join(__dirname, '..')],
});
