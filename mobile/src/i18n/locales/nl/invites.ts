export const invites = {
  entry: {
    title: 'Uitnodiging gebruiken',
    message: 'Uitgenodigd door een buur of per brief? Scan de QR-code of typ de code.',
    scan: 'QR-code scannen',
    code: 'Uitnodigingscode',
    codePlaceholder: 'ABCD 2345',
    codeInvalid: 'Een uitnodigingscode heeft {{length}} letters en cijfers',
  },
  projectLink: {
    title: 'Project delen',
    question: 'Brief of poster drukken?',
    summary: 'Een link en QR-code die nooit verlopen',
    explanation:
      'Deze link verloopt nooit en is dus geschikt voor brieven en posters. Hij opent het project, waar mensen kunnen meedoen.',
    saveQrCode: 'QR-code opslaan',
    share: 'Link delen',
  },
  title: 'Buren uitnodigen',
  explanation: 'Voor iedereen geldig tot {{date}}',
  qrCode: 'QR-code',
  draftNote: 'Deze link werkt zodra je het project publiceert.',
  share: 'Uitnodiging delen',
  shareMessage: 'Doe mee aan ‘{{project}}’ op Nabura met de code {{code}} of deze link: {{url}}',
  revoke: {
    replace: 'Intrekken en nieuwe code maken',
    title: 'Deze uitnodiging intrekken?',
    message: 'De link en de code werken dan niet meer. Wie al meedoet, blijft lid.',
    confirm: 'Intrekken',
    done: '{{code}} werkt niet meer',
  },
  list: {
    title: 'Actieve uitnodigingen',
    until: 'Tot {{date}}',
    revoke: '{{code}} intrekken',
    emptyTitle: 'Geen actieve uitnodigingen',
    emptyMessage: 'Uitnodigingen staan hier tot ze verlopen of worden ingetrokken.',
  },
  scanner: {
    instruction: 'Richt de camera op de QR-code',
    otherCode: 'Die QR-code is geen Nabura-uitnodiging',
    denied: 'Nabura mag de camera niet gebruiken, maar je kunt de code typen.',
    unavailable: 'De camera is niet beschikbaar, maar je kunt de code typen.',
  },
  invalid: {
    message:
      'Misschien is de code verlopen of verkeerd getypt. Vraag om een nieuwe, of zoek het project zelf op.',
    changeCode: 'Andere code gebruiken',
  },
};
