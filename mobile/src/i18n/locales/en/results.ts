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
  title: 'Results',
  answers: 'Answers',
  responses: 'Responses',
  responseCount_one: '{{count}}\u00A0response',
  responseCount_other: '{{count}}\u00A0responses',
  answerCount_one: '{{count}}\u00A0answer',
  answerCount_other: '{{count}}\u00A0answers',
  mean: 'average {{value}}',
  newestOnMap: 'the map shows the newest {{value}}',
  sites: 'Locations and photos',
  figures: {
    responses_one: 'response',
    responses_other: 'responses',
    ofMembers: 'of members',
    daysLeft_one: 'day left',
    daysLeft_other: 'days left',
    closesToday: 'closes today',
  },
  publication: {
    label: 'Share totals with members',
    description: 'Choices and scales only. Texts, photos and locations stay private.',
  },
  empty: {
    title: 'No responses yet',
    message: 'The results appear here as soon as someone answers.',
  },
  photoBy: 'Photo by {{respondent}}',
};
