export const results = {
  export: {
    action: 'Export',
    titles: {
      responses: 'Export the responses',
      contributions: 'Export the contributions',
    },
    formats: {
      xlsx: {
        label: 'Spreadsheet (xlsx)',
        description: 'For Excel, Numbers or LibreOffice',
      },
      csv: {
        label: 'Plain table (CSV)',
        description: 'For statistics programs and databases',
      },
      geojson: {
        label: 'Map layer (GeoJSON)',
        description: 'For QGIS or ArcGIS',
      },
      zip: {
        label: 'With photos (zip)',
        description: 'The table, the map layer and every photo',
      },
    },
  },
};
