import type { LegalDocuments } from './document';

export const DUTCH_DOCUMENTS: LegalDocuments = {
  privacy: {
    title: 'Privacyverklaring',
    introduction:
      'Nabura bewaart wat nodig is om mee te doen, en niet meer. Er zijn geen advertenties en je gegevens worden nooit verkocht.',
    sections: [
      {
        heading: 'Wat we bewaren',
        paragraphs: [
          'Je e-mailadres, je naam, je profielfoto als je die toevoegt, en je instellingen. We bewaren ook wat je in de app doet: projecten waaraan je meedoet, bijdragen, reacties, likes, antwoorden, routes, aanmeldingen voor evenementen, rapportages, blokkeringen en berichten aan support.',
          'Daarmee leveren we de dienst waarvoor je je hebt aangemeld. Verborgen gegevens, zoals de locatie, halen we uit elke foto. Tegen misbruik tellen we ongeveer een dag lang hoe vaak er een code is aangevraagd, onder een onleesbaar gemaakte vorm van je e-mailadres en IP-adres.',
        ],
      },
      {
        heading: 'Wie wat ziet',
        paragraphs: [
          'Iedereen die is ingelogd ziet je naam, je profielfoto, je bijdragen en reacties, en naar welke evenementen je (misschien) gaat. Geef je een bijdrage een like, dan ziet de schrijver je naam. Andere gebruikers zien je e-mailadres nooit, ook organisatoren niet.',
          'Organisatoren zien wie aan hun project meedoet en kunnen de bijdragen en de antwoorden op vragenlijsten exporteren. Bij je antwoorden staat een code in plaats van je naam, behalve bij een veldonderzoek: dat vullen veldwerkers onder hun eigen naam in.',
          'Support ziet je naam en e-mailadres bij elk bericht en elke rapportage die je stuurt. Organisatoren zien niet wie iets heeft gerapporteerd.',
        ],
      },
      {
        heading: 'Je locatie',
        paragraphs: [
          'Nabura gebruikt je locatie alleen als de app open is. Om te vinden wat dichtbij is, stuurt je telefoon een positie die is afgerond op ongeveer een kilometer. Die bewaren we niet.',
          'Een pin die je bij een bijdrage of antwoord opslaat, bewaren we wel precies, net als de positie van een inzending bij veldonderzoek. Terwijl je een bijdrage schrijft, wordt de pin al verstuurd om het adres en vergelijkbare bijdragen op te zoeken, tenzij hij in een privacyzone staat.',
          'Je staat alleen bij mensen in de buurt als je ‘Buren mogen mij vinden’ aanzet.',
        ],
      },
      {
        heading: 'Je routes',
        paragraphs: [
          'Privacyzones blijven op je telefoon en worden uit een route geknipt voordat die wordt verstuurd. Geen andere gebruiker kan je routes openen, maar de beheerders van de server kunnen lezen wat is verstuurd.',
          'Buurtpatronen, die organisatoren kunnen exporteren, tonen een plek pas als er minstens drie mensen zijn langsgekomen. Ook voor het doel en het gevoel van tochten zijn antwoorden van drie mensen nodig. Geen andere gebruiker ziet je notities bij een tocht.',
        ],
      },
      {
        heading: 'Andere bedrijven',
        paragraphs: [
          'Mapbox levert de kaart en ziet daardoor je IP-adres en het gebied dat je bekijkt. Een e-maildienst bezorgt je codes, en brengt je berichten en rapportages naar support.',
          'Twee dingen worden alleen verstuurd als je dat goedvindt: kaartgebruik, met je precieze locatie, naar Mapbox, en crashrapporten, met het model van je telefoon en een willekeurig nummer, naar Firebase Crashlytics van Google. Je kunt dat wijzigen in Instellingen.',
        ],
      },
      {
        heading: 'Hoe lang we het bewaren',
        paragraphs: [
          'We bewaren je gegevens tot je ze verwijdert. Een bijdrage of reactie die je verwijdert, verdwijnt meteen en wordt na 30 dagen gewist. Gewiste gegevens kunnen nog hoogstens 30 dagen in een back-up staan.',
          'Verwijder je je account, dan wissen we je profiel, routes, antwoorden en andere persoonsgegevens binnen 30 dagen. Je bijdragen en reacties blijven staan onder ‘voormalig lid’, tenzij je ook die laat verwijderen. E-mails die support al heeft ontvangen, worden niet automatisch gewist: vraag support om ze te verwijderen.',
        ],
      },
      {
        heading: 'Je rechten',
        paragraphs: [
          'In Instellingen kun je je profiel aanpassen, je gegevens downloaden en je account verwijderen. Neem contact op met support om bezwaar te maken, het gebruik van je gegevens te beperken of een vraag te stellen. Je kunt ook een klacht indienen bij de privacytoezichthouder van je land.',
        ],
      },
    ],
  },
  rules: {
    title: 'Huisregels',
    introduction:
      'Je praat hier met je buren. Door Nabura te gebruiken ga je akkoord met deze regels.',
    sections: [
      {
        heading: 'Wees aardig',
        paragraphs: [
          'Heb kritiek op ideeën, niet op mensen. Voor bedreiging, pesten, haat of discriminatie is hier geen plaats.',
        ],
      },
      {
        heading: 'Houd het lokaal en eerlijk',
        paragraphs: [
          'Schrijf over je buurt. Geen reclame of spam, geen valse meldingen, en doe je niet voor als iemand anders. Gebruik één account.',
        ],
      },
      {
        heading: 'Respecteer privacy',
        paragraphs: [
          'Deel geen adressen, kentekens of herkenbare gezichten van anderen zonder hun toestemming. Plaats alleen teksten en foto’s die je mag delen. Organisatoren mogen ze gebruiken in verslagen over hun project.',
        ],
      },
      {
        heading: 'Houd het veilig',
        paragraphs: [
          'Illegale, seksuele of gewelddadige inhoud is verboden. Alles wat met misbruik of uitbuiting van kinderen te maken heeft, wordt verwijderd en gemeld bij de autoriteiten.',
          'Nabura is geen hulpdienst. Is iemand in gevaar, bel dan 112.',
        ],
      },
      {
        heading: 'Als er iets mis is',
        paragraphs: [
          'Je kunt een bijdrage, reactie of persoon rapporteren, en je kunt iedereen blokkeren. Rapportages gaan naar de organisatoren van het project en naar support.',
          'Organisatoren kunnen inhoud verbergen en mensen uitsluiten van hun project. Wordt iets van jou verborgen, dan zie je waarom. Ben je het er niet mee eens, neem dan contact op met support.',
        ],
      },
    ],
  },
};
