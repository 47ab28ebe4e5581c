const { BUNDLED_VARIABLES, ENV_FILE } = require('./scripts/buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The preset transforms neither `export * as` (zod) nor static blocks (the map style parser).
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    [
      'module:react-native-dotenv',
      { path: `${__dirname}/${ENV_FILE}`, allowlist: BUNDLED_VARIABLES, quiet: true },
    ],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
