const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const ENV_FILE = '.env';
const XCCONFIG_FILE = 'ios/Generated.xcconfig';
const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

/** The only variables that the JavaScript bundle may contain. */
const BUNDLED_VARIABLES = ['NABURA_API_URL', 'NABURA_LINK_HOST', 'NABURA_MAPBOX_TOKEN'];

/** Returns 1002003 for version 1.2.3. */
function calculateBuildNumber(version) {
  if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
    throw new Error(
      `version in mobile/package.json must be MAJOR.MINOR.PATCH with parts below 1000, received ${version}`,
    );
  }

  const [major, minor, patch] = version.split('.').map(Number);
  return major * 1_000_000 + minor * 1000 + patch;
}

function readOptionalFile(filePath) {
  return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : '';
}

/** Returns the non-empty NABURA_ variables. `environment` takes precedence over the .env file. */
function readVariables(directory, environment) {
  const fileVariables = parseEnv(readOptionalFile(path.join(directory, ENV_FILE)));
  const entries = [...Object.entries(fileVariables), ...Object.entries(environment)];

  return Object.fromEntries(entries.filter(([name, value]) => name.startsWith('NABURA_') && value));
}

/** Returns the settings that Metro, Gradle, CocoaPods and Xcode share. */
function readBuildSettings(directory = path.resolve(__dirname, '..'), environment = process.env) {
  const { version } = JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));

  return {
    directory,
    version,
    buildNumber: calculateBuildNumber(version),
    variables: readVariables(directory, environment),
    hasFirebaseFile: {
      android: fs.existsSync(path.join(directory, FIREBASE_FILES.android)),
      ios: fs.existsSync(path.join(directory, FIREBASE_FILES.ios)),
    },
  };
}

function formatXcconfig({ version, buildNumber, variables, hasFirebaseFile }) {
  return [
    '// Written by `pod install`. Do not edit.',
    `MARKETING_VERSION = ${version}`,
    `CURRENT_PROJECT_VERSION = ${buildNumber}`,
    `DEVELOPMENT_TEAM = ${variables.NABURA_APPLE_TEAM_ID ?? ''}`,
    // Xcode exports build settings to scripts, so a NABURA_ name here would override the .env file.
    `UNIVERSAL_LINK_HOST = ${variables.NABURA_LINK_HOST ?? ''}`,
    `FIREBASE_PODS_INSTALLED = ${hasFirebaseFile.ios ? 'YES' : 'NO'}`,
    '',
  ].join('\n');
}

module.exports = {
  BUNDLED_VARIABLES,
  ENV_FILE,
  FIREBASE_FILES,
  XCCONFIG_FILE,
  formatXcconfig,
  readBuildSettings,
  readOptionalFile,
};
