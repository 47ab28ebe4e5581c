import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const MOBILE_ROOT = path.join(REPOSITORY_ROOT, 'mobile');
export const PACKAGES_ROOT = path.join(REPOSITORY_ROOT, 'node_modules');

export function readMobileFile(relativePath) {
  return fs.readFileSync(path.join(MOBILE_ROOT, relativePath), 'utf8');
}

/** Resolves with the standard output of `command`, which runs in mobile/. */
export async function runCommand(command, commandArguments, variables = {}) {
  const { stdout } = await promisify(execFile)(command, commandArguments, {
    cwd: MOBILE_ROOT,
    env: { ...process.env, NODE_ENV: 'production', ...variables },
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runReactNativeCli(cliArguments, variables) {
  const cliPath = path.join(PACKAGES_ROOT, 'react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...cliArguments], variables);
}

/** Call this at the top level of a test file. The directory is deleted after its tests. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'nabura-native-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

export function listMissingFiles(directory, relativePaths) {
  return relativePaths.filter(
    relativePath => !fs.existsSync(path.resolve(MOBILE_ROOT, directory, relativePath)),
  );
}

/** Returns the first capture group of each match of `pattern`. */
export function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
