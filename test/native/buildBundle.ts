import fs from 'node:fs';
import path from 'node:path';

import { PACKAGES_ROOT, REPOSITORY_ROOT, runCommand, runReactNativeCli } from './mobileProject';

const HERMESC_DIRECTORY = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' }[
  process.platform
];
const HERMESC = path.join(PACKAGES_ROOT, 'hermes-compiler/hermesc', HERMESC_DIRECTORY, 'hermesc');

export const VARIABLES = {
  NABURA_API_URL: 'https://api.bundle-test.example',
  NABURA_LINK_HOST: 'links.bundle-test.example',
  NABURA_MAPBOX_TOKEN: 'pk.bundle-test',
  NABURA_ANDROID_KEY_PASSWORD: 'bundle-test-password',
};

/** Runs the two commands that Gradle and Xcode run for a release. */
export async function buildBundle(platform, outputDirectory) {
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
