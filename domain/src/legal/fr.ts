import type { LegalDocuments } from './document';

export const FRENCH_DOCUMENTS: LegalDocuments = {
  privacy: {
    title: 'Confidentialité',
    introduction:
      'Nabura conserve ce qu’il faut pour vous permettre de participer, rien de plus. Il n’y a pas de publicité et vos données ne sont jamais vendues.',
    sections: [
      {
        heading: 'Ce que nous conservons',
        paragraphs: [
          'Votre adresse e-mail, votre nom, votre photo de profil si vous en ajoutez une, et vos réglages. Nous conservons aussi ce que vous faites dans l’application\u00A0: projets rejoints, contributions, commentaires, j’aime, réponses, tracés, participations aux événements, abus signalés, blocages et messages à l’assistance.',
          'Ces données servent à fournir le service que vous avez demandé. Nous retirons de chaque photo les données cachées, comme le lieu de prise de vue. Pour éviter les usages abusifs, nous comptons pendant environ un jour les demandes de code, sous une forme illisible de votre adresse e-mail et de votre adresse IP.',
        ],
      },
      {
        heading: 'Qui voit quoi',
        paragraphs: [
          'Toute personne connectée voit votre nom, votre photo de profil, vos contributions et commentaires, et les événements auxquels vous irez ou irez peut-être. Quand vous aimez une contribution, son auteur voit votre nom. Les autres utilisateurs ne voient jamais votre adresse e-mail, les organisateurs non plus.',
          'Les organisateurs voient qui a rejoint leur projet et peuvent en exporter les contributions et les réponses aux questionnaires. Vos réponses portent un code à la place de votre nom, sauf dans une enquête, que les enquêteurs remplissent sous leur propre nom.',
          'L’assistance voit votre nom et votre adresse e-mail avec chaque message envoyé et chaque abus signalé. Les organisateurs ne voient pas qui a signalé un abus.',
        ],
      },
      {
        heading: 'Votre position',
        paragraphs: [
          'Nabura n’utilise votre position que lorsque l’application est ouverte. Pour trouver ce qui est proche, votre téléphone envoie une position arrondie à environ un kilomètre, que nous ne conservons pas.',
          'Un repère enregistré avec une contribution ou une réponse est conservé tel quel, de même que la position d’une réponse à une enquête. Pendant que vous rédigez une contribution, son repère est déjà envoyé pour chercher l’adresse et les contributions similaires, sauf s’il se trouve dans une zone privée.',
          'Vous n’apparaissez parmi les voisins à proximité que si vous activez «\u00A0Mes voisins peuvent me trouver\u00A0».',
        ],
      },
      {
        heading: 'Vos tracés',
        paragraphs: [
          'Les zones privées restent sur votre téléphone et sont retirées du tracé avant son envoi. Aucun autre utilisateur ne peut ouvrir vos tracés, mais les personnes qui gèrent le serveur peuvent lire ce qui a été envoyé.',
          'Les flux du quartier, que les organisateurs peuvent exporter, ne montrent un endroit que si au moins trois personnes y sont passées. Le motif et le ressenti des trajets demandent eux aussi les réponses de trois personnes. Aucun autre utilisateur ne voit vos notes sur un trajet.',
        ],
      },
      {
        heading: 'Autres entreprises',
        paragraphs: [
          'Mapbox fournit la carte et voit donc votre adresse IP et la zone que vous regardez. Un service de messagerie vous envoie vos codes et transmet à l’assistance vos messages et les abus que vous signalez.',
          'Deux choses ne sont envoyées qu’avec votre accord\u00A0: l’usage de la carte, avec votre position précise, à Mapbox, et les rapports de plantage, avec le modèle de votre téléphone et un identifiant aléatoire, à Firebase Crashlytics de Google. Vous pouvez changer d’avis dans les réglages.',
        ],
      },
      {
        heading: 'Durée de conservation',
        paragraphs: [
          'Nous conservons vos données jusqu’à ce que vous les supprimiez. Une contribution ou un commentaire que vous supprimez disparaît aussitôt, puis est effacé après 30 jours. Une sauvegarde peut contenir des données effacées pendant 30 jours de plus au maximum.',
          'Si vous supprimez votre compte, nous effaçons votre profil, vos tracés, vos réponses et vos autres données personnelles sous 30 jours. Vos contributions et commentaires restent sous la mention «\u00A0ancien membre\u00A0», sauf si vous choisissez de les supprimer aussi. Les e-mails déjà reçus par l’assistance ne sont pas effacés automatiquement\u00A0: demandez-lui de les supprimer.',
        ],
      },
      {
        heading: 'Vos droits',
        paragraphs: [
          'Dans les réglages, vous pouvez corriger votre profil, télécharger vos données et supprimer votre compte. Contactez l’assistance pour vous opposer à une utilisation de vos données, la limiter ou poser une question. Vous pouvez aussi saisir l’autorité de protection des données de votre pays.',
        ],
      },
    ],
  },
  rules: {
    title: 'Règles de la communauté',
    introduction: 'Ici, vous parlez à vos voisins. En utilisant Nabura, vous acceptez ces règles.',
    sections: [
      {
        heading: 'Soyez aimable',
        paragraphs: [
          'Critiquez les idées, pas les personnes. Les menaces, le harcèlement, la haine et la discrimination n’ont pas leur place ici.',
        ],
      },
      {
        heading: 'Parlez du quartier, honnêtement',
        paragraphs: [
          'Publiez sur votre quartier. Pas de publicité ni de spam, pas de faux signalements, et ne vous faites pas passer pour quelqu’un d’autre. N’utilisez qu’un seul compte.',
        ],
      },
      {
        heading: 'Respectez la vie privée',
        paragraphs: [
          'Ne partagez pas l’adresse, la plaque d’immatriculation ou le visage d’une autre personne sans son accord. Ne publiez que des textes et des photos que vous avez le droit de partager. Les organisateurs peuvent les reprendre dans les rapports sur leur projet.',
        ],
      },
      {
        heading: 'Veillez à la sécurité de tous',
        paragraphs: [
          'Les contenus illégaux, sexuels ou violents sont interdits. Tout ce qui relève de l’abus ou de l’exploitation d’enfants est retiré et signalé aux autorités.',
          'Nabura n’est pas un service d’urgence. Si quelqu’un est en danger, appelez le 112.',
        ],
      },
      {
        heading: 'En cas de problème',
        paragraphs: [
          'Vous pouvez signaler un abus depuis une contribution, un commentaire ou un profil, et bloquer qui vous voulez. Les abus signalés sont transmis aux organisateurs du projet et à l’assistance.',
          'Les organisateurs peuvent masquer un contenu et exclure une personne de leur projet. Si l’un de vos contenus est masqué, vous en voyez la raison. Contactez l’assistance en cas de désaccord.',
        ],
      },
    ],
  },
};
