export const feed = {
  title: 'In je buurt',
  upcomingEvents: 'Komende evenementen',
  newItems: 'Nieuw',
  join: {
    title: 'Het begint met een project',
    message: 'Hier verschijnen ideeën, plekken en evenementen van je buren.',
    action: 'Doe mee aan een project in de buurt',
    hint: 'Leden kunnen bijdragen en meepraten.',
  },
  empty: {
    title: 'Hier is nog niets',
    contributions: 'Zet als eerste iets op de kaart.',
    organiserItems: 'Zodra een organisator iets op de agenda zet, zie je het hier.',
    showAll: 'Alles tonen',
  },
};
