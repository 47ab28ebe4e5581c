import type { Command } from 'commander';

import { importAddresses } from '../services/addressImport';
import type { ImportCounts } from '../services/addressImport';
import { runWithDependencies } from './runWithDependencies';

function printProgress({ rowCount }: ImportCounts): void {
  process.stderr.write(`${rowCount} rows read${process.stderr.isTTY ? '\r' : '\n'}`);
}

export function registerImportAddressesCommand(program: Command): void {
  program
    .command('import-addresses')
    .description('add addresses for reverse geocoding; a failed import changes nothing')
    .argument('<file>', 'a CSV file from OpenAddresses or the Base Adresse Nationale (BAN)')
    .option('--number-first', 'write "12 Rue Volta" for an OpenAddresses file, as for a BAN file')
    .action(async (filePath: string, { numberFirst }: { numberFirst?: boolean }) => {
      const options = { isNumberFirst: numberFirst, onProgress: printProgress };
      const { rowCount, addedCount, skippedCount } = await runWithDependencies(dependencies =>
        importAddresses(dependencies, filePath, options),
      );

      console.log(
        `Read ${rowCount} rows: ${addedCount} added, ` +
          `${rowCount - addedCount - skippedCount} already present, ` +
          `${skippedCount} skipped for lack of a street or a position.`,
      );
    });
}
