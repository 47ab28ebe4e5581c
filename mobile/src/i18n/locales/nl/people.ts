export const people = {
  discoverability: {
    label: 'Buren mogen mij vinden',
    description: 'Mensen in de buurt van je projecten zien je naam en foto, nooit waar je bent.',
  },
  nearby: {
    title: 'Mensen in de buurt',
    emptyTitle: 'Nog niemand te zien',
    emptyMessage: 'Leden van projecten in de buurt staan hier als ze gevonden willen worden.',
    locationTitle: 'Ontmoet je buren',
    locationMessage: 'Met je globale locatie vinden we leden van projecten in de buurt.',
  },
  profile: {
    contributions: 'Bijdragen',
    emptyTitle: 'Nog niets gedeeld',
    emptyMessage: 'Ideeën, plekken en meldingen van {{name}} verschijnen hier.',
    blockedTitle: 'Je hebt {{name}} geblokkeerd',
    blockedMessage: 'Je ziet geen bijdragen en reacties van deze persoon.',
  },
};
