import type { LegalDocuments } from './document';

export const ENGLISH_DOCUMENTS: LegalDocuments = {
  privacy: {
    title: 'Privacy notice',
    introduction:
      'Nabura keeps what it needs for you to take part, and no more. There are no adverts, and your data is never sold.',
    sections: [
      {
        heading: 'What we keep',
        paragraphs: [
          'Your e-mail address, your name, your profile photo if you add one, and your settings. We also keep what you do in the app: projects you join, contributions, comments, likes, answers, traces, event replies, flags, blocks and messages to support.',
          'We use this to provide the service you signed up for. We remove hidden data, such as the location, from every photo. To prevent misuse, we count requests for a code under a scrambled form of your e-mail address and IP address, for about a day.',
        ],
      },
      {
        heading: 'Who sees what',
        paragraphs: [
          'Everyone who is signed in can see your name, your profile photo, your contributions and comments, and which events you are going to or might go to. When you like a contribution, its author sees your name. Other users never see your e-mail address, and neither do organisers.',
          'Organisers see who joined their project, and can export its contributions and questionnaire answers. Your answers carry a code instead of your name, except in a survey, which surveyors fill in under their own name.',
          'Support sees your name and e-mail address with each message or flag that you send. Organisers don’t see who sent a flag.',
        ],
      },
      {
        heading: 'Your location',
        paragraphs: [
          'Nabura uses your location only while the app is open. To find what is nearby, your phone sends a position rounded to about a kilometre, which we don’t store.',
          'A pin that you save with a contribution or an answer is stored exactly, as is the position of a survey response. While you write a contribution, its pin is already sent to look up the address and similar contributions, unless it is inside a privacy zone.',
          'You appear among people nearby only if you switch on “Let neighbours find me”.',
        ],
      },
      {
        heading: 'Your traces',
        paragraphs: [
          'Privacy zones stay on your phone, and are cut out of a trace before it is sent. No other user can open your traces, but the people who run the server can read what was sent.',
          'Neighbourhood patterns, which organisers can export, show a spot only after at least three people have passed it. The purpose and feeling of trips also appear only once three people have answered. No other user sees your notes on a trip.',
        ],
      },
      {
        heading: 'Other companies',
        paragraphs: [
          'Mapbox supplies the map, so it sees your IP address and the area you look at. An e-mail provider delivers your codes, and takes your messages and flags to support.',
          'Two things are sent only if you agree: map usage, with your precise location, to Mapbox, and crash reports, with your phone’s model and a random identifier, to Google’s Firebase Crashlytics. You can change your mind in Settings.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'We keep your data until you delete it. A contribution or comment that you delete disappears at once, and is erased after 30 days. A backup can hold erased data for up to 30 more days.',
          'If you delete your account, we erase your profile, traces, answers and other personal data within 30 days. Your contributions and comments stay under “former member”, unless you choose to delete them too. E-mails that support has already received are not erased automatically: ask support to delete them.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'In Settings you can correct your profile, download your data and delete your account. Contact support to object to a use of your data, to restrict it, or to ask a question. You can also complain to your country’s data protection authority.',
        ],
      },
    ],
  },
  rules: {
    title: 'Community rules',
    introduction: 'You are talking to your neighbours. By using Nabura you agree to these rules.',
    sections: [
      {
        heading: 'Be kind',
        paragraphs: [
          'Disagree with ideas, not with people. There is no place here for threats, harassment, hate or discrimination.',
        ],
      },
      {
        heading: 'Keep it local and honest',
        paragraphs: [
          'Post about your neighbourhood. No adverts or spam, no false reports, and don’t pretend to be someone else. Use one account.',
        ],
      },
      {
        heading: 'Respect privacy',
        paragraphs: [
          'Don’t share other people’s addresses, number plates or recognisable faces without their permission. Post only text and photos that you have the right to share. Organisers may use them in reports about their project.',
        ],
      },
      {
        heading: 'Keep everyone safe',
        paragraphs: [
          'Illegal, sexual or violent content is forbidden. Anything that abuses or exploits children is removed and reported to the authorities.',
          'Nabura is not an emergency service. If someone is in danger, call 112.',
        ],
      },
      {
        heading: 'If something is wrong',
        paragraphs: [
          'You can flag a contribution, a comment or a person, and you can block anyone. Flags go to the project’s organisers and to support.',
          'Organisers can hide content and ban people from their project. If something of yours is hidden, you can see why. Contact support if you disagree.',
        ],
      },
    ],
  },
};
