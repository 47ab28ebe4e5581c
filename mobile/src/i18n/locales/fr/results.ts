export const results = {
  export: {
    action: 'Exporter',
    titles: {
      responses: 'Exporter les réponses',
      contributions: 'Exporter les contributions',
    },
    formats: {
      xlsx: {
        label: 'Tableur (xlsx)',
        description: 'Pour Excel, Numbers ou LibreOffice',
      },
      csv: {
        label: 'Tableau simple (CSV)',
        description: 'Pour les outils statistiques et les bases de données',
      },
      geojson: {
        label: 'Couche cartographique (GeoJSON)',
        description: 'Pour QGIS ou ArcGIS',
      },
      zip: {
        label: 'Avec les photos (zip)',
        description: 'Le tableau, la couche et toutes les photos',
      },
    },
  },
};
