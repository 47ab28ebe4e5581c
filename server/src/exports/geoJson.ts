import { toCoordinates } from '@nabura/domain/geometry';

import type { Table } from './table';

function createFeature<Row>({ columns, getPosition }: Table<Row>, row: Row) {
  const position = getPosition(row);

  return {
    type: 'Feature',
    geometry: position && { type: 'Point', coordinates: toCoordinates(position) },
    properties: Object.fromEntries(columns.map(column => [column.header, column.getCell(row)])),
  };
}

export async function* generateGeoJson<Row>(table: Table<Row>): AsyncGenerator<string> {
  let separator = '';

  yield '{"type":"FeatureCollection","features":[';
  for await (const row of table.readRows()) {
    yield `${separator}\n${JSON.stringify(createFeature(table, row))}`;
    separator = ',';
  }
  yield '\n]}\n';
}
