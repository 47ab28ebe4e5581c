export const questionnaires = {
  sectionTitle: 'Questionnaires',
  facts: {
    questionCount_one: '{{count}}\u00A0question',
    questionCount_other: '{{count}}\u00A0questions',
    opens: 'ouvre le {{date}}',
    closes: 'jusqu’au {{date}}',
    closed: 'clos',
  },
  states: {
    survey: 'Enquête',
    answered: 'Répondu',
    draft: 'Brouillon',
  },
};
