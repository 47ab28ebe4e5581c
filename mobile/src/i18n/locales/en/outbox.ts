export const outbox = {
  title: 'Unsent',
  introduction: 'These are safe on your phone until they have been sent.',
  empty: {
    title: 'Everything has been sent',
    message: 'What you write without a connection waits here and goes out by itself.',
  },
  discard: {
    title: 'Discard this?',
    message: 'It won’t be sent, and it is removed from your phone.',
  },
  categories: {
    challenge: 'Challenge',
    comment: 'Comment',
    contribution: 'Contribution',
    event: 'Event',
    flag: 'Flag',
    project: 'Project',
    questionnaire: 'Questionnaire',
    response: 'Answers',
    supportMessage: 'Message to support',
    trace: 'Trace',
  },
};
