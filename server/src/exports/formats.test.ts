import { randomBytes } from 'node:crypto';
import { buffer, text } from 'node:stream/consumers';

import { EXPORT_FORMATS } from '@nabura/domain/exports';
import { parse } from 'csv-parse/sync';
import { Workbook } from 'exceljs';
import fc from 'fast-check';

import { generateCsv } from './csv';
import { generateExport } from './formats';
import { deduplicateHeaders } from './table';
import { generateXlsx } from './xlsx';

const FORMULA_START_PATTERN = /^[=+\-@]/;

const textArbitrary = fc
  .array(fc.constantFrom(...'=+-@"\',;<>&\n aé🌳'), { minLength: 1 })
  .map(characters => characters.join('').trim())
  .filter(value => value !== '');
const cellsArbitrary = fc.array(fc.oneof(textArbitrary, fc.integer()), {
  minLength: 1,
  maxLength: 60,
  size: 'max',
});

function buildTable(columnCount, readRows) {
  const columns = Array.from({ length: columnCount }, (_, index) => ({
    header: `Column ${index}`,
    getCell: row => row[index],
  }));
  return { subject: 'responses', columns, readRows, getPosition: () => null, listPhotos: () => [] };
}

test('CSV returns every cell, with an apostrophe before text that starts like a formula', async () => {
  const property = fc.asyncProperty(cellsArbitrary, async cells => {
    const csv = await text(generateCsv(buildTable(cells.length, () => [cells])));

    const [, record] = parse(csv, {
      bom: true,
      cast: (value, { quoting }) => (quoting ? value : Number(value)),
    });
    expect(record).toEqual(
      cells.map(cell =>
        typeof cell === 'string' && FORMULA_START_PATTERN.test(cell) ? `'${cell}` : cell,
      ),
    );
  });

  await fc.assert(property);
});

test('CSV marks text that a spreadsheet would turn into another number or a date', async () => {
  const cells = ['0612345678', '1-2', '12E3', '12', '12a'];

  const csv = await text(generateCsv(buildTable(cells.length, () => [cells])));

  expect(parse(csv, { bom: true })[1]).toEqual(["'0612345678", "'1-2", "'12E3", '12', '12a']);
});

test('xlsx returns every cell with its type, in its column', async () => {
  const property = fc.asyncProperty(cellsArbitrary, async cells => {
    const file = await buffer(generateXlsx(buildTable(cells.length + 1, () => [[null, ...cells]])));

    const row = (await new Workbook().xlsx.load(file)).worksheets[0].getRow(2);
    expect(cells.map((_, index) => row.getCell(index + 2).value)).toEqual(cells);
  });

  await fc.assert(property, { numRuns: 15 });
});

test('deduplicated headers differ in more than letter case', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('a', 'A', 'a (2)', 'A (3)', 'b')), headers => {
      const columns = deduplicateHeaders(headers.map(header => ({ header })));

      expect(new Set(columns.map(column => column.header.toLowerCase())).size).toBe(headers.length);
    }),
  );
});

test.each(EXPORT_FORMATS)('%s reads rows only as fast as its output is consumed', async format => {
  const rowByteCount = 10_000;
  let readRowCount = 0;
  let outputByteCount = 0;

  function* readEndlessRows() {
    for (;;) {
      readRowCount += 1;
      yield [randomBytes(rowByteCount).toString('base64')];
    }
  }

  for await (const chunk of generateExport(buildTable(1, readEndlessRows), format)) {
    outputByteCount += chunk.length;
    if (outputByteCount > 100 * rowByteCount) {
      break;
    }
  }

  expect(readRowCount).toBeLessThan(500);
});
