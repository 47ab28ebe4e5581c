export const results = {
  export: {
    action: 'Exporteren',
    titles: {
      responses: 'Antwoorden exporteren',
      contributions: 'Bijdragen exporteren',
    },
    formats: {
      xlsx: {
        label: 'Spreadsheet (xlsx)',
        description: 'Voor Excel, Numbers of LibreOffice',
      },
      csv: {
        label: 'Platte tabel (CSV)',
        description: 'Voor statistiekprogramma’s en databases',
      },
      geojson: {
        label: 'Kaartlaag (GeoJSON)',
        description: 'Voor QGIS of ArcGIS',
      },
      zip: {
        label: 'Met foto’s (zip)',
        description: 'De tabel, de kaartlaag en alle foto’s',
      },
    },
  },
};
