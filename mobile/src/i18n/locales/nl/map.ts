export const map = {
  label: 'Kaart van de buurt',
  locate: 'Mijn positie tonen',
  loadError: 'De pins konden niet worden bijgewerkt.',
  zones: {
    title: 'Projectgebieden',
    hide: 'Projectgebieden verbergen',
    show: 'Projectgebieden tonen',
    goTo: 'Op de kaart tonen',
  },
  popular: {
    title: 'Hier populair',
    empty:
      'In dit deel van de kaart staat nog niets. Tik op + of houd de kaart ingedrukt om iets toe te voegen.',
    loadError: 'Deze lijst kon niet worden geladen.',
  },
};
