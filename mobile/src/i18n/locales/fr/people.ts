export const people = {
  discoverability: {
    label: 'Mes voisins peuvent me trouver',
    description: 'Près de vos projets, on voit votre nom et votre photo, jamais votre position.',
  },
};
