export const feed = {
  title: 'Près de vous',
  upcomingEvents: 'Événements à venir',
  newItems: 'Nouveau',
  join: {
    title: 'Tout commence par un projet',
    message: 'Les idées, lieux et événements de vos voisins apparaîtront ici.',
    action: 'Rejoindre un projet à proximité',
    hint: 'Les membres peuvent publier et donner leur avis.',
  },
  empty: {
    title: 'Rien ici pour l’instant',
    contributions: 'Lancez-vous et ajoutez quelque chose à la carte.',
    organiserItems: 'Dès qu’un organisateur prévoira quelque chose, vous le verrez ici.',
    showAll: 'Tout afficher',
  },
};
