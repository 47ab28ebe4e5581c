export const results = {
  export: {
    action: 'Exportieren',
    titles: {
      responses: 'Antworten exportieren',
      contributions: 'Beiträge exportieren',
    },
    formats: {
      xlsx: {
        label: 'Tabelle (xlsx)',
        description: 'Für Excel, Numbers oder LibreOffice',
      },
      csv: {
        label: 'Einfache Tabelle (CSV)',
        description: 'Für Statistikprogramme und Datenbanken',
      },
      geojson: {
        label: 'Kartenebene (GeoJSON)',
        description: 'Für QGIS oder ArcGIS',
      },
      zip: {
        label: 'Mit Fotos (zip)',
        description: 'Tabelle, Kartenebene und alle Fotos',
      },
    },
  },
};
