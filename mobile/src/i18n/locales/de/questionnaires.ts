export const questionnaires = {
  sectionTitle: 'Fragebögen',
  facts: {
    questionCount_one: '{{count}}\u00A0Frage',
    questionCount_other: '{{count}}\u00A0Fragen',
    opens: 'ab {{date}}',
    closes: 'bis {{date}}',
    closed: 'beendet',
  },
  states: {
    survey: 'Erhebung',
    answered: 'Beantwortet',
    draft: 'Entwurf',
  },
};
