export const outbox = {
  title: 'Non envoyés',
  introduction: 'Tout reste en sécurité sur votre téléphone jusqu’à l’envoi.',
  empty: {
    title: 'Tout a été envoyé',
    message: 'Ce que vous écrivez sans connexion attend ici et part automatiquement.',
  },
  discard: {
    title: 'Abandonner cet envoi\u00A0?',
    message: 'Il ne sera pas envoyé et sera retiré de votre téléphone.',
  },
  categories: {
    challenge: 'Défi',
    comment: 'Commentaire',
    contribution: 'Contribution',
    event: 'Événement',
    flag: 'Abus signalé',
    project: 'Projet',
    questionnaire: 'Questionnaire',
    response: 'Réponses',
    supportMessage: 'Message à l’assistance',
    trace: 'Tracé',
  },
};
