import manifest from '../../mobile/package.json';
import { collectLicenses } from '../../mobile/scripts/collectLicenses';
import licenses from '../../mobile/src/assets/licenses.json';

test('licenses.json equals the output of "npm run licenses --workspace mobile"', () => {
  expect(licenses).toEqual(collectLicenses());
});

test('lists every third-party dependency of the app', () => {
  const listedNames = licenses.packages.map(entry => entry.id);

  const unlistedNames = Object.keys(manifest.dependencies).filter(
    name => !listedNames.includes(name),
  );

  expect(unlistedNames).toEqual(['@nabura/domain']);
});

test('has a single SPDX id for every package', () => {
  expect(licenses.packages.filter(entry => !/^[\w.-]+$/.test(entry.license))).toEqual([]);
});
