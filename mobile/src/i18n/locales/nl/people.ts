export const people = {
  discoverability: {
    label: 'Buren mogen mij vinden',
    description: 'Mensen bij jouw projecten zien je naam en foto, nooit waar je bent.',
  },
};
