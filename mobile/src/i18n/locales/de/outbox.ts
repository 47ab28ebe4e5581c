export const outbox = {
  title: 'Nicht gesendet',
  introduction: 'Das bleibt sicher auf deinem Handy, bis es gesendet ist.',
  empty: {
    title: 'Alles ist gesendet',
    message: 'Was du ohne Verbindung schreibst, wartet hier und wird von selbst gesendet.',
  },
  discard: {
    title: 'Eintrag verwerfen?',
    message: 'Er wird von deinem Handy entfernt und nicht gesendet.',
  },
  categories: {
    challenge: 'Challenge',
    comment: 'Kommentar',
    contribution: 'Beitrag',
    event: 'Veranstaltung',
    flag: 'Gemeldeter Verstoß',
    project: 'Projekt',
    questionnaire: 'Fragebogen',
    response: 'Antworten',
    supportMessage: 'Nachricht an den Support',
    trace: 'Route',
  },
};
