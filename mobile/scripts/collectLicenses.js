const fs = require('node:fs');
const path = require('node:path');

const { packages: lockedPackages } = require('../../package-lock.json');

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const FONT_LICENSE_FILE = path.join(__dirname, '../src/assets/fonts/OFL.txt');

/** Libraries declare these as dependencies, but they run only in a build, a test or a browser. */
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@(expo|rollup|types)\//,
  /^(ava|find-up|node-html-parser|plist|vitest|xml-formatter)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^babel-plugin-/,
  /^(commander|fast-glob|firebase|hermes-compiler|metro-source-map|prettier|sharp|yargs)$/,
];

/** Returns the lockfile key of the package `name`, as Node resolves it from `directory`. */
function resolvePackage(directory, name) {
  const key = path.posix.join(directory, 'node_modules', name);
  const entry = lockedPackages[key];

  if (entry) {
    return entry.link ? entry.resolved : key;
  }
  if (directory === '.') {
    throw new Error(`package-lock.json has no package with name ${name}`);
  }
  return resolvePackage(path.posix.dirname(directory), name);
}

/** Returns the lockfile key of each direct and indirect dependency of the app, by package name. */
function findShippedPackages() {
  const keysByName = new Map();
  const visitedKeys = new Set(['mobile']);

  for (const dependentKey of visitedKeys) {
    const names = Object.keys(lockedPackages[dependentKey].dependencies ?? {}).filter(
      name => !UNSHIPPED_PACKAGE_PATTERNS.some(pattern => pattern.test(name)),
    );

    for (const name of names) {
      const key = resolvePackage(dependentKey, name);
      visitedKeys.add(key);

      if (!name.startsWith('@nabura/') && !keysByName.has(name)) {
        keysByName.set(name, key);
      }
    }
  }
  return keysByName;
}

/** Returns the first choice of an SPDX expression such as `(MIT OR CC0-1.0)`. */
function selectLicenseId(expression) {
  return expression.replace(/^\((\S+) OR .*\)$/, '$1');
}

function listLicenseFiles(packageKey) {
  const directory = path.join(REPOSITORY_ROOT, packageKey);

  return fs
    .readdirSync(directory)
    .filter(fileName => /^(licen[cs]e|notice)\b/i.test(fileName))
    .sort()
    .map(fileName => path.join(directory, fileName));
}

function readParagraphs(file) {
  return fs
    .readFileSync(file, 'utf8')
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

/** Most license paragraphs repeat, so each package refers to them by index. */
function collectLicenses() {
  const libraries = [...findShippedPackages()].map(([id, key]) => ({
    id,
    license: selectLicenseId(lockedPackages[key].license),
    text: listLicenseFiles(key).flatMap(readParagraphs),
  }));
  const font = { id: 'Comfortaa', license: 'OFL-1.1', text: readParagraphs(FONT_LICENSE_FILE) };
  const entries = [font, ...libraries.sort((first, second) => (first.id < second.id ? -1 : 1))];

  const paragraphs = [...new Set(entries.flatMap(entry => entry.text))];
  const packages = entries.map(({ id, license, text }) => ({
    id,
    license,
    paragraphIndexes: text.map(paragraph => paragraphs.indexOf(paragraph)),
  }));

  return { packages, paragraphs };
}

module.exports = { collectLicenses };
