import fs from 'node:fs';
import path from 'node:path';

import {
  createTemporaryDirectory,
  MOBILE_ROOT,
  PACKAGES_ROOT,
  readMobileFile,
  runCommand,
  runReactNativeCli,
} from './mobileProject';

const { dependencies } = JSON.parse(readMobileFile('package.json'));
const nativeLibraries = Object.keys(dependencies).filter(name =>
  fs.existsSync(path.join(PACKAGES_ROOT, name, 'android')),
);

const outputDirectory = createTemporaryDirectory();
let config;

function listUnlinkedLibraries(platform) {
  return nativeLibraries.filter(name => !config.dependencies[name]?.platforms[platform]);
}

beforeAll(async () => {
  config = JSON.parse(await runReactNativeCli(['config']));
});

test('the command line finds the Android application', () => {
  expect(config.project.android).toMatchObject({
    packageName: 'app.nabura',
    applicationId: 'app.nabura',
    mainActivity: '.MainActivity',
  });
});

test('Android links every native library', () => {
  expect(listUnlinkedLibraries('android')).toEqual([]);
});

test('iOS omits only the barcode scanner, and Firebase while its file is absent', () => {
  const hasFirebaseFile = fs.existsSync(path.join(MOBILE_ROOT, 'ios/GoogleService-Info.plist'));
  const firebaseLibraries = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

  expect(listUnlinkedLibraries('ios')).toEqual([
    ...(hasFirebaseFile ? [] : firebaseLibraries),
    'react-native-vision-camera-barcode-scanner',
  ]);
});

test('the lockfile has no second copy of React or of a native library', () => {
  const { packages } = JSON.parse(readMobileFile('../package-lock.json'));
  const names = ['react', 'react-native', ...nativeLibraries];

  const nestedCopies = Object.keys(packages).filter(location =>
    names.some(name => location.endsWith(`/node_modules/${name}`)),
  );

  expect(nestedCopies).toEqual([]);
});

test('codegen produces the bindings of both platforms', async () => {
  const script = path.join(PACKAGES_ROOT, 'react-native/scripts/generate-codegen-artifacts.js');

  await runCommand(process.execPath, [
    script,
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);

  const fileNames = fs
    .readdirSync(outputDirectory, { recursive: true })
    .map(filePath => path.basename(filePath));
  expect(fileNames).toEqual(
    expect.arrayContaining(['RCTAppDependencyProvider.mm', 'RNMBXMapViewManagerInterface.java']),
  );
}, 180_000);
