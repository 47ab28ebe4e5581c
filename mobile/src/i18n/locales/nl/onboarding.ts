export const onboarding = {
  welcome: {
    title: 'Geef samen je buurt vorm',
    message: 'Deel ideeën, zet de plekken die ertoe doen op de kaart en zie wat ervan komt.',
    email: 'E-mailadres',
    emailPlaceholder: 'jij@example.org',
    sendCode: 'Stuur mij een code',
    noPassword: 'Zonder wachtwoord',
  },
  code: {
    title: 'Kijk in je mail',
    message:
      'We hebben een code van zes cijfers gestuurd naar {{email}}. Die is 10 minuten geldig.',
    label: 'Code van zes cijfers',
    incomplete: 'Vul de zes cijfers uit de mail in',
    signIn: 'Inloggen',
    resend: 'Stuur een nieuwe code',
    resent: 'Er is een nieuwe code onderweg',
  },
  profile: {
    title: 'Leuk dat je er bent',
    message: 'Laat je buren weten wie je bent. Je e-mailadres zien ze nooit.',
    name: 'Je naam',
    namePlaceholder: 'Een voornaam is genoeg',
    addPhoto: 'Foto toevoegen',
    changePhoto: 'Foto wijzigen',
    choosePhoto: 'Foto kiezen',
    removePhoto: 'Foto verwijderen',
    crashReports: 'Crashrapporten sturen',
    crashReportsHint: 'Ze helpen ons fouten op te lossen, zonder je naam of locatie.',
    acceptTerms: 'Ik accepteer de huisregels en heb de privacyverklaring gelezen',
    termsRequired: 'Accepteer de huisregels om door te gaan',
    useOtherAddress: 'Ander e-mailadres gebruiken',
  },
  location: {
    title: 'Zie wat er om je heen gebeurt',
    nearby: {
      title: 'Vind projecten en ideeën in de buurt',
      message: 'Om ze op te zoeken ronden we je positie af op ongeveer een kilometer.',
    },
    foreground: {
      title: 'Alleen als de app open is',
      message: 'Nabura volgt je nooit op de achtergrond.',
    },
    home: {
      title: 'Waar je woont, blijft privé',
      message: 'Privacyzones houden je huis buiten de routes die je deelt.',
    },
  },
};
