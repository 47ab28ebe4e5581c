export const moderation = {
  review: {
    title: 'Réponse officielle',
    status: 'Où en est-on\u00A0?',
    reply: 'Votre réponse',
    placeholders: {
      open: 'Pourquoi rouvrir ce sujet\u00A0?',
      under_review: 'Qui l’étudie, et jusqu’à quand\u00A0?',
      planned: 'Que va-t-il se passer, et quand\u00A0?',
      completed: 'Qu’est-ce qui a été fait\u00A0?',
      rejected: 'Pourquoi, et que peut-on faire à la place\u00A0?',
    },
    audience:
      'Tout le monde pourra la lire. L’auteur et les personnes qui ont aimé la contribution seront prévenus.',
    history: 'Réponses précédentes',
    publish: 'Publier la réponse',
    published: 'Votre réponse est publiée',
  },
  flag: {
    titles: {
      contribution: 'Signaler un abus',
      comment: 'Signaler un abus',
      person: 'Signaler cette personne',
    },
    reason: 'Quel est le problème\u00A0?',
    reasonRequired: 'Choisissez un motif',
    reasons: {
      spam: 'Spam ou publicité',
      harassment: 'Harcèlement ou menaces',
      offensive: 'Haineux ou choquant',
      privacy: 'Divulgue des données privées',
      other: 'Autre chose',
    },
    note: 'Une précision\u00A0?',
    audience:
      'Les organisateurs et l’assistance l’examineront. Ni les organisateurs ni la personne concernée ne voient votre nom.',
    sent: 'Merci de nous avoir prévenus',
    notePlaceholder: 'Dites-nous ce qui s’est passé',
  },
  block: {
    title: 'Personnes bloquées',
    description: 'Celles dont vous ne voyez rien',
    introduction:
      'Vous ne voyez ni leurs contributions, ni leurs commentaires, ni leurs actualités. Elles n’en savent rien.',
    emptyTitle: 'Vous n’avez bloqué personne',
    emptyMessage:
      'Si quelqu’un vous importune, ouvrez son profil et choisissez «\u00A0Bloquer\u00A0».',
    action: 'Bloquer',
    confirmTitle: 'Bloquer {{name}}\u00A0?',
    confirmMessage:
      'Vous ne verrez plus ses contributions, ses commentaires ni ses actualités. Cette personne n’en saura rien, et vous pourrez la débloquer dans Réglages.',
    blocked: 'Vous avez bloqué {{name}}',
    unblock: 'Débloquer',
    unblocked: 'Vous avez débloqué {{name}}',
  },
  overview: {
    title: 'Vue d’ensemble',
    members_one: 'participant',
    members_other: 'participants',
    contributions_one: 'contribution',
    contributions_other: 'contributions',
    completed_one: 'réalisée',
    completed_other: 'réalisées',
    awaitingReply: {
      title: 'En attente de réponse',
      pending: 'Idées et signalements ouverts',
      none: 'Personne n’attend',
    },
    awaitingModeration: {
      title: 'Modération',
      pending: 'Abus signalés par les voisins',
      none: 'Aucun abus signalé',
    },
    activity: 'Activité par semaine',
    week: 'Semaine du {{date}}',
    currentWeek: 'Cette semaine',
    themes: 'Idées par thème',
    topIdeas: 'Idées les plus aimées',
    noIdeasTitle: 'Pas encore d’idées',
    noIdeasMessage:
      'Les thèmes et les idées préférées apparaîtront dès que les voisins publieront.',
  },
  queue: {
    title: 'Modération',
    lists: {
      flagged: 'Signalés',
      hidden: 'Masqués',
    },
    targetTypes: {
      contribution: 'Contribution',
      comment: 'Commentaire',
      person: 'Profil',
    },
    commentOn: 'Sur «\u00A0{{title}}\u00A0»',
    reporterCount_one: 'Signalé par {{count}} voisin',
    reporterCount_other: 'Signalé par {{count}} voisins',
    quotedNote: '«\u00A0{{note}}\u00A0»',
    dismiss: 'Classer',
    dismissed: 'Classé sans suite',
    ban: 'Exclure',
    banTitle: 'Exclure {{name}} de ce projet\u00A0?',
    banMessage:
      'Cette personne ne pourra plus rejoindre le projet, publier ni commenter avant la levée de l’exclusion.',
    banHidesContent: 'Le contenu signalé sera aussi masqué.',
    banned: 'Vous avez exclu {{name}}',
    emptyTitle: 'Tout est en ordre',
    emptyMessage: 'Les abus signalés par les voisins dans ce projet apparaîtront ici.',
  },
  hidden: {
    noReason: 'Masqué sans motif',
    emptyTitle: 'Rien n’est masqué',
    emptyMessage:
      'Ce que les organisateurs masquent figure ici, pour que vous puissiez le rétablir.',
  },
};
