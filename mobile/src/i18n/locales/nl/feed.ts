export const feed = {
  title: 'In je buurt',
  upcomingEvents: 'Komende evenementen',
  newItems: 'Nieuw',
  join: {
    title: 'Het begint met een project',
    message: 'Hier verschijnen ideeën, plekken en evenementen van je buren.',
    action: 'Doe mee met een project in de buurt',
    hint: 'Leden kunnen bijdragen en meepraten.',
  },
  empty: {
    title: 'Hier is nog niets',
    contributions: 'Wees de eerste die iets op de kaart zet.',
    organiserItems: 'Als een organisator iets plant, zie je het hier.',
    showAll: 'Alles tonen',
  },
};
