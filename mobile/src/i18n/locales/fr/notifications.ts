export const notifications = {
  title: 'Actualités',
  buttonLabel_one: 'Actualités, {{count}} nouvelle',
  buttonLabel_other: 'Actualités, {{count}} nouvelles',
  sections: {
    unread: 'Nouveau',
    read: 'Plus tôt',
  },
  empty: {
    title: 'Tout est calme',
    message:
      'Les commentaires, les j’aime, les réponses et les nouvelles de vos projets apparaîtront ici.',
    action: 'Voir ce qui se passe',
  },
  kinds: {
    comment: '{{name}} a commenté',
    reply: '{{name}} a aussi commenté',
    like: '{{name}} aime votre contribution',
    review: 'Réponse de l’organisateur',
    contribution_hidden: 'Votre contribution a été masquée',
    contribution_restored: 'Votre contribution est de nouveau visible',
    comment_hidden: 'Votre commentaire a été masqué',
    comment_restored: 'Votre commentaire est de nouveau visible',
    event_created: 'Nouvel événement',
    event_changed: 'Événement modifié',
    event_cancelled: 'Événement annulé',
    challenge_created: 'Nouveau défi',
    challenge_changed: 'Défi modifié',
    questionnaire_opened: 'Nouveau questionnaire',
  },
  likeWithOthers_one: '{{name}} et {{count}} autre personne aiment votre contribution',
  likeWithOthers_other: '{{name}} et {{count}} autres personnes aiment votre contribution',
  permission: {
    title: 'Notifications non autorisées',
    message:
      'Autorisez les notifications pour recevoir un rappel avant les événements et les échéances.',
    action: 'Autoriser les notifications',
  },
  channels: {
    reminders: 'Rappels',
    zoneAlerts: 'Zones des projets',
  },
  reminders: {
    event: 'Ce {{weekday}} à {{time}} · {{place}}',
    challenge: 'Ce défi se termine {{weekday}} à {{time}}. Vous pouvez encore y arriver.',
    questionnaire:
      'Ce questionnaire sera clos {{weekday}} à {{time}}. Il est encore temps de répondre.',
  },
  zoneAlert: {
    title: 'Vous êtes dans la zone du projet «\u00A0{{project}}\u00A0»',
    body: 'Vous remarquez quelque chose\u00A0? Ajoutez-le à la carte.',
  },
};
