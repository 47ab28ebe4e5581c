import { ADDRESS_MAX_LENGTH } from '@nabura/domain/contributions';
import { createTextSchema } from '@nabura/domain/primitives';

import { parsePosition } from '../addresses/coordinates';
import { readHeader, readRows } from '../addresses/csvFile';
import { formatAddress } from '../addresses/formats';
import type { Dependencies } from '../dependencies';
import type { Address } from '../repositories/addresses';

const BATCH_SIZE = 5000;

const labelSchema = createTextSchema(1, ADDRESS_MAX_LENGTH);

export interface ImportCounts {
  rowCount: number;
  addedCount: number;
  /** Rows without a street or a position. */
  skippedCount: number;
}

interface ImportOptions {
  /** Puts the house number first although the format does not imply it. */
  isNumberFirst?: boolean;
  onProgress?: (counts: ImportCounts) => void;
}

/** Yields the rows in batches, with null for a row that has no street or no position. */
async function* readBatches(
  filePath: string,
  isNumberFirst: boolean,
): AsyncGenerator<(Address | null)[]> {
  const header = await readHeader(filePath);
  const batch: (Address | null)[] = [];

  for await (const { fields, lineNumber } of readRows(filePath, header)) {
    const position = parsePosition(fields, lineNumber);
    const parts = header.format.readParts(fields);
    const label = formatAddress(parts, isNumberFirst || header.format.isNumberFirst);
    if (label && !labelSchema.safeParse(label).success) {
      throw new Error(
        `Line ${lineNumber}: the address has a NUL character or more than ${ADDRESS_MAX_LENGTH} characters.`,
      );
    }

    batch.push(position && parts.street ? { ...position, label } : null);
    if (batch.length === BATCH_SIZE) {
      yield batch.splice(0);
    }
  }
  yield batch;
}

/** Adds the addresses of a CSV file that are not stored yet. A failure changes nothing. */
export function importAddresses(
  { runTransaction }: Dependencies,
  filePath: string,
  { isNumberFirst = false, onProgress }: ImportOptions = {},
): Promise<ImportCounts> {
  return runTransaction(async transaction => {
    const counts = { rowCount: 0, addedCount: 0, skippedCount: 0 };

    for await (const batch of readBatches(filePath, isNumberFirst)) {
      const addresses = batch.filter(address => address !== null);
      counts.rowCount += batch.length;
      counts.skippedCount += batch.length - addresses.length;
      counts.addedCount += await transaction.addresses.insertAll(addresses);
      onProgress?.(counts);
    }

    if (counts.rowCount === counts.skippedCount) {
      throw new Error('The file has no row with a street and a position.');
    }
    return counts;
  });
}
