export const invites = {
  entry: {
    title: 'Utiliser une invitation',
    message:
      'Vous avez reçu une invitation d’un voisin ou par courrier\u00A0? Scannez son code QR ou saisissez le code.',
    scan: 'Scanner le code QR',
    code: 'Code d’invitation',
    codePlaceholder: 'ABCD 2345',
    codeInvalid: 'Un code d’invitation compte {{length}} lettres et chiffres',
  },
  projectLink: {
    title: 'Partager le projet',
    question: 'Une lettre ou une affiche\u00A0?',
    summary: 'Un lien et un code QR permanents',
    explanation:
      'Ce lien n’expire jamais et convient aux lettres et aux affiches. Il ouvre le projet, que chacun peut rejoindre.',
    saveQrCode: 'Enregistrer le code QR',
    share: 'Partager le lien',
  },
  title: 'Inviter des voisins',
  explanation: 'Valable pour tous jusqu’au {{date}}',
  qrCode: 'Code QR',
  draftNote: 'Ce lien fonctionnera dès la publication du projet.',
  share: 'Partager l’invitation',
  shareMessage:
    'Rejoignez «\u00A0{{project}}\u00A0» sur Nabura avec le code {{code}} ou ce lien\u00A0: {{url}}',
  revoke: {
    replace: 'Révoquer et créer un autre code',
    title: 'Révoquer cette invitation\u00A0?',
    message:
      'Son lien et son code ne fonctionneront plus. Les personnes déjà inscrites restent membres.',
    confirm: 'Révoquer',
    done: '{{code}} ne fonctionne plus',
  },
  list: {
    title: 'Invitations en cours',
    until: 'Jusqu’au {{date}}',
    revoke: 'Révoquer {{code}}',
    emptyTitle: 'Aucune invitation en cours',
    emptyMessage: 'Une invitation reste ici jusqu’à son expiration ou sa révocation.',
  },
  scanner: {
    instruction: 'Visez le code QR',
    otherCode: 'Ce code QR n’est pas une invitation Nabura',
    denied: 'L’accès à l’appareil photo est désactivé, mais vous pouvez saisir le code.',
    unavailable: 'L’appareil photo est indisponible, mais vous pouvez saisir le code.',
  },
  invalid: {
    message:
      'Elle a peut-être expiré ou été mal saisie. Demandez-en une autre, ou cherchez le projet.',
    changeCode: 'Utiliser un autre code',
  },
};
