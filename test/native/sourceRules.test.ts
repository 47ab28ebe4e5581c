import fs from 'node:fs';
import path from 'node:path';

import { listMatches, MOBILE_ROOT, readMobileFile } from './mobileProject';

const adapterPaths = fs
  .readdirSync(path.join(MOBILE_ROOT, 'src/native'), { recursive: true })
  .filter(filePath => /(?<!\.test)\.tsx?$/.test(filePath))
  .map(filePath => `src/native/${filePath}`);

test.each([
  ['"always" location', /['"]always['"]/],
  ['the location provider of Mapbox', /UserLocation|LocationPuck/],
  ['gallery access', /includeExtra|saveToPhotos|launchCamera/],
  ['the microphone', /Microphone|useVideoOutput/],
  ['a foreground service', /asForegroundService/],
  ['biometrics', /accessControl|Biometry/],
])('no adapter uses %s', (_name, pattern) => {
  expect(adapterPaths.filter(filePath => pattern.test(readMobileFile(filePath)))).toEqual([]);
});

test.each([
  ['android/app/src/main/java/app/nabura/MainActivity.kt', /getMainComponentName.*"(\w+)"/g],
  ['ios/Nabura/SceneDelegate.swift', /withModuleName: "(\w+)"/g],
])('%s starts the component that index.js registers', (filePath, pattern) => {
  const { name } = JSON.parse(readMobileFile('app.json'));

  expect(listMatches(readMobileFile(filePath), pattern)).toEqual([name]);
});
