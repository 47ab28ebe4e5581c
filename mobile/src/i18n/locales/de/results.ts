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
  title: 'Ergebnisse',
  answers: 'Antworten',
  responses: 'Antworten',
  responseCount_one: '{{count}}\u00A0Antwort',
  responseCount_other: '{{count}}\u00A0Antworten',
  answerCount_one: '{{count}}\u00A0Antwort',
  answerCount_other: '{{count}}\u00A0Antworten',
  mean: 'im Schnitt {{value}}',
  newestOnMap: 'die Karte zeigt die neuesten {{value}}',
  sites: 'Standorte und Fotos',
  figures: {
    responses_one: 'Antwort',
    responses_other: 'Antworten',
    ofMembers: 'Beteiligung',
    daysLeft_one: 'Tag übrig',
    daysLeft_other: 'Tage übrig',
    closesToday: 'endet heute',
  },
  publication: {
    label: 'Mit Mitgliedern teilen',
    description: 'Nur Auswahl und Skalen. Texte, Fotos und Orte bleiben privat.',
  },
  empty: {
    title: 'Noch keine Antworten',
    message: 'Die Ergebnisse erscheinen hier, sobald jemand antwortet.',
  },
  photoBy: 'Foto von {{respondent}}',
};
