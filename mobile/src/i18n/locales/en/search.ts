export const search = {
  title: 'Search',
  placeholder: 'Ideas, places, streets, projects',
  start: {
    title: 'What are you looking for?',
    message: 'Type a word, a street or the name of a project.',
  },
  empty: {
    title: 'Nothing found',
    message: 'No contribution mentions “{{text}}”. Try fewer or different words.',
  },
};
