import path from 'node:path';

import { transformFileSync } from '@babel/core';

import { buildBundle, VARIABLES } from './buildBundle';
import { createTemporaryDirectory, MOBILE_ROOT } from './mobileProject';

const BUILD_TIMEOUT_MS = 600_000;
const MAX_BYTECODE_BYTE_COUNT = 7_500_000;

const outputDirectory = createTemporaryDirectory();
const bundles = {};

function listModules(platform, pattern) {
  return bundles[platform].modulePaths.filter(modulePath => pattern.test(modulePath));
}

beforeAll(async () => {
  [bundles.android, bundles.ios] = await Promise.all([
    buildBundle('android', outputDirectory),
    buildBundle('ios', outputDirectory),
  ]);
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
