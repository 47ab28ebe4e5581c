import fs from 'node:fs';
import path from 'node:path';

import { formatXcconfig, readBuildSettings } from '../../mobile/scripts/buildSettings';
import { listReleaseErrors } from '../../mobile/scripts/releaseErrors';
import { createTemporaryDirectory, readMobileFile, runCommand } from './mobileProject';

const RELEASE_FILES = {
  '.env': `NABURA_API_URL=https://nabura.example.org
NABURA_LINK_HOST=nabura.example.org
NABURA_MAPBOX_TOKEN=pk.token
NABURA_ANDROID_KEYSTORE_FILE=upload.keystore
NABURA_ANDROID_KEYSTORE_PASSWORD=password
NABURA_ANDROID_KEY_ALIAS=upload
NABURA_ANDROID_KEY_PASSWORD=password
NABURA_APPLE_TEAM_ID=A1B2C3D4E5
`,
  'upload.keystore': '',
  'android/app/google-services.json': '',
  'ios/GoogleService-Info.plist': '',
};

const temporaryDirectory = createTemporaryDirectory();

function createProject(files, version = '1.2.3') {
  const directory = fs.mkdtempSync(path.join(temporaryDirectory, 'mobile-'));
  const writeFile = (relativePath, text) => {
    fs.mkdirSync(path.dirname(path.join(directory, relativePath)), { recursive: true });
    fs.writeFileSync(path.join(directory, relativePath), text);
  };

  writeFile('package.json', JSON.stringify({ version }));
  Object.entries(files).forEach(([relativePath, text]) => writeFile(relativePath, text));
  writeFile('ios/Generated.xcconfig', formatXcconfig(readBuildSettings(directory, {})));

  return directory;
}

/** Each message starts with the name of the variable or file that it concerns. */
function listInvalidSettings(platform, files, environment = {}) {
  const settings = readBuildSettings(createProject(files), environment);
  return listReleaseErrors(platform, settings).map(message => message.split(' ')[0]);
}

test('derives the build number from the version', () => {
  expect(readBuildSettings(createProject({}, '1.20.3'), {}).buildNumber).toBe(1_020_003);
});

test.each(['1.2', '1.2.3-beta', '1.1000.0'])('refuses the version %s', version => {
  expect(() => createProject({}, version)).toThrow('MAJOR.MINOR.PATCH');
});

test.each(['android', 'ios'])('accepts complete release settings for %s', platform => {
  expect(listInvalidSettings(platform, RELEASE_FILES)).toEqual([]);
});

test('names everything that a copy of .env.example lacks for an Android release', () => {
  expect(listInvalidSettings('android', { '.env': readMobileFile('.env.example') })).toEqual([
    'NABURA_API_URL',
    'NABURA_LINK_HOST',
    'NABURA_MAPBOX_TOKEN',
    'NABURA_ANDROID_KEYSTORE_FILE',
    'NABURA_ANDROID_KEYSTORE_PASSWORD',
    'NABURA_ANDROID_KEY_ALIAS',
    'NABURA_ANDROID_KEY_PASSWORD',
    'mobile/android/app/google-services.json',
  ]);
});

test('reads no variable from a copy of .env.example', () => {
  const directory = createProject({ '.env': readMobileFile('.env.example') });

  expect(readBuildSettings(directory, {}).variables).toEqual({});
});

test('names everything that a fresh clone lacks for an iOS release', () => {
  expect(listInvalidSettings('ios', {})).toEqual([
    'NABURA_API_URL',
    'NABURA_LINK_HOST',
    'NABURA_MAPBOX_TOKEN',
    'NABURA_APPLE_TEAM_ID',
    'mobile/ios/GoogleService-Info.plist',
  ]);
});

test.each([
  ['NABURA_API_URL', 'http://nabura.example.org'],
  ['NABURA_LINK_HOST', 'https://nabura.example.org'],
  ['NABURA_MAPBOX_TOKEN', 'sk.secret'],
  ['NABURA_ANDROID_KEYSTORE_FILE', 'absent.keystore'],
  ['NABURA_ANDROID_KEY_ALIAS', 'AndroidDebugKey'],
])('refuses a release with %s=%s', (name, value) => {
  expect(listInvalidSettings('android', RELEASE_FILES, { [name]: value })).toEqual([name]);
});

test('refuses an iOS release whose settings changed after pod install', () => {
  const environment = { NABURA_LINK_HOST: 'other.example.org' };

  expect(listInvalidSettings('ios', RELEASE_FILES, environment)).toEqual([
    'mobile/ios/Generated.xcconfig',
  ]);
});

test('check-release fails the build with the message on standard error', async () => {
  const result = runCommand(process.execPath, ['scripts/buildCli.js', 'check-release', 'android'], {
    NABURA_API_URL: 'http://localhost:3000',
  });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('error: NABURA_API_URL must be an https:// URL'),
  });
});
