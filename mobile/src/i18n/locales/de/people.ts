export const people = {
  discoverability: {
    label: 'Nachbarn dürfen mich finden',
    description: 'Leute nahe deinen Projekten sehen Name und Bild, nie deinen Standort.',
  },
};
