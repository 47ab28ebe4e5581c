const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');

// The URL of a hoisted asset is /assets/../node_modules/..., which HTTP clients normalize to a
// path that Metro does not serve.
const HOISTED_ASSET_URL = /^(?:\/assets\/\.\.)?\/(node_modules\/[^?]+\.(?:png|ttf))\??/;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(repositoryRoot, 'node_modules'), path.join(repositoryRoot, 'domain')],
  server: {
    rewriteRequestUrl: url => url.replace(HOISTED_ASSET_URL, '/assets?unstable_path=../$1&'),
  },
});
