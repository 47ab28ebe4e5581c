import type { Language } from '@nabura/domain/users';

const ENGLISH_TEXT = {
  invited: 'You’re invited to join this neighbourhood project.',
  closed: 'This project is closed, but you can still read what came of it.',
  openApp: 'Open in Nabura',
  installHeading: 'Don’t have the app yet?',
  enterCode:
    'Install Nabura from your app store and sign in. Open Projects, tap the QR button and type this code:',
  searchProject:
    'Install Nabura from your app store and sign in. Then open this link again, or search for the name under Projects.',
  invalidTitle: 'Invite no longer valid',
  invalid: 'Ask for a new invite, or search for the project by name in the Nabura app.',
  unavailableTitle: 'Project not available',
  unavailable: 'It may not be published yet. Check the link, or try again later.',
};

export const PROJECT_TEXT_BY_LANGUAGE: Record<Language, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  nl: {
    invited: 'Je bent uitgenodigd om mee te doen aan dit buurtproject.',
    closed: 'Dit project is gesloten, maar je kunt nog lezen wat het opleverde.',
    openApp: 'Openen in Nabura',
    installHeading: 'Heb je de app nog niet?',
    enterCode:
      'Installeer Nabura uit je appwinkel en log in. Open ‘Projecten’, tik op de QR-knop en typ deze code:',
    searchProject:
      'Installeer Nabura uit je appwinkel en log in. Open daarna deze link opnieuw, of zoek de naam onder ‘Projecten’.',
    invalidTitle: 'Uitnodiging niet meer geldig',
    invalid: 'Vraag om een nieuwe uitnodiging, of zoek het project op naam in de Nabura-app.',
    unavailableTitle: 'Project niet beschikbaar',
    unavailable: 'Misschien is het nog niet gepubliceerd. Controleer de link of probeer het later.',
  },
  de: {
    invited: 'Du bist eingeladen, bei diesem Nachbarschaftsprojekt mitzumachen.',
    closed: 'Dieses Projekt ist beendet, aber du kannst nachlesen, was daraus wurde.',
    openApp: 'In Nabura öffnen',
    installHeading: 'Du hast die App noch nicht?',
    enterCode:
      'Installiere Nabura aus deinem App-Store und melde dich an. Öffne „Projekte“, tippe auf das QR-Symbol und gib diesen Code ein:',
    searchProject:
      'Installiere Nabura aus deinem App-Store und melde dich an. Öffne dann diesen Link erneut oder suche den Namen unter „Projekte“.',
    invalidTitle: 'Einladung nicht mehr gültig',
    invalid: 'Frag nach einer neuen Einladung oder suche in Nabura nach dem Projektnamen.',
    unavailableTitle: 'Projekt nicht verfügbar',
    unavailable:
      'Vielleicht ist es noch nicht veröffentlicht. Prüfe den Link oder versuche es später.',
  },
  fr: {
    invited: 'Vous avez reçu une invitation à rejoindre ce projet de quartier.',
    closed: 'Ce projet est clos, mais vous pouvez encore en consulter les résultats.',
    openApp: 'Ouvrir dans Nabura',
    installHeading: 'Pas encore l’application\u00A0?',
    enterCode:
      'Installez Nabura depuis votre boutique d’applications et connectez-vous. Ouvrez «\u00A0Projets\u00A0», touchez le bouton QR et saisissez ce code\u00A0:',
    searchProject:
      'Installez Nabura depuis votre boutique d’applications et connectez-vous. Rouvrez ensuite ce lien, ou cherchez le nom dans «\u00A0Projets\u00A0».',
    invalidTitle: 'Cette invitation n’est plus valable',
    invalid: 'Demandez une nouvelle invitation, ou cherchez le projet par son nom dans Nabura.',
    unavailableTitle: 'Projet indisponible',
    unavailable: 'Il n’est peut-être pas encore publié. Vérifiez le lien ou réessayez plus tard.',
  },
};
