export const people = {
  discoverability: {
    label: 'Nachbarn dürfen mich finden',
    description:
      'Leute in der Nähe deiner Projekte sehen deinen Namen und dein Foto, nie deinen Standort.',
  },
  nearby: {
    title: 'Leute in der Nähe',
    emptyTitle: 'Noch niemand zu sehen',
    emptyMessage:
      'Mitglieder von Projekten in der Nähe erscheinen hier, wenn sie gefunden werden möchten.',
    locationTitle: 'Lerne deine Nachbarn kennen',
    locationMessage:
      'Mit deinem ungefähren Standort finden wir Mitglieder von Projekten in der Nähe.',
  },
  profile: {
    contributions: 'Beiträge',
    emptyTitle: 'Noch nichts geteilt',
    emptyMessage: 'Ideen, Orte und Meldungen von {{name}} erscheinen hier.',
    blockedTitle: 'Du hast {{name}} blockiert',
    blockedMessage: 'Beiträge und Kommentare dieser Person siehst du nicht.',
  },
};
