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
          'Damit erbringen wir den Dienst, für den du dich angemeldet hast. Versteckte Daten wie den Aufnahmeort entfernen wir aus jedem Foto. Zum Schutz vor Missbrauch zählen wir etwa einen Tag lang, wie oft ein Code angefordert wird, unter einer unkenntlich gemachten Form deiner E-Mail- und IP-Adresse.',
        ],
      },
      {
        heading: 'Wer was sieht',
        paragraphs: [
          'Alle Angemeldeten sehen deinen Namen, dein Profilfoto, deine Beiträge und Kommentare und zu welchen Veranstaltungen du (vielleicht) kommst. Gibst du einem Beitrag ein Like, sieht die Person, die ihn verfasst hat, deinen Namen. Deine E-Mail-Adresse sehen andere nie, auch die Projektleitung nicht.',
          'Die Projektleitung sieht, wer bei ihrem Projekt mitmacht, und kann dessen Beiträge und Fragebogenantworten exportieren. Deine Antworten tragen einen Code statt deines Namens, außer bei einer Erhebung: Dort antwortet das Erhebungsteam mit Namen.',
          'Der Support sieht bei jeder Nachricht und jedem gemeldeten Verstoß deinen Namen und deine E-Mail-Adresse. Die Projektleitung sieht nicht, wer einen Verstoß gemeldet hat.',
        ],
      },
      {
        heading: 'Dein Standort',
        paragraphs: [
          'Nabura nutzt deinen Standort nur, solange die App geöffnet ist. Um zu finden, was in der Nähe ist, sendet dein Handy einen auf etwa einen Kilometer gerundeten Standort, den wir nicht speichern.',
          'Den Pin eines Beitrags oder einer Antwort speichern wir genau, ebenso den Standort einer Antwort in einer Erhebung. Schon während du einen Beitrag schreibst, wird sein Pin gesendet, um die Adresse und ähnliche Beiträge zu finden, außer er liegt in einer Privatzone.',
          'Unter den Leuten in der Nähe erscheinst du nur, wenn du „Nachbarn dürfen mich finden“ einschaltest.',
        ],
      },
      {
        heading: 'Deine Routen',
        paragraphs: [
          'Privatzonen bleiben auf deinem Handy und werden vor dem Senden aus der Route geschnitten. Andere können deine Routen in der App nicht öffnen, aber wer den Server betreibt, kann lesen, was gesendet wurde.',
          'Die Muster im Viertel, die die Projektleitung exportieren kann, zeigen eine Stelle erst, wenn mindestens drei Personen dort vorbeigekommen sind. Auch Zweck und Gefühl erscheinen erst, wenn drei Personen geantwortet haben. Deine Notizen zu einem Weg sieht in der App niemand außer dir.',
        ],
      },
      {
        heading: 'Andere Unternehmen',
        paragraphs: [
          'Mapbox liefert die Karte und sieht dabei deine IP-Adresse und den Ausschnitt, den du ansiehst. Ein E-Mail-Dienst stellt dir deine Codes zu und dem Support deine Nachrichten und gemeldeten Verstöße.',
          'Zwei Dinge werden nur gesendet, wenn du zustimmst: die Kartennutzung mit deinem genauen Standort an Mapbox und Absturzberichte mit deinem Handymodell und einer zufälligen Kennung an Firebase Crashlytics von Google. Du kannst deine Zustimmung in den Einstellungen widerrufen.',
        ],
      },
      {
        heading: 'Wie lange wir speichern',
        paragraphs: [
          'Wir speichern deine Daten, bis du sie löschst. Ein Beitrag oder Kommentar, den du löschst, verschwindet sofort und wird nach 30 Tagen endgültig entfernt. In einer Sicherungskopie können entfernte Daten bis zu 30 Tage länger liegen.',
          'Wenn du dein Konto löschst, entfernen wir dein Profil, deine Routen, Antworten und anderen persönlichen Daten innerhalb von 30 Tagen. Deine Beiträge und Kommentare bleiben unter „ehemaliges Mitglied“ stehen, außer du lässt auch sie löschen. E-Mails, die der Support schon erhalten hat, werden nicht automatisch gelöscht. Wende dich dafür an den Support.',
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
          'Illegale und sexuelle Inhalte sowie Gewaltdarstellungen sind verboten. Alles, was mit Missbrauch oder Ausbeutung von Kindern zu tun hat, wird entfernt und den Behörden gemeldet.',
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
