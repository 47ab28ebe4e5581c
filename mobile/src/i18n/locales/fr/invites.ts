export const invites = {
  entry: {
    title: 'Utiliser une invitation',
  },
  projectLink: {
    title: 'Partager le projet',
  },
};
