export const map = {
  label: 'Map of the neighbourhood',
  locate: 'Show my position',
  loadError: 'The pins couldn’t be updated.',
  zones: {
    title: 'Project areas',
    hide: 'Hide project areas',
    show: 'Show project areas',
    goTo: 'Show on the map',
  },
  popular: {
    title: 'Popular here',
    empty: 'Nothing in this part of the map yet. Tap + or press and hold the map to add something.',
    loadError: 'This list couldn’t be loaded.',
  },
};
