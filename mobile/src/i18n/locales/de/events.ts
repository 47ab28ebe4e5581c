export const events = {
  title: 'Veranstaltungen',
  badge: 'Veranstaltung',
  ownTitle: 'Meine Veranstaltungen',
  filters: {
    label: 'Veranstaltungen anzeigen',
    upcoming: 'Demnächst',
    own: 'Zugesagt',
    past: 'Vorbei',
  },
  empty: {
    upcoming: {
      title: 'Noch nichts geplant',
      message: 'Hier erscheinen Veranstaltungen aus deinen Projekten und aus deiner Nähe.',
    },
    own: {
      title: 'Noch keine Termine',
      message:
        'Antworte bei einer Veranstaltung mit „Ja“ oder „Vielleicht“, dann findest du sie hier.',
    },
    past: {
      title: 'Noch kein Rückblick',
      message: 'Veranstaltungen landen hier, sobald sie vorbei sind.',
    },
    showUpcoming: 'Sehen, was ansteht',
  },
  goingCount_one: '{{count}}\u00A0dabei',
  goingCount_other: '{{count}}\u00A0dabei',
  maybeCount: '{{value}}\u00A0vielleicht',
  status: {
    going: 'Du bist dabei',
    maybe: 'Vielleicht dabei',
    ongoing: 'Läuft gerade',
    cancelled: 'Abgesagt',
  },
  rsvp: {
    question: 'Kommst du?',
    going: 'Ja',
    maybe: 'Vielleicht',
    no: 'Nein',
  },
  notices: {
    cancelled: 'Diese Veranstaltung wurde abgesagt',
    ended: 'Diese Veranstaltung ist vorbei',
  },
  distance: '{{distance}} von dir entfernt',
  organisedBy: 'Projekt',
  addToCalendar: 'In den Kalender',
  attendees: {
    title: 'Wer kommt',
    closedTitle: 'Wer zugesagt hatte',
    going: 'Dabei',
    maybe: 'Vielleicht',
    emptyTitle: 'Noch niemand',
    emptyMessage: 'Wer mit „Ja“ oder „Vielleicht“ antwortet, steht hier mit Namen.',
  },
  cancel: {
    action: 'Veranstaltung absagen',
    title: 'Veranstaltung absagen?',
    message:
      'Die Mitglieder des Projekts und alle, die zugesagt haben, sehen es in den Neuigkeiten.',
    keep: 'Nicht absagen',
  },
  reinstate: 'Doch stattfinden lassen',
  form: {
    createTitle: 'Neue Veranstaltung',
    editTitle: 'Veranstaltung bearbeiten',
    title: 'Titel',
    titlePlaceholder: 'Straßenfest',
    description: 'Beschreibung',
    descriptionPlaceholder: 'Was ist geplant, und was soll man mitbringen?',
    placeName: 'Treffpunkt',
    placeNamePlaceholder: 'Platz oder Adresse',
    pinRequired: 'Setze den Pin auf den Treffpunkt',
    changeNotice: 'Mitglieder sehen die Änderung in den Neuigkeiten.',
    publish: 'Veröffentlichen',
  },
  period: {
    start: 'Beginn',
    end: 'Ende',
    orderError: 'Wähle ein Ende nach dem Beginn',
  },
};
