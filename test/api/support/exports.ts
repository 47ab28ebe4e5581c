import { parse } from 'csv-parse/sync';

export async function downloadExport({ organiser, path }, format) {
  const request = organiser.client.get(`${path}/export`, { format });
  return (await request.responseType('blob').expect(200)).body;
}

export async function readCsvRows(fixture) {
  return parse(await downloadExport(fixture, 'csv'), { bom: true, columns: true });
}

export async function readFeatures(fixture) {
  return JSON.parse(await downloadExport(fixture, 'geojson')).features;
}
