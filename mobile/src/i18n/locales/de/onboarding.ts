export const onboarding = {
  welcome: {
    title: 'Dein Viertel, gemeinsam gestaltet',
    message: 'Teile Ideen, zeig Orte, die dir wichtig sind, und sieh, was daraus wird.',
    email: 'E-Mail-Adresse',
    emailPlaceholder: 'du@example.org',
    sendCode: 'Code senden',
    noPassword: 'Ohne Passwort',
  },
  code: {
    title: 'Schau in dein Postfach',
    message: 'Wir haben einen sechsstelligen Code an {{email}} geschickt. Er gilt 10 Minuten.',
    label: 'Sechsstelliger Code',
    incomplete: 'Gib die sechs Ziffern aus der E-Mail ein',
    signIn: 'Anmelden',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs',
  },
  profile: {
    title: 'Schön, dass du da bist',
    message: 'Zeig deinen Nachbarn, wer du bist. Deine E-Mail-Adresse sehen sie nie.',
    name: 'Dein Name',
    namePlaceholder: 'Ein Vorname reicht',
    addPhoto: 'Foto hinzufügen',
    changePhoto: 'Foto ändern',
    choosePhoto: 'Foto auswählen',
    removePhoto: 'Foto entfernen',
    crashReports: 'Absturzberichte senden',
    crashReportsHint: 'Sie helfen uns, Fehler zu beheben, und enthalten weder Namen noch Standort.',
    acceptTerms: 'Ich akzeptiere die Community-Regeln und habe die Datenschutzhinweise gelesen',
    termsRequired: 'Akzeptiere die Regeln, um fortzufahren',
    useOtherAddress: 'Andere E-Mail-Adresse verwenden',
  },
  location: {
    title: 'Sieh, was um dich herum passiert',
    nearby: {
      title: 'Finde Projekte und Ideen in der Nähe',
      message: 'Für die Suche wird dein Standort auf etwa einen Kilometer gerundet.',
    },
    foreground: {
      title: 'Nur solange die App offen ist',
      message: 'Nabura ortet dich nie im Hintergrund.',
    },
    home: {
      title: 'Dein Zuhause bleibt privat',
      message: 'Privatzonen halten es aus den Routen heraus, die du teilst.',
    },
  },
};
