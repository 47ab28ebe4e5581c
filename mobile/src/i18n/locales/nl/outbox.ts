export const outbox = {
  title: 'Niet verzonden',
  introduction: 'Dit staat veilig op je telefoon tot het is verzonden.',
  empty: {
    title: 'Alles is verzonden',
    message: 'Wat je zonder verbinding schrijft, wacht hier en wordt vanzelf verzonden.',
  },
  discard: {
    title: 'Dit weggooien?',
    message: 'Het wordt niet verzonden en verdwijnt van je telefoon.',
  },
  categories: {
    challenge: 'Uitdaging',
    comment: 'Reactie',
    contribution: 'Bijdrage',
    event: 'Evenement',
    flag: 'Rapportage',
    project: 'Project',
    questionnaire: 'Vragenlijst',
    response: 'Antwoorden',
    supportMessage: 'Bericht aan support',
    trace: 'Route',
  },
};
