const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { BUNDLED_VARIABLES, readBuildSettings } = require('./scripts/buildSettings');

const repositoryRoot = path.resolve(__dirname, '..');
const { variables } = readBuildSettings();

// The URL of a hoisted asset is /assets/../node_modules/..., which HTTP clients normalize to a
// path that Metro does not serve.
const HOISTED_ASSET_URL = /^(?:\/assets\/\.\.)?\/(node_modules\/[^?]+\.(?:png|ttf))\??/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a changed value must invalidate the transform cache.
  cacheVersion: JSON.stringify(BUNDLED_VARIABLES.map(name => variables[name])),
  watchFolders: [path.join(repositoryRoot, 'node_modules'), path.join(repositoryRoot, 'domain')],
  server: {
    rewriteRequestUrl: url => url.replace(HOISTED_ASSET_URL, '/assets?unstable_path=../$1&'),
  },
});
