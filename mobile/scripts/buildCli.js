// Gradle, the Podfile and Xcode read and check the build settings through these commands.
const fs = require('node:fs');
const path = require('node:path');

const { XCCONFIG_FILE, formatXcconfig, readBuildSettings } = require('./buildSettings');
const { listReleaseErrors } = require('./releaseErrors');

const [command, platform] = process.argv.slice(2);
const settings = readBuildSettings();

if (command === 'print-settings') {
  console.log(JSON.stringify(settings));
} else if (command === 'write-xcconfig') {
  fs.writeFileSync(path.join(settings.directory, XCCONFIG_FILE), formatXcconfig(settings));
} else if (command === 'check-release' && ['android', 'ios'].includes(platform)) {
  for (const message of listReleaseErrors(platform, settings)) {
    // Xcode lists a line with this prefix as a build error.
    console.error(`error: ${message}`);
    process.exitCode = 1;
  }
} else {
  console.error('Usage: buildCli.js print-settings | write-xcconfig | check-release android|ios');
  process.exitCode = 2;
}
