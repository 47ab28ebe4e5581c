export const projects = {
  list: {
    search: 'Projekt nach Namen suchen',
    joined: 'Deine Projekte',
    nearby: 'In der Nähe',
    newest: 'Neueste Projekte',
    insideZone: 'du\u00A0bist\u00A0hier',
    locationTitle: 'Sieh, was in deiner Nähe ist',
    locationMessage: 'Ohne Standort kannst du nach Namen suchen oder eine Einladung nutzen.',
    emptyTitle: 'Hier gibt es noch keine Projekte',
    noOthersTitle: 'Keine weiteren Projekte hier',
    emptyMessage: 'Suche nach Namen, um weiter weg zu schauen, oder nutze eine Einladung.',
    noMatchTitle: 'Kein Projekt mit diesem Namen',
    noMatchMessage: 'Versuche einen Teil des Namens oder nutze deine Einladung.',
  },
  memberCount_one: '{{value}}\u00A0Nachbar',
  memberCount_other: '{{value}}\u00A0Nachbarn',
  figures: {
    memberCount_one: 'Nachbar',
    memberCount_other: 'Nachbarn',
    contributionCount_one: 'Beitrag',
    contributionCount_other: 'Beiträge',
    completedCount_one: 'umgesetzt',
    completedCount_other: 'umgesetzt',
  },
  professional: 'Professionell',
  roles: {
    member: 'Mitglied',
    surveyor: 'Erhebungsteam',
    organiser: 'Projektleitung',
  },
  statuses: {
    draft: 'Entwurf',
    active: 'Aktiv',
    closed: 'Beendet',
  },
  statusDescriptions: {
    draft: 'Nur die Projektleitung sieht das Projekt und seine Inhalte.',
    active: 'Alle können das Projekt finden und mitmachen.',
    closed: 'Alles bleibt lesbar, aber es kommt nichts Neues hinzu.',
  },
  statusChanges: {
    draft: {
      title: 'Wieder zum Entwurf machen?',
      confirm: 'Projekt verbergen',
      done: 'Das Projekt ist wieder ein Entwurf',
    },
    active: {
      title: 'Das Projekt für alle öffnen?',
      confirm: 'Projekt veröffentlichen',
      done: 'Das Projekt ist offen. Lade jetzt deine Nachbarn ein!',
    },
    closed: {
      title: 'Das Projekt beenden?',
      confirm: 'Projekt beenden',
      done: 'Das Projekt ist jetzt beendet',
    },
  },
  support: {
    title: 'Starte dein eigenes Projekt',
    message:
      'Jedes Projekt hat eine Projektleitung. Erzähl uns von deinem Vorhaben, und wir helfen dir beim Start.',
    contact: 'Support kontaktieren',
  },
  detail: {
    welcome: 'Willkommen bei {{project}}',
    contribute: 'Beitragen',
    invite: 'Einladen',
    bannedTitle: 'Du kannst hier nicht mitmachen',
    bannedMessage: 'Die Projektleitung hat dich ausgeschlossen. Mitlesen kannst du weiterhin.',
    closedTitle: 'Dieses Projekt ist beendet',
    draftTitle: 'Noch nicht veröffentlicht',
  },
  leave: {
    action: 'Projekt verlassen',
    title: '{{project}} verlassen?',
    message: 'Deine Beiträge bleiben, und du kannst später wieder mitmachen.',
    finalMessage:
      'Deine Beiträge bleiben. Du kannst erst wieder mitmachen, wenn das Projekt geöffnet wird.',
    confirm: 'Verlassen',
    done: 'Du hast {{project}} verlassen',
  },
  tools: {
    title: 'Projekt verwalten',
    summary: 'Überblick, Leute, Aktivitäten und Exporte',
  },
  form: {
    create: 'Projekt erstellen',
  },
  zone: {
    title: 'Projektgebiet',
  },
};
