export const profile = {
  edit: 'Profiel bewerken',
  saved: 'Je profiel is opgeslagen',
  memberSince: 'Erbij sinds {{month}}',
  projectCount_one: '{{count}}\u00A0project',
  projectCount_other: '{{count}}\u00A0projecten',
  emailHint: 'Met dit adres log je in. Buren en organisatoren zien het nooit.',
  unsent: {
    none: 'Alles is verzonden',
    pending_one: '{{count}} item wacht op verzending',
    pending_other: '{{count}} items wachten op verzending',
    failed_one: '{{count}} item kon niet worden verzonden',
    failed_other: '{{count}} items konden niet worden verzonden',
  },
};
