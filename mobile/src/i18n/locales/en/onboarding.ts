export const onboarding = {
  welcome: {
    title: 'Shape your neighbourhood, together',
    message: 'Share ideas, map the places that matter and see what comes of them.',
    email: 'E-mail address',
    emailPlaceholder: 'you@example.org',
    sendCode: 'Send me a code',
    noPassword: 'No password needed',
  },
  code: {
    title: 'Check your e-mail',
    message: 'We sent a six-digit code to {{email}}. It works for 10 minutes.',
    label: 'Six-digit code',
    incomplete: 'Enter the six digits from the e-mail',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  profile: {
    title: 'Nice to meet you',
    message: 'Tell your neighbours who you are. They never see your e-mail address.',
    name: 'Your name',
    namePlaceholder: 'A first name is enough',
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    choosePhoto: 'Choose a photo',
    removePhoto: 'Remove photo',
    crashReports: 'Send crash reports',
    crashReportsHint: 'They help us fix faults and don’t include your name or location.',
    acceptTerms: 'I accept the community rules and have read the privacy notice',
    termsRequired: 'Accept the rules to continue',
    useOtherAddress: 'Use another e-mail address',
  },
  location: {
    title: 'See what’s happening around you',
    nearby: {
      title: 'Find projects and ideas nearby',
      message: 'To look them up, your position is rounded to about a kilometre.',
    },
    foreground: {
      title: 'Only while the app is open',
      message: 'Nabura never follows you in the background.',
    },
    home: {
      title: 'Your home stays yours',
      message: 'Privacy zones keep it out of the walks and rides you share.',
    },
  },
};
