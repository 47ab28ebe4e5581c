export const invites = {
  entry: {
    title: 'Use an invite',
    message: 'Got an invite from a neighbour or in a letter? Scan its QR code or type the code.',
    scan: 'Scan QR code',
    code: 'Invite code',
    codePlaceholder: 'ABCD 2345',
    codeInvalid: 'An invite code has {{length}} letters and digits',
  },
  projectLink: {
    title: 'Share project',
    question: 'Printing a letter or poster?',
    summary: 'A link and QR code that never expire',
    explanation:
      'This link never expires, so it suits letters and posters. It opens the project, where people can choose to join.',
    saveQrCode: 'Save QR code',
    share: 'Share link',
  },
  title: 'Invite neighbours',
  explanation: 'Valid for everyone until {{date}}',
  qrCode: 'QR code',
  draftNote: 'This link starts working when you publish the project.',
  share: 'Share invite',
  shareMessage: 'Join “{{project}}” on Nabura with the code {{code}} or this link: {{url}}',
  revoke: {
    replace: 'Revoke and get a new code',
    title: 'Revoke this invite?',
    message: 'Its link and code stop working. People who already joined stay members.',
    confirm: 'Revoke',
    done: '{{code}} no longer works',
  },
  list: {
    title: 'Active invites',
    until: 'Until {{date}}',
    revoke: 'Revoke {{code}}',
    emptyTitle: 'No active invites',
    emptyMessage: 'An invite stays here until it expires or is revoked.',
  },
  scanner: {
    instruction: 'Point the camera at the QR code',
    otherCode: 'That QR code isn’t a Nabura invite',
    denied: 'Camera access is off, but you can type the code.',
    unavailable: 'The camera isn’t available, but you can type the code.',
  },
  invalid: {
    message:
      'It may have expired or been mistyped. Ask for a new one, or find the project yourself.',
    changeCode: 'Use another code',
  },
};
