export const projects = {
  list: {
    search: 'Search projects by name',
    joined: 'Your projects',
    nearby: 'Nearby',
    newest: 'Newest projects',
    insideZone: 'you’re\u00A0here',
    locationTitle: 'See what’s close to you',
    locationMessage: 'Without your location you can still search by name or use an invite.',
    emptyTitle: 'No projects here yet',
    noOthersTitle: 'No other projects here',
    emptyMessage: 'Search by name to look further away, or use an invite.',
    noMatchTitle: 'No project by that name',
    noMatchMessage: 'Try a part of the name, or use the invite you were given.',
  },
  memberCount_one: '{{value}}\u00A0neighbour',
  memberCount_other: '{{value}}\u00A0neighbours',
  figures: {
    memberCount_one: 'neighbour',
    memberCount_other: 'neighbours',
    contributionCount_one: 'contribution',
    contributionCount_other: 'contributions',
    completedCount_one: 'done',
    completedCount_other: 'done',
  },
  professional: 'Professional',
  roles: {
    member: 'Member',
    surveyor: 'Surveyor',
    organiser: 'Organiser',
  },
  statuses: {
    draft: 'Draft',
    active: 'Active',
    closed: 'Closed',
  },
  statusDescriptions: {
    draft: 'Only organisers can see the project and what’s in it.',
    active: 'Everyone can find the project, join it and take part.',
    closed: 'Everything can still be read, but nothing new can be added.',
  },
  statusChanges: {
    draft: {
      title: 'Turn back into a draft?',
      confirm: 'Hide project',
      done: 'The project is a draft again',
    },
    active: {
      title: 'Open the project to everyone?',
      confirm: 'Publish project',
      done: 'The project is open. Time to invite your neighbours!',
    },
    closed: {
      title: 'Close the project?',
      confirm: 'Close project',
      done: 'The project is now closed',
    },
  },
  support: {
    title: 'Start your own project',
    message:
      'Projects are run by organisers. Tell us what you have in mind and we’ll help you become one.',
    contact: 'Contact support',
  },
  detail: {
    welcome: 'Welcome to {{project}}',
    contribute: 'Contribute',
    invite: 'Invite',
    bannedTitle: 'You can’t take part in this project',
    bannedMessage: 'An organiser has banned you. You can still read along.',
    closedTitle: 'This project is closed',
    draftTitle: 'Not published yet',
  },
  leave: {
    action: 'Leave project',
    title: 'Leave {{project}}?',
    message: 'Your contributions stay, and you can join again later.',
    finalMessage: 'Your contributions stay. You can’t join again unless the project is opened.',
    confirm: 'Leave',
    done: 'You left {{project}}',
  },
  tools: {
    title: 'Manage project',
    summary: 'Overview, people, activities and exports',
  },
  form: {
    create: 'Create project',
  },
  zone: {
    title: 'Project area',
  },
};
