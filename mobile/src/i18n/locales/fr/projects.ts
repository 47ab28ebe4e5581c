export const projects = {
  list: {
    search: 'Chercher un projet par nom',
    joined: 'Vos projets',
    nearby: 'À proximité',
    newest: 'Projets récents',
    insideZone: 'vous\u00A0y\u00A0êtes',
    locationTitle: 'Voyez ce qui est près de vous',
    locationMessage:
      'Sans votre position, vous pouvez chercher par nom ou utiliser une invitation.',
    emptyTitle: 'Pas encore de projet ici',
    noOthersTitle: 'Pas d’autre projet ici',
    emptyMessage: 'Cherchez par nom pour voir plus loin, ou utilisez une invitation.',
    noMatchTitle: 'Aucun projet de ce nom',
    noMatchMessage: 'Essayez une partie du nom, ou utilisez votre invitation.',
  },
  memberCount_one: '{{value}}\u00A0voisin',
  memberCount_other: '{{value}}\u00A0voisins',
  figures: {
    memberCount_one: 'voisin',
    memberCount_other: 'voisins',
    contributionCount_one: 'contribution',
    contributionCount_other: 'contributions',
    completedCount_one: 'réalisée',
    completedCount_other: 'réalisées',
  },
  professional: 'Professionnel',
  roles: {
    member: 'Membre',
    surveyor: 'Enquêteur',
    organiser: 'Organisateur',
  },
  statuses: {
    draft: 'Brouillon',
    active: 'Actif',
    closed: 'Clos',
  },
  statusDescriptions: {
    draft: 'Seuls les organisateurs voient le projet et son contenu.',
    active: 'Tout le monde peut trouver le projet et y participer.',
    closed: 'Tout reste consultable, mais rien ne peut être ajouté.',
  },
  statusChanges: {
    draft: {
      title: 'Repasser en brouillon\u00A0?',
      confirm: 'Masquer le projet',
      done: 'Le projet est repassé en brouillon',
    },
    active: {
      title: 'Ouvrir le projet à tous\u00A0?',
      confirm: 'Publier le projet',
      done: 'Le projet est ouvert. Invitez vos voisins\u00A0!',
    },
    closed: {
      title: 'Clore le projet\u00A0?',
      confirm: 'Clore le projet',
      done: 'Le projet est maintenant clos',
    },
  },
  support: {
    title: 'Lancez votre projet',
    message:
      'Les projets sont menés par des organisateurs. Parlez-nous de votre idée et nous vous aiderons à démarrer.',
    contact: 'Contacter l’assistance',
  },
  detail: {
    welcome: 'Bienvenue dans {{project}}',
    contribute: 'Contribuer',
    invite: 'Inviter',
    bannedTitle: 'Vous ne pouvez pas participer à ce projet',
    bannedMessage: 'Un organisateur vous en a exclu. Vous pouvez toujours le consulter.',
    closedTitle: 'Ce projet est clos',
    draftTitle: 'Pas encore publié',
  },
  leave: {
    action: 'Quitter le projet',
    title: 'Quitter {{project}}\u00A0?',
    message: 'Vos contributions restent, et vous pourrez revenir plus tard.',
    finalMessage: 'Vos contributions restent. Vous ne pourrez revenir que si le projet est ouvert.',
    confirm: 'Quitter',
    done: 'Vous avez quitté {{project}}',
  },
  tools: {
    title: 'Gérer le projet',
    summary: 'Aperçu, membres, activités et exports',
  },
  form: {
    create: 'Créer un projet',
  },
  zone: {
    title: 'Zone du projet',
  },
};
