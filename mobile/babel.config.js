const { BUNDLED_VARIABLES, ENV_FILE } = require('./scripts/buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module:react-native-dotenv',
      { path: `${__dirname}/${ENV_FILE}`, allowlist: BUNDLED_VARIABLES, quiet: true },
    ],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
