// Written by hand because the streaming writer of exceljs ignores backpressure: it would hold a
// whole worksheet in memory for a slow download.

import escapeHtml from 'escape-html';

import { readRecords } from './table';
import type { Cell, Table } from './table';
import {
  HEADER_STYLE_INDEX,
  listWorkbookParts,
  SPREADSHEET_NAMESPACE,
  WORKSHEET_PATH,
} from './xlsxParts';
import { createZipStream } from './zip';
import type { Chunks } from './zip';

/** A worksheet has 1,048,576 rows, and the first holds the headers. */
export const XLSX_MAX_ROW_COUNT = 1_048_575;

const COLUMN_WIDTH = 26;

/** What XML cannot hold, and an underscore that a reader would take for the start of an escape. */
const ESCAPED_CHARACTER_PATTERN = /[^\t\n\x20-\uFFFD]|_(?=x[\da-f]{4}_)/gi;

function escapeText(text: string): string {
  return escapeHtml(text).replace(ESCAPED_CHARACTER_PATTERN, character => {
    const hexCode = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
    return `_x${hexCode}_`;
  });
}

/** Returns A for index 0, Z for 25 and AA for 26. */
function getColumnName(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnName(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

/** A string is an inline string, which no reader evaluates as a formula or a number. */
function renderCell(cell: Cell, columnIndex: number, rowNumber: number): string {
  const styleIndex = rowNumber === 1 ? HEADER_STYLE_INDEX : 0;
  const attributes = `r="${getColumnName(columnIndex)}${rowNumber}" s="${styleIndex}"`;

  if (typeof cell === 'string') {
    return `<c ${attributes} t="inlineStr"><is><t>${escapeText(cell)}</t></is></c>`;
  }
  return cell === null ? '' : `<c ${attributes}><v>${cell}</v></c>`;
}

async function* generateWorksheet<Row>(table: Table<Row>): AsyncGenerator<string> {
  yield `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols><col min="1" max="${table.columns.length}" width="${COLUMN_WIDTH}" customWidth="1"/></cols>
    <sheetData>`;

  let rowNumber = 0;
  for await (const record of readRecords(table)) {
    rowNumber += 1;
    const cells = record.map((cell, columnIndex) => renderCell(cell, columnIndex, rowNumber));
    yield `<row r="${rowNumber}">${cells.join('')}</row>`;
  }

  yield '</sheetData></worksheet>';
}

export function generateXlsx<Row>(table: Table<Row>): Chunks {
  const worksheet = { name: WORKSHEET_PATH, content: generateWorksheet(table) };
  return createZipStream([...listWorkbookParts(table.subject), worksheet]);
}
