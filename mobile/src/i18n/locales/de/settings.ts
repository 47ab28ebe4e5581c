export const settings = {
  title: 'Einstellungen',
  summary: 'Sprache, Mitteilungen und Privatsphäre',
  sections: {
    general: 'Allgemein',
    privacy: 'Privatsphäre',
    help: 'Hilfe',
    data: 'Deine Daten',
  },
  theme: {
    label: 'Darstellung',
    description: '„System“ folgt deinem Handy',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  notifications: {
    title: 'Mitteilungen',
    enabledCount: '{{value}} von {{total}} eingeschaltet',
    inApp: 'In den Neuigkeiten',
    local: 'Auf deinem Handy',
    moderationNote: 'Du erfährst immer, wenn etwas von dir aus- oder wieder eingeblendet wird.',
    comments: {
      label: 'Kommentare',
      description: 'Zu deinen Beiträgen und in deinen Diskussionen',
    },
    likes: {
      label: 'Likes',
      description: 'Wenn jemandem dein Beitrag gefällt',
    },
    reviews: {
      label: 'Offizielle Antworten',
      description: 'Zu dem, was du gepostet oder gelikt hast',
    },
    projectActivity: {
      label: 'Neues aus Projekten',
      description: 'Veranstaltungen, Challenges und Fragebögen',
    },
    reminders: {
      label: 'Erinnerungen',
      description: 'Bevor eine Veranstaltung beginnt oder etwas endet',
    },
    zoneAlerts: {
      label: 'Im Projektgebiet',
      description: 'Einmal pro Tag und Projekt, wenn die App offen ist',
    },
  },
  privacyZones: {
    label: 'Privatzonen',
    description: 'Orte, die nicht in deinen Routen erscheinen',
  },
  mapTelemetry: {
    label: 'Kartennutzung teilen',
    description:
      'Sendet deinen genauen Standort und deine Kartennutzung an Mapbox, um die Karten zu verbessern.',
  },
  support: {
    title: 'Support kontaktieren',
    description: 'Stell eine Frage oder schildere ein Problem',
    heading: 'Wie können wir helfen?',
    replyAddress: 'Wir antworten per E-Mail an {{email}}.',
    body: 'Deine Nachricht',
    placeholder: 'Was ist passiert, oder was möchtest du wissen?',
    sent: 'Danke, deine Nachricht wurde gesendet',
  },
  download: {
    label: 'Meine Daten herunterladen',
    description: 'Eine Datei, mit deinen Fotos',
    preparing: 'Deine Datei wird erstellt…',
  },
  deletion: {
    title: 'Mein Konto löschen',
    description: 'Löschung deiner Daten beantragen',
    introduction:
      'Dein Konto wird sofort geschlossen, und deine Daten werden innerhalb von 30 Tagen gelöscht.',
    erasedTitle: 'Was gelöscht wird',
    retainedTitle: 'Was bleibt',
    items: {
      profile: 'Dein Name, dein Foto und deine E-Mail-Adresse',
      responses: 'Deine Routen und Antworten auf Fragebögen',
      participation: 'Deine Mitgliedschaften, Likes, Zusagen und Nachrichten an den Support',
      device: 'Deine Privatzonen, Entwürfe und nicht gesendeten Einträge auf diesem Handy',
    },
    retainedContent:
      'Deine Beiträge und Kommentare, unter „ehemaliges Mitglied“, damit Diskussionen verständlich bleiben.',
    erasedContent:
      'Keiner deiner Beiträge und Kommentare. Sie verschwinden sofort, mit ihren Fotos.',
    includeContent: 'Auch meine Beiträge und Kommentare löschen',
    organiserMessage:
      'Projekte und ihre Veranstaltungen bleiben, aber ohne Projektleitung wird ein Projekt beendet. Ernenne vorher eine weitere Person.',
    confirmTitle: 'Dein Konto endgültig löschen?',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto ist geschlossen. Danke fürs Mitmachen.',
    organiserTitle_one: 'Du leitest {{count}} Projekt',
    organiserTitle_other: 'Du leitest {{count}} Projekte',
    confirmRetaining:
      'Dein Profil und deine persönlichen Daten werden gelöscht. Deine Beiträge und Kommentare bleiben, ohne deinen Namen. Das lässt sich nicht rückgängig machen.',
    confirmErasing:
      'Dein Profil, deine persönlichen Daten, Beiträge und Kommentare werden alle gelöscht. Das lässt sich nicht rückgängig machen.',
  },
  about: {
    title: 'Über Nabura',
    description: 'Datenschutz, Regeln und Lizenzen',
    version: 'Version {{version}}',
    message:
      'Der Name kommt von „nabuur“, einem alten Wort für Nachbar. Mit Nabura gestalten Menschen gemeinsam ihr Viertel.',
    mapCredit: 'Karten © Mapbox, © OpenStreetMap-Mitwirkende',
  },
  licenses: {
    title: 'Lizenzen',
    introduction:
      'Nabura baut auf dieser Open-Source-Arbeit auf. Danke an alle, die dazu beigetragen haben.',
    openTerms: 'Vollständige Bedingungen lesen',
  },
  signOut: {
    label: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Privatzonen und Entwürfe bleiben bis zu deiner Rückkehr auf diesem Handy. Wer sich sonst anmeldet, sieht sie nicht.',
    unsent_one:
      '{{count}} Eintrag wurde noch nicht gesendet. Er wartet hier, bis du dich wieder anmeldest.',
    unsent_other:
      '{{count}} Einträge wurden noch nicht gesendet. Sie warten hier, bis du dich wieder anmeldest.',
  },
};
