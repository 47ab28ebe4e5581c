export const search = {
  title: 'Rechercher',
  placeholder: 'Idées, lieux, rues, projets',
  start: {
    title: 'Que cherchez-vous\u00A0?',
    message: 'Saisissez un mot, une rue ou le nom d’un projet.',
  },
  empty: {
    title: 'Aucun résultat',
    message: 'Aucune contribution ne mentionne «\u00A0{{text}}\u00A0». Essayez d’autres mots.',
  },
};
