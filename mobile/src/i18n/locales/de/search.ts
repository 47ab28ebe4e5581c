export const search = {
  title: 'Suchen',
  placeholder: 'Ideen, Orte, Straßen, Projekte',
  start: {
    title: 'Wonach suchst du?',
    message: 'Gib ein Wort, eine Straße oder einen Projektnamen ein.',
  },
  empty: {
    title: 'Nichts gefunden',
    message: 'Kein Beitrag enthält „{{text}}“. Versuche weniger oder andere Wörter.',
  },
};
