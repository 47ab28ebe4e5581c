export const settings = {
  title: 'Instellingen',
  summary: 'Taal, notificaties en privacy',
  sections: {
    general: 'Algemeen',
    privacy: 'Privacy',
    help: 'Hulp',
    data: 'Je gegevens',
  },
  theme: {
    label: 'Weergave',
    description: '‘Systeem’ volgt je telefoon',
    system: 'Systeem',
    light: 'Licht',
    dark: 'Donker',
  },
  notifications: {
    title: 'Notificaties',
    enabledCount: '{{value}} van {{total}} aan',
    inApp: 'In Updates',
    local: 'Op je telefoon',
    moderationNote: 'Je hoort het altijd als iets van jou wordt verborgen of weer getoond.',
    comments: {
      label: 'Reacties',
      description: 'Op je bijdragen en in je gesprekken',
    },
    likes: {
      label: 'Likes',
      description: 'Als buren je bijdrage liken',
    },
    reviews: {
      label: 'Officiële antwoorden',
      description: 'Op wat je hebt geplaatst of geliket',
    },
    projectActivity: {
      label: 'Projectnieuws',
      description: 'Evenementen, uitdagingen en vragenlijsten',
    },
    reminders: {
      label: 'Herinneringen',
      description: 'Voordat een evenement begint of iets sluit',
    },
    zoneAlerts: {
      label: 'In een projectgebied',
      description: 'Eén keer per dag per project, als de app open is',
    },
  },
  privacyZones: {
    label: 'Privacyzones',
    description: 'Plekken die uit je routes blijven',
  },
  mapTelemetry: {
    label: 'Kaartgebruik delen',
    description:
      'Stuurt je precieze locatie en kaartgebruik naar Mapbox om de kaarten te verbeteren.',
  },
  support: {
    title: 'Contact met support',
    description: 'Stel een vraag of meld een probleem',
    heading: 'Waarmee kunnen we helpen?',
    replyAddress: 'We mailen ons antwoord naar {{email}}.',
    body: 'Je bericht',
    placeholder: 'Wat is er gebeurd, of wat wil je weten?',
    sent: 'Bedankt, je bericht is verzonden',
  },
  download: {
    label: 'Mijn gegevens downloaden',
    description: 'Eén bestand, met je foto’s',
    preparing: 'Je bestand wordt gemaakt…',
  },
  deletion: {
    title: 'Mijn account verwijderen',
    description: 'Laat je gegevens wissen',
    introduction: 'Je account sluit meteen en je gegevens worden binnen 30 dagen gewist.',
    erasedTitle: 'Wat verdwijnt',
    retainedTitle: 'Wat blijft',
    items: {
      profile: 'Je naam, foto en e-mailadres',
      responses: 'Je routes en antwoorden op vragenlijsten',
      participation: 'Je lidmaatschappen, likes, aanmeldingen en berichten aan support',
      device: 'Je privacyzones, concepten en niet-verzonden items op deze telefoon',
    },
    retainedContent:
      'Je bijdragen en reacties, onder ‘voormalig lid’, zodat gesprekken te volgen blijven.',
    erasedContent: 'Geen van je bijdragen en reacties. Ze verdwijnen meteen, met hun foto’s.',
    includeContent: 'Verwijder ook mijn bijdragen en reacties',
    organiserMessage:
      'Projecten en hun evenementen blijven, maar een project sluit als de laatste organisator vertrekt. Wijs eerst een andere aan.',
    confirmTitle: 'Je account definitief verwijderen?',
    confirm: 'Definitief verwijderen',
    done: 'Je account is gesloten. Bedankt voor het meedoen.',
    organiserTitle_one: 'Je organiseert {{count}} project',
    organiserTitle_other: 'Je organiseert {{count}} projecten',
    confirmRetaining:
      'Je profiel en persoonlijke gegevens worden gewist. Je bijdragen en reacties blijven, zonder je naam. Dit kun je niet ongedaan maken.',
    confirmErasing:
      'Je profiel, persoonlijke gegevens, bijdragen en reacties worden allemaal gewist. Dit kun je niet ongedaan maken.',
  },
  about: {
    title: 'Over Nabura',
    description: 'Privacy, huisregels en licenties',
    version: 'Versie {{version}}',
    message:
      'De naam komt van ‘nabuur’, een oud woord voor buur. Met Nabura geven bewoners samen vorm aan hun buurt.',
    mapCredit: 'Kaarten © Mapbox, © OpenStreetMap-bijdragers',
  },
  licenses: {
    title: 'Licenties',
    introduction: 'Nabura is gebouwd op dit opensourcewerk. Dank aan iedereen die eraan bijdroeg.',
    openTerms: 'Lees de volledige voorwaarden',
  },
  signOut: {
    label: 'Uitloggen',
    title: 'Uitloggen?',
    message:
      'Je privacyzones en concepten blijven op deze telefoon tot je terugkomt. Anderen die hier inloggen, zien ze niet.',
    unsent_one: '{{count}} item is niet verzonden. Het wacht hier tot je weer inlogt.',
    unsent_other: '{{count}} items zijn niet verzonden. Ze wachten hier tot je weer inlogt.',
  },
};
