export const invites = {
  entry: {
    title: 'Einladung nutzen',
  },
  projectLink: {
    title: 'Projekt teilen',
  },
};
