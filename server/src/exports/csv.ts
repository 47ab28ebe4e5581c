import { stringify } from 'csv-stringify/sync';
import type { Options } from 'csv-stringify/sync';

import { readRecords } from './table';
import type { Table } from './table';

/** Without it, Excel decodes the file with a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const NUMBER_OR_DATE_PATTERN = /^\d+([-/.,:e]\d+){0,2}$/i;
const PLAIN_INTEGER_PATTERN = /^(0|[1-9]\d{0,10})$/;

/** Marks text that a spreadsheet would alter, such as `0612345678` or `1-2`, but not `12`. */
function escapeNumericText(text: string): string {
  const wouldChange = NUMBER_OR_DATE_PATTERN.test(text) && !PLAIN_INTEGER_PATTERN.test(text);
  return wouldChange ? `'${text}` : text;
}

const CSV_OPTIONS: Options = {
  cast: { string: escapeNumericText },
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
