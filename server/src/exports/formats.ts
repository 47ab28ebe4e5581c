import type { ExportFormat } from '@nabura/domain/exports';

import type { MediaStorage } from '../media/storage';
import { generateCsv } from './csv';
import { generateGeoJson } from './geoJson';
import type { Table } from './table';
import { generateXlsx } from './xlsx';
import { createZipStream } from './zip';
import type { Chunks, ZipEntry } from './zip';

/** The photos come last, so that they cover every row that arrives during the export. */
async function* generateZipEntries<Row>(
  table: Table<Row>,
  mediaStorage: MediaStorage,
): AsyncGenerator<ZipEntry> {
  yield { name: `${table.subject}.csv`, content: generateCsv(table) };
  yield { name: `${table.subject}.geojson`, content: generateGeoJson(table) };

  for await (const row of table.readRows()) {
    for (const { key, path } of table.listPhotos(row)) {
      // The file is gone when its owner's account was erased after the row was read.
      const content = await mediaStorage.readPhoto(key, 'full');
      if (content) {
        yield { name: path, content, isCompressed: true };
      }
    }
  }
}

export function generateExport<Row>(
  table: Table<Row>,
  format: ExportFormat,
  mediaStorage: MediaStorage,
): Chunks {
  switch (format) {
    case 'csv':
      return generateCsv(table);
    case 'xlsx':
      return generateXlsx(table);
    case 'geojson':
      return generateGeoJson(table);
    case 'zip':
      return createZipStream(generateZipEntries(table, mediaStorage));
  }
}
