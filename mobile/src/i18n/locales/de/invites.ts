export const invites = {
  entry: {
    title: 'Einladung nutzen',
    message:
      'Du hast eine Einladung von nebenan oder per Brief? Scanne den QR-Code oder gib den Code ein.',
    scan: 'QR-Code scannen',
    code: 'Einladungscode',
    codePlaceholder: 'ABCD 2345',
    codeInvalid: 'Ein Einladungscode hat {{length}} Buchstaben und Ziffern',
  },
  projectLink: {
    title: 'Projekt teilen',
    question: 'Brief oder Plakat drucken?',
    summary: 'Link und QR-Code, die nie ablaufen',
    explanation:
      'Dieser Link läuft nie ab und eignet sich für Briefe und Plakate. Er öffnet das Projekt, und wer mag, macht mit.',
    saveQrCode: 'QR-Code speichern',
    share: 'Link teilen',
  },
  title: 'Nachbarn einladen',
  explanation: 'Für alle gültig bis {{date}}',
  qrCode: 'QR-Code',
  draftNote: 'Dieser Link funktioniert, sobald du das Projekt veröffentlichst.',
  share: 'Einladung teilen',
  shareMessage:
    'Mach mit bei „{{project}}“ auf Nabura, mit dem Code {{code}} oder diesem Link: {{url}}',
  revoke: {
    replace: 'Durch neuen Code ersetzen',
    title: 'Diese Einladung widerrufen?',
    message: 'Link und Code funktionieren dann nicht mehr. Wer schon dabei ist, bleibt Mitglied.',
    confirm: 'Widerrufen',
    done: '{{code}} gilt nicht mehr',
  },
  list: {
    title: 'Aktive Einladungen',
    until: 'Bis {{date}}',
    revoke: '{{code}} widerrufen',
    emptyTitle: 'Keine aktiven Einladungen',
    emptyMessage: 'Eine Einladung steht hier, bis sie abläuft oder widerrufen wird.',
  },
  scanner: {
    instruction: 'Richte die Kamera auf den QR-Code',
    otherCode: 'Dieser QR-Code ist keine Nabura-Einladung',
    denied: 'Der Kamerazugriff ist aus, aber du kannst den Code eingeben.',
    unavailable: 'Die Kamera ist nicht verfügbar, aber du kannst den Code eingeben.',
  },
  invalid: {
    message:
      'Vielleicht ist sie abgelaufen, oder du hast dich vertippt. Frag nach einer neuen oder suche das Projekt selbst.',
    changeCode: 'Anderen Code nutzen',
  },
};
