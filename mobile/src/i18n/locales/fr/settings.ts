export const settings = {
  title: 'Réglages',
  summary: 'Langue, notifications et vie privée',
  sections: {
    general: 'Général',
    privacy: 'Vie privée',
    help: 'Aide',
    data: 'Vos données',
  },
  theme: {
    label: 'Apparence',
    description: '«\u00A0Système\u00A0» suit votre téléphone',
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  notifications: {
    title: 'Notifications',
    enabledCount: 'Activées\u00A0: {{value}} sur {{total}}',
    inApp: 'Dans Actualités',
    local: 'Sur votre téléphone',
    moderationNote: 'Nous vous prévenons toujours si l’un de vos contenus est masqué ou rétabli.',
    comments: {
      label: 'Commentaires',
      description: 'Sur vos contributions et dans vos discussions',
    },
    likes: {
      label: 'J’aime',
      description: 'Quand des voisins aiment vos contributions',
    },
    reviews: {
      label: 'Réponses officielles',
      description: 'Sur ce que vous avez publié ou aimé',
    },
    projectActivity: {
      label: 'Nouvelles des projets',
      description: 'Événements, défis et questionnaires',
    },
    reminders: {
      label: 'Rappels',
      description: 'Avant un événement ou une date limite',
    },
    zoneAlerts: {
      label: 'Entrée dans une zone de projet',
      description: 'Une fois par jour et par projet, quand l’app est ouverte',
    },
  },
  privacyZones: {
    label: 'Zones privées',
    description: 'Les lieux retirés de vos tracés',
  },
  mapTelemetry: {
    label: 'Partager l’usage de la carte',
    description:
      'Envoie votre position précise et votre usage de la carte à Mapbox pour améliorer ses cartes.',
  },
  support: {
    title: 'Contacter l’assistance',
    description: 'Une question ou un problème',
    heading: 'Comment vous aider\u00A0?',
    replyAddress: 'Nous répondrons par e-mail à {{email}}.',
    body: 'Votre message',
    placeholder: 'Que s’est-il passé, ou que voulez-vous savoir\u00A0?',
    sent: 'Merci, votre message a été envoyé',
  },
  download: {
    label: 'Télécharger mes données',
    description: 'Un seul fichier, avec vos photos',
    preparing: 'Préparation du fichier…',
  },
  deletion: {
    title: 'Supprimer mon compte',
    description: 'Demander l’effacement de vos données',
    introduction: 'Votre compte est fermé aussitôt et vos données sont effacées sous 30 jours.',
    erasedTitle: 'Ce qui disparaît',
    retainedTitle: 'Ce qui reste',
    items: {
      profile: 'Votre nom, votre photo et votre adresse e-mail',
      responses: 'Vos tracés et vos réponses aux questionnaires',
      participation: 'Vos adhésions, j’aime, inscriptions et messages à l’assistance',
      device: 'Vos zones privées, brouillons et éléments non envoyés sur ce téléphone',
    },
    retainedContent:
      'Vos contributions et commentaires, signés «\u00A0ancien membre\u00A0», pour que les discussions restent lisibles.',
    erasedContent:
      'Ni vos contributions ni vos commentaires. Ils disparaissent aussitôt, avec leurs photos.',
    includeContent: 'Supprimer aussi mes contributions et commentaires',
    organiserMessage:
      'Les projets et leurs événements restent, mais un projet est clos au départ de son dernier organisateur. Nommez-en d’abord un autre.',
    confirmTitle: 'Supprimer définitivement votre compte\u00A0?',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte est fermé. Merci d’avoir participé.',
    organiserTitle_one: 'Vous organisez {{count}} projet',
    organiserTitle_other: 'Vous organisez {{count}} projets',
    confirmRetaining:
      'Votre profil et vos données personnelles seront effacés. Vos contributions et commentaires resteront, sans votre nom. Cette action est définitive.',
    confirmErasing:
      'Votre profil, vos données personnelles, vos contributions et vos commentaires seront tous effacés. Cette action est définitive.',
  },
  about: {
    title: 'À propos de Nabura',
    description: 'Confidentialité, règles et licences',
    version: 'Version {{version}}',
    message:
      'Le nom vient de «\u00A0nabuur\u00A0», un vieux mot pour voisin. Nabura aide les habitants à façonner ensemble leur quartier.',
    mapCredit: 'Cartes © Mapbox, © contributeurs d’OpenStreetMap',
  },
  licenses: {
    title: 'Licences',
    introduction:
      'Nabura repose sur ces projets libres. Merci à toutes les personnes qui y ont contribué.',
    openTerms: 'Lire les conditions complètes',
  },
  signOut: {
    label: 'Se déconnecter',
    title: 'Se déconnecter\u00A0?',
    message:
      'Vos zones privées et vos brouillons vous attendent sur ce téléphone. Aucun autre compte ne les voit.',
    unsent_one: '{{count}} élément n’a pas été envoyé. Il attend ici votre prochaine connexion.',
    unsent_other:
      '{{count}} éléments n’ont pas été envoyés. Ils attendent ici votre prochaine connexion.',
  },
};
