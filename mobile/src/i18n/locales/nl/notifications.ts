export const notifications = {
  title: 'Updates',
  buttonLabel_one: 'Updates, {{count}} nieuwe',
  buttonLabel_other: 'Updates, {{count}} nieuwe',
  sections: {
    unread: 'Nieuw',
    read: 'Eerder',
  },
  empty: {
    title: 'Het is nog rustig',
    message: 'Reacties, likes, antwoorden en nieuws uit je projecten verschijnen hier.',
    action: 'Kijk wat er speelt',
  },
  kinds: {
    comment: '{{name}} heeft gereageerd',
    reply: '{{name}} heeft ook gereageerd',
    like: '{{name}} vindt dit leuk',
    review: 'Antwoord van de organisator',
    contribution_hidden: 'Je bijdrage is verborgen',
    contribution_restored: 'Je bijdrage is weer zichtbaar',
    comment_hidden: 'Je reactie is verborgen',
    comment_restored: 'Je reactie is weer zichtbaar',
    event_created: 'Nieuw evenement',
    event_changed: 'Evenement gewijzigd',
    event_cancelled: 'Evenement afgelast',
    challenge_created: 'Nieuwe uitdaging',
    challenge_changed: 'Uitdaging gewijzigd',
    questionnaire_opened: 'Nieuwe vragenlijst',
  },
  likeWithOthers_one: '{{name}} en {{count}} ander vinden dit leuk',
  likeWithOthers_other: '{{name}} en {{count}} anderen vinden dit leuk',
  permission: {
    title: 'Notificaties zijn niet toegestaan',
    message:
      'Sta notificaties toe, dan krijg je een seintje voordat een evenement begint of iets sluit.',
    action: 'Notificaties toestaan',
  },
  channels: {
    reminders: 'Herinneringen',
    zoneAlerts: 'Projectgebieden',
  },
  reminders: {
    event: 'Op {{weekday}} om {{time}} · {{place}}',
    challenge: 'Deze uitdaging eindigt {{weekday}} om {{time}}. Je kunt het nog halen.',
    questionnaire: 'Deze vragenlijst sluit {{weekday}} om {{time}}. Je kunt nog meedoen.',
  },
  zoneAlert: {
    title: 'Je bent in het gebied van {{project}}',
    body: 'Valt je iets op? Zet het op de kaart.',
  },
};
