const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Highest layer first. A directory may import its own layer and the layers after it. */
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store'],
  ['offline'],
  ['api'],
  ['native', 'location', 'styles', 'i18n'],
  ['platform'],
];
const SERVER_LAYERS = [['routes', 'middleware'], ['services'], ['repositories']];

const TOOLING_PATTERN = {
  regex: '^(@nabura/|(\\.\\./)+)(dev|test|bench)(/|$)',
  message: 'Product code must not import dev, test or bench.',
};
const MOBILE_PATTERNS = [
  TOOLING_PATTERN,
  { regex: '^(@nabura/|(\\.\\./)+)server(/|$)', message: 'mobile must not import server.' },
  { regex: '^(\\.\\.?/)+native/', message: 'Only mobile/index.js imports native/.' },
  { regex: '^date-fns(/locale)?$', message: 'Metro does not tree-shake; import one function.' },
  { group: ['react-dom', 'react-native-web', 'node:*'], message: 'Not available on the phone.' },
];
const NATIVE_LIBRARY_PATTERN = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    '@rnmapbox/*',
    '@sayem314/react-native-keep-awake',
    'react-native-bootsplash',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-share',
    'react-native-vision-camera*',
    'uuid',
  ],
  message: 'Import this library in mobile/src/native and reach it through Platform.',
};
const SERVER_PATTERNS = [
  TOOLING_PATTERN,
  { regex: '^(@nabura/|(\\.\\./)+)mobile(/|$)', message: 'server must not import mobile.' },
];
const DOMAIN_PATTERNS = [
  {
    regex: '^(node:|@nabura/|(\\.\\./){2})',
    message: 'domain must not import Node modules or another workspace.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder', 'URL', 'Buffer'];
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter', 'DisplayNames'].map(property => ({
    object: 'Intl',
    property,
  })),
];

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayerImports(root, layers, getBasePatterns) {
  return layers.slice(1).flatMap((directories, index) => {
    const higherDirectories = layers.slice(0, index + 1).flat();
    const layerPattern = {
      regex: `^(\\.\\./)+(${higherDirectories.join('|')})/(?!routeTypes$)`,
      message: `This layer must not import ${higherDirectories.join(', ')}.`,
    };

    return directories.map(directory =>
      restrictImports(`${root}/${directory}`, [...getBasePatterns(directory), layerPattern]),
    );
  });
}

module.exports = [
  { ignores: ['.data/', 'screenshots/', 'mobile/android/', 'mobile/ios/', 'mobile/vendor/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,mts,ts,tsx}'],
    languageOptions: { parser: typescriptEslint.parser, globals: globals.node },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['mobile/src/**/*.{ts,tsx}', 'domain/src/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['mobile/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXAttribute[name.name=/(^label|Label|aria-label|^title|^subtitle|^message|^description|^placeholder|^hint|accessibilityHint)$/] > Literal',
          message: 'Text for users must come from t().',
        },
      ],
    },
  },
  restrictImports('domain/src', DOMAIN_PATTERNS),
  restrictImports('server/src', SERVER_PATTERNS),
  ...restrictLayerImports('server/src', SERVER_LAYERS, () => SERVER_PATTERNS),
  restrictImports('mobile/src', [...MOBILE_PATTERNS, NATIVE_LIBRARY_PATTERN]),
  ...restrictLayerImports('mobile/src', MOBILE_LAYERS, directory =>
    directory === 'native' ? MOBILE_PATTERNS : [...MOBILE_PATTERNS, NATIVE_LIBRARY_PATTERN],
  ),
  {
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{js,ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
    },
  },
];
