export const people = {
  discoverability: {
    label: 'Mes voisins peuvent me trouver',
    description: 'Près de vos projets, on voit votre nom et votre photo, jamais votre position.',
  },
  nearby: {
    title: 'Voisins à proximité',
    emptyTitle: 'Personne pour l’instant',
    emptyMessage: 'Les membres des projets proches apparaissent ici s’ils le souhaitent.',
    locationTitle: 'Rencontrez vos voisins',
    locationMessage:
      'Votre position approximative nous sert à trouver les membres des projets proches.',
  },
  profile: {
    contributions: 'Contributions',
    emptyTitle: 'Rien de partagé pour l’instant',
    emptyMessage: 'Les idées, lieux et signalements de {{name}} apparaîtront ici.',
    blockedTitle: 'Vous avez bloqué {{name}}',
    blockedMessage: 'Ses contributions et ses commentaires vous sont masqués.',
  },
};
