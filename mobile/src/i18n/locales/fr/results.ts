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
  title: 'Résultats',
  answers: 'Réponses',
  responses: 'Réponses',
  responseCount_one: '{{count}}\u00A0réponse',
  responseCount_other: '{{count}}\u00A0réponses',
  answerCount_one: '{{count}}\u00A0réponse',
  answerCount_other: '{{count}}\u00A0réponses',
  mean: 'moyenne {{value}}',
  newestOnMap: 'la carte montre les {{value}} dernières',
  sites: 'Positions et photos',
  figures: {
    responses_one: 'réponse',
    responses_other: 'réponses',
    ofMembers: 'des membres',
    daysLeft_one: 'jour restant',
    daysLeft_other: 'jours restants',
    closesToday: 'clôture ce jour',
  },
  publication: {
    label: 'Partager les totaux',
    description: 'Les membres voient les choix et les échelles, pas les textes, photos ni lieux.',
  },
  empty: {
    title: 'Pas encore de réponse',
    message: 'Les résultats apparaîtront ici dès la première réponse.',
  },
  photoBy: 'Photo de {{respondent}}',
};
