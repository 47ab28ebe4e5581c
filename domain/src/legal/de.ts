import type { LegalDocuments } from './document';

export const GERMAN_DOCUMENTS: LegalDocuments = {
  privacy: {
    title: 'Datenschutz',
    introduction:
      'Nabura speichert, was du zum Mitmachen brauchst, und nicht mehr. Es gibt keine Werbung, und deine Daten werden nie verkauft.',
    sections: [
      {
        heading: 'Was wir speichern',
        paragraphs: [
          'Deine E-Mail-Adresse, deinen Namen, dein Profilfoto, falls du eines hinzufügst, und deine Einstellungen. Außerdem speichern wir, was du in der App tust: Projekte, bei denen du mitmachst, Beiträge, Kommentare, Likes, Antworten, Routen, Zu- und Absagen, gemeldete Verstöße, Blockierungen und Nachrichten an den Support.',
          'Damit erbringen wir den Dienst, für den du dich angemeldet hast. Versteckte Daten wie den Aufnahmeort entfernen wir aus jedem Foto.',
        ],
      },
      {
        heading: 'Wer was sieht',
        paragraphs: [
          'Alle Angemeldeten sehen deinen Namen, dein Profilfoto, deine Beiträge und Kommentare und zu welchen Veranstaltungen du (vielleicht) kommst. Deine E-Mail-Adresse sehen andere nie, auch die Projektleitung nicht.',
          'Die Projektleitung sieht, wer bei ihrem Projekt mitmacht, und kann dessen Beiträge und Fragebogenantworten exportieren. Deine Antworten tragen einen Code statt deines Namens, außer du gehörst zum Erhebungsteam.',
        ],
      },
      {
        heading: 'Dein Standort',
        paragraphs: [
          'Nabura nutzt deinen Standort nur, solange die App geöffnet ist. Um zu finden, was in der Nähe ist, sendet dein Handy eine auf etwa einen Kilometer gerundete Position, die wir nicht speichern. Eine Markierung, die du zu einem Beitrag oder einer Antwort setzt, wird genau gespeichert.',
          'Unter den Leuten in der Nähe erscheinst du nur, wenn du einschaltest, dass Nachbarn dich finden dürfen.',
        ],
      },
      {
        heading: 'Deine Routen',
        paragraphs: [
          'Privatzonen bleiben auf deinem Handy und werden vor dem Senden aus der Route geschnitten. Andere können deine Routen in der App nicht öffnen, aber wer den Server betreibt, kann lesen, was gesendet wurde.',
          'Die Muster im Viertel zeigen eine Stelle erst, wenn mindestens drei Personen dort vorbeigekommen sind. Deine Notizen zu einem Weg werden nie geteilt.',
        ],
      },
      {
        heading: 'Andere Unternehmen',
        paragraphs: [
          'Mapbox liefert die Karte und sieht dabei deine IP-Adresse und den Ausschnitt, den du ansiehst. Ein E-Mail-Dienst stellt Anmeldecodes und Support-Nachrichten zu. Nutzungsstatistiken für Mapbox und Absturzberichte für Firebase Crashlytics von Google werden nur mit deiner Zustimmung gesendet. Du kannst sie in den Einstellungen widerrufen.',
        ],
      },
      {
        heading: 'Wie lange wir speichern',
        paragraphs: [
          'Wir speichern deine Daten, bis du sie löschst. Ein Beitrag oder Kommentar, den du löschst, verschwindet sofort und wird nach 30 Tagen endgültig entfernt.',
          'Wenn du dein Konto löschst, entfernen wir dein Profil, deine Routen, Antworten und anderen persönlichen Daten innerhalb von 30 Tagen. Deine Beiträge und Kommentare bleiben unter „ehemaliges Mitglied“ stehen, außer du lässt auch sie löschen.',
        ],
      },
      {
        heading: 'Deine Rechte',
        paragraphs: [
          'In den Einstellungen kannst du dein Profil berichtigen, deine Daten herunterladen und dein Konto löschen. Wende dich an den Support, um der Nutzung deiner Daten zu widersprechen, sie einzuschränken oder eine Frage zu stellen. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.',
        ],
      },
    ],
  },
  rules: {
    title: 'Community-Regeln',
    introduction:
      'Du sprichst hier mit deinen Nachbarn. Wenn du Nabura nutzt, stimmst du diesen Regeln zu.',
    sections: [
      {
        heading: 'Sei freundlich',
        paragraphs: [
          'Kritisiere Ideen, nicht Menschen. Drohungen, Belästigung, Hass und Diskriminierung haben hier keinen Platz.',
        ],
      },
      {
        heading: 'Bleib lokal und ehrlich',
        paragraphs: [
          'Schreib über dein Viertel. Keine Werbung, kein Spam, keine falschen Meldungen, und gib dich nicht als jemand anderes aus. Nutze nur ein Konto.',
        ],
      },
      {
        heading: 'Achte die Privatsphäre',
        paragraphs: [
          'Teile keine Adressen, Kennzeichen oder erkennbaren Gesichter anderer ohne deren Erlaubnis. Veröffentliche nur Texte und Fotos, die du teilen darfst. Die Projektleitung darf sie in Berichten über ihr Projekt verwenden.',
        ],
      },
      {
        heading: 'Sorge für Sicherheit',
        paragraphs: [
          'Illegale, sexuelle oder gewalttätige Inhalte sind verboten. Alles, was Kinder missbraucht oder ausbeutet, wird entfernt und den Behörden gemeldet.',
          'Nabura ist kein Notdienst. Wenn jemand in Gefahr ist, ruf die 112 an.',
        ],
      },
      {
        heading: 'Wenn etwas nicht stimmt',
        paragraphs: [
          'Du kannst bei einem Beitrag, einem Kommentar oder einer Person einen Verstoß melden und jede Person blockieren. Gemeldete Verstöße gehen an die Projektleitung und den Support.',
          'Die Projektleitung kann Inhalte ausblenden und Personen aus ihrem Projekt ausschließen. Wird etwas von dir ausgeblendet, siehst du den Grund. Wende dich an den Support, wenn du nicht einverstanden bist.',
        ],
      },
    ],
  },
};
