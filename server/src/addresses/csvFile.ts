import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { TextDecoderStream } from 'node:stream/web';

import { parse } from 'csv-parse';
import type { Info } from 'csv-parse';

import { ADDRESS_FORMATS } from './formats';
import type { AddressFields, AddressFormat } from './formats';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_ROW_LENGTH = 100_000;

export interface Header {
  format: AddressFormat;
  delimiter: string;
  columns: string[];
  lineNumber: number;
}

async function* readText(filePath: string): AsyncGenerator<string> {
  const decoder = new TextDecoderStream('utf-8', { fatal: true });
  try {
    yield* Readable.toWeb(createReadStream(filePath)).pipeThrough(decoder);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? new Error('The file is not UTF-8 text. Unpack it, or save it again as "CSV UTF-8".')
      : error;
  }
}

function normalizeColumnName(name: string): string {
  return name.replaceAll('"', '').trim().toLowerCase().replace(/\s+/g, '_');
}

function parseHeader(line: string, lineNumber: number): Header | null {
  for (const delimiter of DELIMITERS) {
    const columns = line.split(delimiter).map(normalizeColumnName);
    const format = ADDRESS_FORMATS.find(({ requiredColumns }) =>
      requiredColumns.every(name => columns.includes(name)),
    );
    if (format) {
      return { format, delimiter, columns, lineNumber };
    }
  }
  return null;
}

/** Finds the header row, which may follow title rows, and with it the format and the delimiter. */
export async function readHeader(filePath: string): Promise<Header> {
  const [firstChunk = '']: string[] = await Readable.from(readText(filePath)).take(1).toArray();
  const header = firstChunk
    .split(/\r\n|\r|\n/, MAX_HEADER_LINE_NUMBER)
    .map((line, index) => parseHeader(line, index + 1))
    .find(Boolean);
  if (!header) {
    const layouts = ADDRESS_FORMATS.map(
      ({ name, requiredColumns }) => `${requiredColumns.join(', ')} (${name})`,
    );
    throw new Error(
      `Lines 1 to ${MAX_HEADER_LINE_NUMBER} have no header with the columns ${layouts.join(' or ')}.`,
    );
  }

  const { columns, lineNumber } = header;
  const repeatedColumn = columns.find((name, index) => name && columns.indexOf(name) < index);
  if (repeatedColumn) {
    throw new Error(`Line ${lineNumber}: the header has the column ${repeatedColumn} twice.`);
  }
  return header;
}

/** Streams the rows after `header`, without the empty ones. */
export async function* readRows(
  filePath: string,
  { delimiter, columns, lineNumber: headerLineNumber }: Header,
): AsyncGenerator<{ fields: AddressFields; lineNumber: number }> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: headerLineNumber + 1,
    max_record_size: MAX_ROW_LENGTH,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    ltrim: true,
    info: true,
  });
  // `pipeline` passes a read error on to `parser`, so the loop below throws it.
  pipeline(readText(filePath), parser, () => {});

  for await (const { record, info } of parser as AsyncIterable<{ record: string[]; info: Info }>) {
    if (record.length !== columns.length) {
      throw new Error(
        `Line ${info.lines}: the row has ${record.length} fields and the header has ` +
          `${columns.length}. A value that contains ${JSON.stringify(delimiter)} needs quotes.`,
      );
    }

    const fields = Object.fromEntries(columns.map((name, index) => [name, record[index]?.trim()]));
    yield { fields, lineNumber: info.lines };
  }
}
