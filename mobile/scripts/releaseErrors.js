const fs = require('node:fs');
const path = require('node:path');

const {
  BUNDLED_VARIABLES,
  FIREBASE_FILES,
  XCCONFIG_FILE,
  formatXcconfig,
  readOptionalFile,
} = require('./buildSettings');

const SIGNING_VARIABLES = {
  android: [
    'NABURA_ANDROID_KEYSTORE_FILE',
    'NABURA_ANDROID_KEYSTORE_PASSWORD',
    'NABURA_ANDROID_KEY_ALIAS',
    'NABURA_ANDROID_KEY_PASSWORD',
  ],
  ios: ['NABURA_APPLE_TEAM_ID'],
};

const VARIABLE_RULES = {
  NABURA_API_URL: {
    isValid: value => /^https:\/\/[^\s?#]+$/.test(value),
    requirement: 'must be an https:// URL without a query',
  },
  NABURA_LINK_HOST: {
    isValid: value => /^[a-z\d-]+(\.[a-z\d-]+)+$/.test(value),
    requirement: 'must be a lowercase host name without a scheme, port or path',
  },
  NABURA_MAPBOX_TOKEN: {
    isValid: value => value.startsWith('pk.'),
    requirement: 'must be a public token, which starts with "pk."',
  },
  NABURA_ANDROID_KEYSTORE_FILE: {
    isValid: (value, settings) => fs.existsSync(path.resolve(settings.directory, value)),
    requirement: 'must be the path of an existing file',
  },
  NABURA_ANDROID_KEY_ALIAS: {
    isValid: value => value.toLowerCase() !== 'androiddebugkey',
    requirement: 'must not be the debug key',
  },
  NABURA_APPLE_TEAM_ID: {
    isValid: value => /^[A-Z\d]{10}$/.test(value),
    requirement: 'must be ten capital letters or digits',
  },
};

function findVariableError(name, settings) {
  const value = settings.variables[name];
  if (!value) {
    return `${name} is not set in mobile/.env or the environment`;
  }

  const rule = VARIABLE_RULES[name];
  return rule && !rule.isValid(value, settings) ? `${name} ${rule.requirement}` : null;
}

function isXcconfigCurrent(settings) {
  return (
    readOptionalFile(path.join(settings.directory, XCCONFIG_FILE)) === formatXcconfig(settings)
  );
}

/** Returns one message for each setting that a release for `platform` lacks. */
function listReleaseErrors(platform, settings) {
  const errors = [...BUNDLED_VARIABLES, ...SIGNING_VARIABLES[platform]]
    .map(name => findVariableError(name, settings))
    .filter(error => error !== null);

  if (!settings.hasFirebaseFile[platform]) {
    errors.push(`mobile/${FIREBASE_FILES[platform]} does not exist`);
  }
  if (platform === 'ios' && !isXcconfigCurrent(settings)) {
    errors.push(`mobile/${XCCONFIG_FILE} is out of date; run "bundle exec pod install"`);
  }

  return errors;
}

module.exports = { listReleaseErrors };
