export const questionnaires = {
  sectionTitle: 'Questionnaires',
  facts: {
    questionCount_one: '{{count}}\u00A0question',
    questionCount_other: '{{count}}\u00A0questions',
    opens: 'opens {{date}}',
    closes: 'closes {{date}}',
    closed: 'closed',
  },
  states: {
    survey: 'Survey',
    answered: 'Answered',
    draft: 'Draft',
  },
};
