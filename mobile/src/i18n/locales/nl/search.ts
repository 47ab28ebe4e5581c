export const search = {
  title: 'Zoeken',
  placeholder: 'Ideeën, plekken, straten…',
  start: {
    title: 'Waar ben je naar op zoek?',
    message: 'Typ een woord, een straat of de naam van een project.',
  },
  empty: {
    title: 'Niets gevonden',
    message: 'Geen enkele bijdrage noemt ‘{{text}}’. Probeer minder of andere woorden.',
  },
};
