export const settings = {
  title: 'Settings',
  summary: 'Language, notifications and privacy',
  sections: {
    general: 'General',
    privacy: 'Privacy',
    help: 'Help',
    data: 'Your data',
  },
  theme: {
    label: 'Theme',
    description: 'System follows your phone',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  notifications: {
    title: 'Notifications',
    enabledCount: '{{value}} of {{total}} switched on',
    inApp: 'In Updates',
    local: 'On your phone',
    moderationNote: 'You’re always told when something of yours is hidden or restored.',
    comments: {
      label: 'Comments',
      description: 'On your contributions and in your discussions',
    },
    likes: {
      label: 'Likes',
      description: 'When neighbours like what you posted',
    },
    reviews: {
      label: 'Official replies',
      description: 'On what you posted or liked',
    },
    projectActivity: {
      label: 'Project news',
      description: 'Events, challenges and questionnaires',
    },
    reminders: {
      label: 'Reminders',
      description: 'Before an event starts or something closes',
    },
    zoneAlerts: {
      label: 'Entering a project area',
      description: 'Once a day per project, while the app is open',
    },
  },
  privacyZones: {
    label: 'Privacy zones',
    description: 'Places left out of your traces',
  },
  mapTelemetry: {
    label: 'Share map usage',
    description: 'Sends your precise location and map use to Mapbox to improve its maps.',
  },
  support: {
    title: 'Contact support',
    description: 'Ask a question or tell us what’s wrong',
    heading: 'How can we help?',
    replyAddress: 'We’ll reply by e-mail to {{email}}.',
    body: 'Your message',
    placeholder: 'What happened, or what would you like to know?',
    sent: 'Thanks, your message has been sent',
  },
  download: {
    label: 'Download my data',
    description: 'One file, with your photos',
    preparing: 'Preparing your file…',
  },
  deletion: {
    title: 'Delete my account',
    description: 'Request data deletion',
    introduction: 'Your account closes at once, and your data is erased within 30 days.',
    erasedTitle: 'What goes',
    retainedTitle: 'What stays',
    items: {
      profile: 'Your name, photo and e-mail address',
      responses: 'Your traces and questionnaire answers',
      participation: 'Your memberships, likes, event replies and messages to support',
      device: 'Your privacy zones, drafts and unsent items on this phone',
    },
    retainedContent:
      'Your contributions and comments, shown as “former member”, so that discussions still make sense.',
    erasedContent:
      'None of your contributions and comments. They disappear at once, with their photos.',
    includeContent: 'Also delete my contributions and comments',
    organiserMessage:
      'Projects and their events stay, but a project closes when its last organiser leaves. Appoint another one first.',
    confirmTitle: 'Delete your account for good?',
    confirm: 'Delete for good',
    done: 'Your account is closed. Thanks for taking part.',
    organiserTitle_one: 'You organise {{count}} project',
    organiserTitle_other: 'You organise {{count}} projects',
    confirmRetaining:
      'Your profile and personal data are erased. Your contributions and comments stay, without your name. This can’t be undone.',
    confirmErasing:
      'Your profile, personal data, contributions and comments are all erased. This can’t be undone.',
  },
  about: {
    title: 'About Nabura',
    description: 'Privacy notice, rules and licences',
    version: 'Version {{version}}',
    message:
      'The name comes from “nabuur”, an old word for neighbour. Nabura helps residents shape their neighbourhood together.',
    mapCredit: 'Maps © Mapbox, © OpenStreetMap contributors',
  },
  licenses: {
    title: 'Licences',
    introduction: 'Nabura is built on this open-source work. Thank you to everyone who made it.',
    openTerms: 'Read the full terms',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your privacy zones and drafts stay on this phone for your return. Nobody else who signs in sees them.',
    unsent_one: '{{count}} item hasn’t been sent. It waits here until you sign in again.',
    unsent_other: '{{count}} items haven’t been sent. They wait here until you sign in again.',
  },
};
