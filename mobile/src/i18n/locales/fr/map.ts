export const map = {
  label: 'Carte du quartier',
  locate: 'Afficher ma position',
  loadError: 'Les repères n’ont pas pu être actualisés.',
  zones: {
    title: 'Zones des projets',
    hide: 'Masquer les zones des projets',
    show: 'Afficher les zones des projets',
    goTo: 'Voir sur la carte',
  },
  popular: {
    title: 'Populaire ici',
    empty:
      'Rien dans cette partie de la carte. Touchez + ou appuyez longuement sur la carte pour contribuer.',
    loadError: 'Cette liste n’a pas pu être chargée.',
  },
};
