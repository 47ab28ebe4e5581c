import fs from 'node:fs';
import path from 'node:path';

import { languageSchema } from '@nabura/domain/users';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import {
  listMatches,
  listMissingFiles,
  MOBILE_ROOT,
  PACKAGES_ROOT,
  readMobileFile,
} from './mobileProject';

const MAIN_DIRECTORY = 'android/app/src/main';
const LOCATION_PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];

const readMainFile = relativePath => readMobileFile(`${MAIN_DIRECTORY}/${relativePath}`);
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => name === 'uses-permission',
});

const { manifest } = parser.parse(readMainFile('AndroidManifest.xml'));
const resourcePaths = fs
  .readdirSync(path.join(MOBILE_ROOT, MAIN_DIRECTORY, 'res'), { recursive: true })
  .filter(filePath => filePath.endsWith('.xml'))
  .map(filePath => `res/${filePath}`);
const xmlPaths = ['AndroidManifest.xml', ...resourcePaths];

/** `mergeRule` is the value of `tools:node`, which a requested permission does not have. */
function listPermissions(parsedManifest, mergeRule) {
  return (parsedManifest['uses-permission'] ?? [])
    .filter(permission => permission.node === mergeRule)
    .map(permission => permission.name.split('.').at(-1));
}

/** Returns references such as `color/accent` for the resources that a file defines. */
function listResources(resourcePath) {
  const [type] = path.basename(path.dirname(resourcePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(resourcePath).name}`];
  }

  const elements = [...readMainFile(resourcePath).matchAll(/<(\w+) name="(\w+)"/g)];
  return elements.map(([, elementType, name]) => `${elementType}/${name}`);
}

test('requests only the permissions that the features need', () => {
  expect(listPermissions(manifest)).toEqual([
    'INTERNET',
    ...LOCATION_PERMISSIONS,
    'CAMERA',
    'POST_NOTIFICATIONS',
  ]);
});

test.each([
  'ACCESS_BACKGROUND_LOCATION',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'AD_ID',
])('removes %s from the merged manifest', permission => {
  expect(listPermissions(manifest, 'remove')).toContain(permission);
});

test('the source manifests of the libraries add only network state permissions', () => {
  const declaredPermissions = [
    ...listPermissions(manifest),
    ...listPermissions(manifest, 'remove'),
  ];

  const addedPermissions = Object.keys(JSON.parse(readMobileFile('package.json')).dependencies)
    .map(name => path.join(PACKAGES_ROOT, name, 'android/src/main/AndroidManifest.xml'))
    .filter(filePath => fs.existsSync(filePath))
    .flatMap(filePath => listPermissions(parser.parse(fs.readFileSync(filePath, 'utf8')).manifest))
    .filter(permission => !declaredPermissions.includes(permission));

  expect(new Set(addedPermissions)).toEqual(new Set(['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE']));
});

test('verifies the invite and project links of the link host', () => {
  const filter = manifest.application.activity['intent-filter'].find(
    ({ autoVerify }) => autoVerify,
  );

  expect(filter.data).toEqual([
    { scheme: 'https' },
    { host: '${linkHost}' },
    { pathPrefix: '/invite/' },
    { pathPrefix: '/project/' },
  ]);
});

test('opens the nabura scheme', () => {
  const filters = manifest.application.activity['intent-filter'];

  expect(filters.map(filter => filter.data)).toContainEqual({ scheme: 'nabura' });
});

test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', section => {
  const rules = parser.parse(
    readMainFile(`${manifest.application.dataExtractionRules.replace('@', 'res/')}.xml`),
  );

  const excludedDomains = rules['data-extraction-rules'][section].exclude.map(rule => rule.domain);

  expect(excludedDomains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
});

test('offers each language of the app in the system settings', () => {
  const locales = listMatches(readMainFile('res/xml/locale_config.xml'), /name="(\w+)"/g);

  expect(new Set(locales)).toEqual(new Set(languageSchema.options));
});

test.each(xmlPaths)('%s is well-formed', xmlPath => {
  expect(XMLValidator.validate(readMainFile(xmlPath))).toBe(true);
});

test('defines every resource that is referenced', () => {
  const references = xmlPaths.flatMap(xmlPath =>
    listMatches(readMainFile(xmlPath), /[">]@(\w+\/\w+)/g),
  );
  const [notificationIcon] = listMatches(
    readMobileFile('src/native/notifee.ts'),
    /smallIcon: '(\w+)'/g,
  );
  // AppCompat defines the resources with the prefix abc_.
  const expectedResources = [...references, `drawable/${notificationIcon}`].filter(
    reference => !reference.includes('/abc_'),
  );

  expect(resourcePaths.flatMap(listResources)).toEqual(expect.arrayContaining(expectedResources));
});

test('has a source file for the application and activity classes', () => {
  const classNames = [manifest.application.name, manifest.application.activity.name];

  const fileNames = classNames.map(className => `${className.slice(1)}.kt`);

  expect(listMissingFiles(`${MAIN_DIRECTORY}/java/app/nabura`, fileNames)).toEqual([]);
});

test.each(['settings.gradle', 'build.gradle', 'app/build.gradle'])(
  'every path in %s exists',
  fileName => {
    const paths = listMatches(
      readMobileFile(`android/${fileName}`),
      /"(?:\$rootDir\/)?(\.\.\/[^"%]+)/g,
    );

    expect(paths).not.toEqual([]);
    expect(listMissingFiles('android', paths)).toEqual([]);
  },
);
