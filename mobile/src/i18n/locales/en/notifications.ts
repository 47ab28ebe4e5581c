export const notifications = {
  title: 'Updates',
  buttonLabel_one: 'Updates, {{count}} new',
  buttonLabel_other: 'Updates, {{count}} new',
  sections: {
    unread: 'New',
    read: 'Earlier',
  },
  empty: {
    title: 'All quiet for now',
    message: 'Comments, likes, replies and news from your projects will appear here.',
    action: 'See what’s going on',
  },
  kinds: {
    comment: '{{name}} commented',
    reply: '{{name}} also commented',
    like: '{{name}} likes this',
    review: 'Reply from the organiser',
    contribution_hidden: 'Your contribution was hidden',
    contribution_restored: 'Your contribution is visible again',
    comment_hidden: 'Your comment was hidden',
    comment_restored: 'Your comment is visible again',
    event_created: 'New event',
    event_changed: 'Event changed',
    event_cancelled: 'Event cancelled',
    challenge_created: 'New challenge',
    challenge_changed: 'Challenge changed',
    questionnaire_opened: 'New questionnaire',
  },
  likeWithOthers_one: '{{name}} and {{count}} other like this',
  likeWithOthers_other: '{{name}} and {{count}} others like this',
  permission: {
    title: 'Notifications aren’t allowed',
    message: 'Allow notifications to get a nudge before events and deadlines.',
    action: 'Allow notifications',
  },
  channels: {
    reminders: 'Reminders',
    zoneAlerts: 'Project areas',
  },
  reminders: {
    event: '{{weekday}} at {{time}} · {{place}}',
    challenge: 'This challenge ends {{weekday}} at {{time}}. You can still make it.',
    questionnaire:
      'This questionnaire closes {{weekday}} at {{time}}. There’s still time to answer.',
  },
  zoneAlert: {
    title: 'You’re in the area of {{project}}',
    body: 'Noticed something? Put it on the map.',
  },
};
