export const questionnaires = {
  sectionTitle: 'Vragenlijsten',
  facts: {
    questionCount_one: '{{count}}\u00A0vraag',
    questionCount_other: '{{count}}\u00A0vragen',
    opens: 'opent {{date}}',
    closes: 'sluit {{date}}',
    closed: 'gesloten',
  },
  states: {
    survey: 'Veldonderzoek',
    answered: 'Ingevuld',
    draft: 'Concept',
  },
};
