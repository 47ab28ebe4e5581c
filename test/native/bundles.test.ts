import fs from 'node:fs';
import path from 'node:path';

import { transformFileSync } from '@babel/core';

import {
  createTemporaryDirectory,
  MOBILE_ROOT,
  PACKAGES_ROOT,
  REPOSITORY_ROOT,
  runCommand,
  runReactNativeCli,
} from './mobileProject';

const BUILD_TIMEOUT_MS = 600_000;
const MAX_BYTECODE_BYTE_COUNT = 7_500_000;

const HERMESC_DIRECTORY = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
  process.platform
];
const HERMESC = path.join(PACKAGES_ROOT, 'hermes-compiler/hermesc', HERMESC_DIRECTORY, 'hermesc');

const VARIABLES = {
  NABURA_API_URL: 'https://api.bundle-test.example',
  NABURA_LINK_HOST: 'links.bundle-test.example',
  NABURA_MAPBOX_TOKEN: 'pk.bundle-test',
  NABURA_ANDROID_KEY_PASSWORD: 'bundle-test-password',
};

const outputDirectory = createTemporaryDirectory();
const bundles = {};

/** Runs the two commands that Gradle and Xcode run for a release. */
async function buildBundle(platform) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  await runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--max-workers=1',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    VARIABLES,
  );
  await runCommand(HERMESC, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {
    code: fs.readFileSync(bundlePath, 'utf8'),
    bytecodeByteCount: fs.statSync(bytecodePath).size,
    modulePaths: sources
      .filter(source => path.isAbsolute(source))
      .map(source => path.relative(REPOSITORY_ROOT, source)),
  };
}

function listModules(platform, pattern) {
  return bundles[platform].modulePaths.filter(modulePath => pattern.test(modulePath));
}

beforeAll(async () => {
  [bundles.android, bundles.ios] = await Promise.all([buildBundle('android'), buildBundle('ios')]);
}, BUILD_TIMEOUT_MS);

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  test('compiles to less than 7.5 MB of Hermes bytecode', () => {
    expect(bundles[platform].bytecodeByteCount).toBeLessThan(MAX_BYTECODE_BYTE_COUNT);
  });

  test('has modules from mobile, domain and node_modules only', () => {
    const directories = bundles[platform].modulePaths.map(
      modulePath => modulePath.split(path.sep)[0],
    );

    expect(new Set(directories)).toEqual(new Set(['domain', 'mobile', 'node_modules']));
  });

  test('has no browser library', () => {
    expect(
      listModules(platform, /node_modules\/(react-native-web|react-dom|map(box|libre)-gl)\//),
    ).toEqual([]);
  });

  test('has no test file and no schematic map', () => {
    expect(listModules(platform, /\.test\.|schematicMap|@maplibre/)).toEqual([]);
  });

  test('contains the public settings and no signing password', () => {
    const bundledNames = Object.keys(VARIABLES).filter(name =>
      bundles[platform].code.includes(VARIABLES[name]),
    );

    expect(bundledNames).toEqual(['NABURA_API_URL', 'NABURA_LINK_HOST', 'NABURA_MAPBOX_TOKEN']);
  });
});

test('only the Android bundle imports the barcode scanner, which iOS does not link', () => {
  expect(listModules('android', /barcode-scanner/)).not.toEqual([]);
  expect(listModules('ios', /barcode-scanner/)).toEqual([]);
});

test('Babel transforms the map style parser, which only debug bundles contain', () => {
  const filePath = require.resolve('@maplibre/maplibre-gl-style-spec');

  expect(() => transformFileSync(filePath, { cwd: MOBILE_ROOT, code: false })).not.toThrow();
});
