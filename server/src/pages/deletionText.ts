import type { Language } from '@nabura/domain/users';

const ENGLISH_TEXT = {
  title: 'Delete your account',
  introduction: 'You don’t need the app for this. We’ll e-mail you a code to check that it’s you.',
  erasedHeading: 'What goes',
  erased:
    'Your profile, e-mail address, traces, questionnaire answers, likes and memberships are erased within 30 days. This can’t be undone.',
  keptHeading: 'What stays',
  kept: 'Your contributions and comments stay under “former member”, unless you choose to delete them too.',
  emailLabel: 'E-mail address',
  sendCode: 'Send me a code',
  codeSent: 'We’ve sent a six-digit code to',
  codeLabel: 'Code',
  deleteContent: 'Also delete my contributions and comments',
  confirm: 'Delete my account',
  restart: 'Ask for a new code',
  doneTitle: 'Request received',
  done: 'If this address had a Nabura account, it is now closed, and its data will be erased within 30 days.',
  emailInvalid: 'Enter a valid e-mail address.',
  codeInvalid: 'That code is wrong or has expired. Check it, or ask for a new one.',
  rateLimited: 'You’ve asked for too many codes. Try again later.',
  failed: 'Something went wrong on our side. Try again.',
};

export type DeletionText = typeof ENGLISH_TEXT;

export const DELETION_TEXT_BY_LANGUAGE: Record<Language, DeletionText> = {
  en: ENGLISH_TEXT,
  nl: {
    title: 'Je account verwijderen',
    introduction:
      'Je hebt de app hier niet voor nodig. We mailen je een code om te controleren of jij het bent.',
    erasedHeading: 'Wat verdwijnt',
    erased:
      'Je profiel, e-mailadres, routes, antwoorden op vragenlijsten, likes en lidmaatschappen worden binnen 30 dagen gewist. Dit kun je niet ongedaan maken.',
    keptHeading: 'Wat blijft',
    kept: 'Je bijdragen en reacties blijven staan onder ‘voormalig lid’, tenzij je ook die laat verwijderen.',
    emailLabel: 'E-mailadres',
    sendCode: 'Stuur mij een code',
    codeSent: 'We hebben een code van zes cijfers gestuurd naar',
    codeLabel: 'Code',
    deleteContent: 'Verwijder ook mijn bijdragen en reacties',
    confirm: 'Mijn account verwijderen',
    restart: 'Nieuwe code aanvragen',
    doneTitle: 'Verzoek ontvangen',
    done: 'Als dit adres een Nabura-account had, is dat nu gesloten. De gegevens worden binnen 30 dagen gewist.',
    emailInvalid: 'Vul een geldig e-mailadres in.',
    codeInvalid: 'Die code klopt niet of is verlopen. Controleer hem of vraag een nieuwe aan.',
    rateLimited: 'Je hebt te veel codes aangevraagd. Probeer het later opnieuw.',
    failed: 'Er ging bij ons iets mis. Probeer het opnieuw.',
  },
  de: {
    title: 'Dein Konto löschen',
    introduction:
      'Dafür brauchst du die App nicht. Wir schicken dir einen Code per E-Mail, um zu prüfen, ob du es bist.',
    erasedHeading: 'Was gelöscht wird',
    erased:
      'Dein Profil, deine E-Mail-Adresse, Routen, Fragebogenantworten, Likes und Mitgliedschaften werden innerhalb von 30 Tagen gelöscht. Das lässt sich nicht rückgängig machen.',
    keptHeading: 'Was bleibt',
    kept: 'Deine Beiträge und Kommentare bleiben unter „ehemaliges Mitglied“ stehen, außer du lässt auch sie löschen.',
    emailLabel: 'E-Mail-Adresse',
    sendCode: 'Code senden',
    codeSent: 'Ein sechsstelliger Code ist unterwegs an',
    codeLabel: 'Code',
    deleteContent: 'Auch meine Beiträge und Kommentare löschen',
    confirm: 'Mein Konto löschen',
    restart: 'Neuen Code anfordern',
    doneTitle: 'Anfrage erhalten',
    done: 'Falls zu dieser Adresse ein Nabura-Konto gehörte, ist es jetzt geschlossen. Die Daten werden innerhalb von 30 Tagen gelöscht.',
    emailInvalid: 'Gib eine gültige E-Mail-Adresse ein.',
    codeInvalid: 'Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.',
    rateLimited: 'Du hast zu viele Codes angefordert. Versuche es später noch einmal.',
    failed: 'Bei uns ist etwas schiefgegangen. Versuche es noch einmal.',
  },
  fr: {
    title: 'Supprimer votre compte',
    introduction:
      'Vous n’avez pas besoin de l’application. Nous vous envoyons un code par e-mail pour vérifier que c’est bien vous.',
    erasedHeading: 'Ce qui disparaît',
    erased:
      'Votre profil, votre adresse e-mail, vos tracés, vos réponses aux questionnaires, vos j’aime et vos adhésions sont effacés sous 30 jours. C’est définitif.',
    keptHeading: 'Ce qui reste',
    kept: 'Vos contributions et commentaires restent sous la mention «\u00A0ancien membre\u00A0», sauf si vous choisissez de les supprimer aussi.',
    emailLabel: 'Adresse e-mail',
    sendCode: 'Recevoir un code',
    codeSent: 'Nous avons envoyé un code à six chiffres à',
    codeLabel: 'Code',
    deleteContent: 'Supprimer aussi mes contributions et commentaires',
    confirm: 'Supprimer mon compte',
    restart: 'Demander un nouveau code',
    doneTitle: 'Demande reçue',
    done: 'Si un compte Nabura était lié à cette adresse, il est maintenant fermé. Ses données seront effacées sous 30 jours.',
    emailInvalid: 'Saisissez une adresse e-mail valide.',
    codeInvalid: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
    rateLimited: 'Vous avez demandé trop de codes. Réessayez plus tard.',
    failed: 'Un problème est survenu de notre côté. Réessayez.',
  },
};
