export const invites = {
  entry: {
    title: 'Use an invite',
  },
  projectLink: {
    title: 'Share project',
  },
};
