export const invites = {
  entry: {
    title: 'Uitnodiging gebruiken',
  },
  projectLink: {
    title: 'Project delen',
  },
};
