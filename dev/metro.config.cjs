const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// This directory is the project root. With the root configuration re-exported, Metro would serve the production entry.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = withNativeWind(config, {
  input: '../global.css',
  configPath: './tailwind.config.cjs',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
