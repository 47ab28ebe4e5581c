export const profile = {
  edit: 'Profil bearbeiten',
  saved: 'Dein Profil ist gespeichert',
  memberSince: 'Dabei seit {{month}}',
  projectCount_one: '{{count}}\u00A0Projekt',
  projectCount_other: '{{count}}\u00A0Projekte',
  emailHint: 'Mit dieser Adresse meldest du dich an. Nachbarn und Projektleitung sehen sie nie.',
  unsent: {
    none: 'Alles ist gesendet',
    pending_one: '{{count}} Eintrag wartet aufs Senden',
    pending_other: '{{count}} Einträge warten aufs Senden',
    failed_one: '{{count}} Eintrag konnte nicht gesendet werden',
    failed_other: '{{count}} Einträge konnten nicht gesendet werden',
  },
};
