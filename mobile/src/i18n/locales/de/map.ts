export const map = {
  label: 'Karte des Viertels',
  locate: 'Meinen Standort zeigen',
  loadError: 'Die Pins konnten nicht aktualisiert werden.',
  zones: {
    title: 'Projektgebiete',
    hide: 'Projektgebiete ausblenden',
    show: 'Projektgebiete einblenden',
    goTo: 'Auf der Karte zeigen',
  },
  popular: {
    title: 'Hier beliebt',
    empty:
      'In diesem Ausschnitt gibt es noch nichts. Tippe auf + oder halte die Karte gedrückt, um etwas hinzuzufügen.',
    loadError: 'Diese Liste konnte nicht geladen werden.',
  },
};
