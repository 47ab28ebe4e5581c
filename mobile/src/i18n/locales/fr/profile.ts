export const profile = {
  edit: 'Modifier le profil',
  saved: 'Votre profil est enregistré',
  memberSince: 'Ici depuis {{month}}',
  projectCount_one: '{{count}}\u00A0projet',
  projectCount_other: '{{count}}\u00A0projets',
  emailHint:
    'Cette adresse sert à vous connecter. Ni les voisins ni les organisateurs ne la voient.',
  unsent: {
    none: 'Tout a été envoyé',
    pending_one: '{{count}} élément en attente',
    pending_other: '{{count}} éléments en attente',
    failed_one: '{{count}} envoi a échoué',
    failed_other: '{{count}} envois ont échoué',
  },
};
