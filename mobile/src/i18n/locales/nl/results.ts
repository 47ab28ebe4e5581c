export const results = {
  export: {
    action: 'Exporteren',
    titles: {
      responses: 'Inzendingen exporteren',
      contributions: 'Bijdragen exporteren',
    },
    formats: {
      xlsx: {
        label: 'Spreadsheet (xlsx)',
        description: 'Voor Excel, Numbers of LibreOffice',
      },
      csv: {
        label: 'Eenvoudige tabel (CSV)',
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
  title: 'Resultaten',
  answers: 'Antwoorden',
  responses: 'Inzendingen',
  responseCount_one: '{{count}}\u00A0inzending',
  responseCount_other: '{{count}}\u00A0inzendingen',
  answerCount_one: '{{count}}\u00A0antwoord',
  answerCount_other: '{{count}}\u00A0antwoorden',
  mean: 'gemiddeld {{value}}',
  newestOnMap: 'de kaart toont de nieuwste {{value}}',
  sites: 'Locaties en foto’s',
  figures: {
    responses_one: 'inzending',
    responses_other: 'inzendingen',
    ofMembers: 'van de leden',
    daysLeft_one: 'dag te gaan',
    daysLeft_other: 'dagen te gaan',
    closesToday: 'sluit vandaag',
  },
  publication: {
    label: 'Totalen delen met leden',
    description: 'Alleen keuzes en schalen. Teksten, foto’s en locaties blijven privé.',
  },
  empty: {
    title: 'Nog geen inzendingen',
    message: 'De resultaten verschijnen hier zodra iemand antwoordt.',
  },
  photoBy: 'Foto van {{respondent}}',
};
