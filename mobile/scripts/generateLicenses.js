// Writes the list that the Licences screen shows.
const fs = require('node:fs');
const path = require('node:path');

const prettier = require('prettier');

const { collectLicenses } = require('./collectLicenses');

const OUTPUT_FILE = path.join(__dirname, '../src/assets/licenses.json');

async function main() {
  const options = { ...(await prettier.resolveConfig(OUTPUT_FILE)), parser: 'json' };
  fs.writeFileSync(OUTPUT_FILE, await prettier.format(JSON.stringify(collectLicenses()), options));
}

void main();
