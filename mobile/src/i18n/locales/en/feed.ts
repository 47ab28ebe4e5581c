export const feed = {
  title: 'Around you',
  upcomingEvents: 'Upcoming events',
  newItems: 'New',
  join: {
    title: 'It starts with a project',
    message: 'Ideas, places and events from your neighbours will appear here.',
    action: 'Join a project nearby',
    hint: 'Members can post and have their say.',
  },
  empty: {
    title: 'Nothing here yet',
    contributions: 'Be the first to put something on the map.',
    organiserItems: 'When an organiser plans something, you’ll see it here.',
    showAll: 'Show everything',
  },
};
