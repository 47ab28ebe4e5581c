export const people = {
  discoverability: {
    label: 'Let neighbours find me',
    description: 'People near your projects see your name and photo, never where you are.',
  },
  nearby: {
    title: 'People nearby',
    emptyTitle: 'Nobody to show yet',
    emptyMessage: 'Members of nearby projects appear here when they choose to be found.',
    locationTitle: 'Meet your neighbours',
    locationMessage: 'We use your rough location to find members of nearby projects.',
  },
  profile: {
    contributions: 'Contributions',
    emptyTitle: 'Nothing shared yet',
    emptyMessage: 'Ideas, places and reports from {{name}} will appear here.',
    blockedTitle: 'You blocked {{name}}',
    blockedMessage: 'Their contributions and comments are hidden from you.',
  },
};
