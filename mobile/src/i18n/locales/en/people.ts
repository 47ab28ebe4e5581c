export const people = {
  discoverability: {
    label: 'Let neighbours find me',
    description: 'People near your projects see your name and picture, never where you are.',
  },
};
