export const profile = {
  edit: 'Edit profile',
  saved: 'Your profile is saved',
  memberSince: 'Here since {{month}}',
  projectCount_one: '{{count}}\u00A0project',
  projectCount_other: '{{count}}\u00A0projects',
  emailHint: 'You sign in with this address. Neighbours and organisers never see it.',
  unsent: {
    none: 'Everything has been sent',
    pending_one: '{{count}} item waiting to send',
    pending_other: '{{count}} items waiting to send',
    failed_one: '{{count}} item couldn’t be sent',
    failed_other: '{{count}} items couldn’t be sent',
  },
};
