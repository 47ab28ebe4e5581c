import type { ExportSubject } from '@nabura/domain/exports';
import type { Position } from '@nabura/domain/geometry';

export type Cell = string | number | null;

export interface Column<Row> {
  header: string;
  getCell: (row: Row) => Cell;
}

export interface ExportedPhoto {
  key: string;
  /** The path inside the zip, which is also what a photo cell holds. */
  path: string;
}

/** What every export format is written from. */
export interface Table<Row> {
  subject: ExportSubject;
  /** Their headers are unique. */
  columns: Column<Row>[];
  /** Starts a new pass over the rows on every call. */
  readRows: () => AsyncIterable<Row>;
  getPosition: (row: Row) => Position | null;
  listPhotos: (row: Row) => ExportedPhoto[];
}

export function joinItems(items: string[]): Cell {
  return items.join('; ') || null;
}

export function assignPhotoPaths(rowId: string, photoKeys: string[]): ExportedPhoto[] {
  return photoKeys.map((key, index) => ({ key, path: `photos/${rowId}_${index + 1}.jpg` }));
}

/** Numbers a repeated header. GIS programs compare field names without letter case. */
export function deduplicateHeaders<Row>(columns: Column<Row>[]): Column<Row>[] {
  const usedHeaders = new Set<string>();

  return columns.map(column => {
    let header = column.header;
    for (let suffix = 2; usedHeaders.has(header.toLowerCase()); suffix += 1) {
      header = `${column.header} (${suffix})`;
    }
    usedHeaders.add(header.toLowerCase());
    return { ...column, header };
  });
}

/** Yields the headers and then the cells of each row. */
export async function* readRecords<Row>({ columns, readRows }: Table<Row>): AsyncGenerator<Cell[]> {
  yield columns.map(column => column.header);
  for await (const row of readRows()) {
    yield columns.map(column => column.getCell(row));
  }
}
