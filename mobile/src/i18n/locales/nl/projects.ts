export const projects = {
  list: {
    search: 'Zoek projecten op naam',
    joined: 'Jouw projecten',
    nearby: 'In de buurt',
    newest: 'Nieuwste projecten',
    insideZone: 'je\u00A0bent\u00A0hier',
    locationTitle: 'Zie wat dichtbij is',
    locationMessage: 'Zonder je locatie kun je zoeken op naam of een uitnodiging gebruiken.',
    emptyTitle: 'Hier zijn nog geen projecten',
    noOthersTitle: 'Geen andere projecten hier',
    emptyMessage: 'Zoek op naam om verder weg te kijken, of gebruik een uitnodiging.',
    noMatchTitle: 'Geen project met die naam',
    noMatchMessage: 'Probeer een deel van de naam, of gebruik je uitnodiging.',
  },
  memberCount_one: '{{value}}\u00A0buur',
  memberCount_other: '{{value}}\u00A0buren',
  figures: {
    memberCount_one: 'buur',
    memberCount_other: 'buren',
    contributionCount_one: 'bijdrage',
    contributionCount_other: 'bijdragen',
    completedCount_one: 'uitgevoerd',
    completedCount_other: 'uitgevoerd',
  },
  professional: 'Professioneel',
  roles: {
    member: 'Deelnemer',
    surveyor: 'Veldwerker',
    organiser: 'Organisator',
  },
  statuses: {
    draft: 'Concept',
    active: 'Actief',
    closed: 'Gesloten',
  },
  statusDescriptions: {
    draft: 'Alleen organisatoren zien het project en wat erin staat.',
    active: 'Iedereen kan het project vinden en meedoen.',
    closed: 'Alles blijft te lezen, maar er kan niets meer bij.',
  },
  statusChanges: {
    draft: {
      title: 'Terugzetten naar concept?',
      confirm: 'Project verbergen',
      done: 'Het project is weer een concept',
    },
    active: {
      title: 'Het project voor iedereen openen?',
      confirm: 'Project publiceren',
      done: 'Het project is open. Tijd om je buren uit te nodigen!',
    },
    closed: {
      title: 'Het project sluiten?',
      confirm: 'Project sluiten',
      done: 'Het project is nu gesloten',
    },
  },
  support: {
    title: 'Begin je eigen project',
    message:
      'Projecten worden geleid door organisatoren. Vertel ons je plan, dan helpen we je op weg.',
    contact: 'Contact opnemen',
  },
  detail: {
    welcome: 'Welkom bij {{project}}',
    contribute: 'Bijdragen',
    invite: 'Uitnodigen',
    bannedTitle: 'Je kunt niet meedoen aan dit project',
    bannedMessage: 'Een organisator heeft je uitgesloten. Je kunt nog wel meelezen.',
    closedTitle: 'Dit project is gesloten',
    draftTitle: 'Nog niet gepubliceerd',
  },
  leave: {
    action: 'Project verlaten',
    title: '{{project}} verlaten?',
    message: 'Je bijdragen blijven staan en je kunt later weer meedoen.',
    finalMessage: 'Je bijdragen blijven staan. Je kunt pas weer meedoen als het project opengaat.',
    confirm: 'Verlaten',
    done: 'Je hebt {{project}} verlaten',
  },
  tools: {
    title: 'Project beheren',
    summary: 'Overzicht, mensen, activiteiten en exports',
  },
  form: {
    create: 'Project maken',
  },
  zone: {
    title: 'Projectgebied',
  },
};
