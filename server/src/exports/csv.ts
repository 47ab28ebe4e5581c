import { stringify } from 'csv-stringify/sync';
import type { Options } from 'csv-stringify/sync';

import { readRecords } from './table';
import type { Table } from './table';

/** Without it, Excel decodes the file with a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const CSV_OPTIONS: Options = {
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
};

export async function* generateCsv<Row>(table: Table<Row>): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  for await (const record of readRecords(table)) {
    yield stringify([record], CSV_OPTIONS);
  }
}
