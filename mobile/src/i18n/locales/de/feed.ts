export const feed = {
  title: 'In der Nähe',
  upcomingEvents: 'Kommende Veranstaltungen',
  newItems: 'Neu',
  join: {
    title: 'Alles beginnt mit einem Projekt',
    message: 'Hier erscheinen Ideen, Orte und Veranstaltungen deiner Nachbarn.',
    action: 'Projekt finden',
    hint: 'Mitglieder können posten und mitreden.',
  },
  empty: {
    title: 'Hier ist noch nichts',
    contributions: 'Mach den Anfang und trag etwas auf der Karte ein.',
    organiserItems: 'Sobald die Projektleitung etwas plant, siehst du es hier.',
    showAll: 'Alles anzeigen',
  },
};
