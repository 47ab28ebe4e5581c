export const notifications = {
  title: 'Neuigkeiten',
  buttonLabel_one: 'Neuigkeiten, {{count}} neue',
  buttonLabel_other: 'Neuigkeiten, {{count}} neue',
  sections: {
    unread: 'Neu',
    read: 'Früher',
  },
  empty: {
    title: 'Noch ist alles ruhig',
    message: 'Hier erscheinen Kommentare, Likes, Antworten und Neues aus deinen Projekten.',
    action: 'Sehen, was los ist',
  },
  kinds: {
    comment: '{{name}} hat kommentiert',
    reply: '{{name}} hat auch kommentiert',
    like: '{{name}} gefällt das',
    review: 'Antwort der Projektleitung',
    contribution_hidden: 'Dein Beitrag wurde ausgeblendet',
    contribution_restored: 'Dein Beitrag ist wieder sichtbar',
    comment_hidden: 'Dein Kommentar wurde ausgeblendet',
    comment_restored: 'Dein Kommentar ist wieder sichtbar',
    event_created: 'Neue Veranstaltung',
    event_changed: 'Veranstaltung geändert',
    event_cancelled: 'Veranstaltung abgesagt',
    challenge_created: 'Neue Challenge',
    challenge_changed: 'Challenge geändert',
    questionnaire_opened: 'Neuer Fragebogen',
  },
  likeWithOthers_one: '{{name}} und {{count}} weiteren Person gefällt das',
  likeWithOthers_other: '{{name}} und {{count}} weiteren Personen gefällt das',
  permission: {
    title: 'Mitteilungen sind nicht erlaubt',
    message: 'Erlaube Mitteilungen, damit wir dich an Veranstaltungen und Fristen erinnern können.',
    action: 'Mitteilungen erlauben',
  },
  channels: {
    reminders: 'Erinnerungen',
    zoneAlerts: 'Projektgebiete',
  },
  reminders: {
    event: '{{weekday}} um {{time}}\u00A0Uhr · {{place}}',
    challenge:
      'Diese Challenge endet am {{weekday}} um {{time}}\u00A0Uhr. Du kannst es noch schaffen.',
    questionnaire:
      'Dieser Fragebogen endet am {{weekday}} um {{time}}\u00A0Uhr. Noch kannst du antworten.',
  },
  zoneAlert: {
    title: 'Du bist im Gebiet von {{project}}',
    body: 'Fällt dir etwas auf? Trag es auf der Karte ein.',
  },
};
