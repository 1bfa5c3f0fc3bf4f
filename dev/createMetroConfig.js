const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.resolver.assetExts.push('pmtiles', 'pbf');
  config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
  config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]\.(venv|mypy_cache)$/].flat();
  // The app's code is outside the entry directory. Without this, Metro serves stale copies of it.
  config.watchFolders = [path.resolve(__dirname, '..')];
  return config;
};
