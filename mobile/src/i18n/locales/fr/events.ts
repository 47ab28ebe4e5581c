export const events = {
  title: 'Événements',
  badge: 'Événement',
  ownTitle: 'Mes événements',
  filters: {
    label: 'Afficher les événements',
    upcoming: 'À venir',
    own: 'Mon agenda',
    past: 'Passés',
  },
  empty: {
    upcoming: {
      title: 'Rien de prévu pour l’instant',
      message: 'Les événements de vos projets et ceux des environs apparaîtront ici.',
    },
    own: {
      title: 'Votre agenda est vide',
      message:
        'Répondez «\u00A0Oui\u00A0» ou «\u00A0Peut-être\u00A0» à un événement pour le retrouver ici.',
    },
    past: {
      title: 'Pas encore de souvenirs',
      message: 'Les événements arrivent ici une fois terminés.',
    },
    showUpcoming: 'Voir le programme',
  },
  goingCount_one: '{{count}}\u00A0inscrit',
  goingCount_other: '{{count}}\u00A0inscrits',
  maybeCount: '{{value}}\u00A0peut-être',
  status: {
    going: 'Vous y allez',
    maybe: 'Vous irez peut-être',
    ongoing: 'En ce moment',
    cancelled: 'Annulé',
  },
  rsvp: {
    question: 'Vous venez\u00A0?',
    going: 'Oui',
    maybe: 'Peut-être',
    no: 'Non',
  },
  notices: {
    cancelled: 'Cet événement a été annulé',
    ended: 'Cet événement est terminé',
  },
  distance: 'À {{distance}} de vous',
  organisedBy: 'Projet',
  addToCalendar: 'Ajouter au calendrier',
  attendees: {
    title: 'Qui vient',
    closedTitle: 'Qui s’était inscrit',
    going: 'Oui',
    maybe: 'Peut-être',
    emptyTitle: 'Personne pour l’instant',
    emptyMessage:
      'Les voisins qui répondent «\u00A0Oui\u00A0» ou «\u00A0Peut-être\u00A0» figurent ici avec leur nom.',
  },
  cancel: {
    action: 'Annuler l’événement',
    title: 'Annuler cet événement\u00A0?',
    message: 'Les membres du projet et toutes les personnes inscrites le verront dans Actualités.',
    keep: 'Le maintenir',
  },
  reinstate: 'Rétablir l’événement',
  form: {
    createTitle: 'Nouvel événement',
    editTitle: 'Modifier l’événement',
    title: 'Titre',
    titlePlaceholder: 'Repas de quartier',
    description: 'Description',
    descriptionPlaceholder: 'Quel est le programme, et que faut-il apporter\u00A0?',
    placeName: 'Lieu de rendez-vous',
    placeNamePlaceholder: 'Place ou adresse',
    pinRequired: 'Placez le repère sur le lieu de l’événement',
    changeNotice: 'Les membres verront ce changement dans Actualités.',
    publish: 'Publier',
  },
  period: {
    start: 'Début',
    end: 'Fin',
    orderError: 'Choisissez une fin après le début',
  },
};
