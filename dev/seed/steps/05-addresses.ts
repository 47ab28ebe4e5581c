import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { stringify } from 'csv-stringify/sync';

import { importAddresses } from '../../../server/src/services/addressImport';
import { listAddresses } from '../../neighbourhood/blocks';
import { getBackendDirectory } from '../../stack/backend';
import type { SeedContext } from '../seedContext';

export async function runSeedStep({ dependencies }: SeedContext): Promise<void> {
  const directory = getBackendDirectory(dependencies.config.databaseUrl);
  const filePath = path.join(directory, 'addresses.csv');
  const rows = listAddresses().map(({ lng, lat, houseNumber, streetName }) => ({
    lon: lng,
    lat,
    number: houseNumber,
    street: streetName,
  }));

  await mkdir(directory, { recursive: true });
  await writeFile(filePath, stringify(rows, { header: true }));
  await importAddresses(dependencies, filePath);
}
