import type { SeededContribution } from './seededContribution';

export const MOLENBUURT_REPORTS: SeededContribution[] = [
  {
    type: 'report',
    title: 'Loose paving at the school gate',
    description:
      'Roots have lifted four slabs right where the children line up. Two of them tripped this week.',
    author: 'youssef',
    location: ['Schoolstraat', -2.5],
    ageDays: 0.21,
    scenes: ['paving'],
    likeCount: 9,
    comments: [
      ['lotte', 'My daughter was one of them. Only a grazed knee, luckily.'],
      ['bram', 'The caretaker has put a cone on it for now.'],
    ],
  },
  {
    type: 'report',
    title: 'Street light out in the underpass',
    description:
      'The lamp on the east side has been dark for a week. People cross the main road to avoid it.',
    author: 'mei',
    location: ['Kanaalstraat', -1.7],
    ageDays: 5.7,
    scenes: ['underpass'],
    likeCount: 12,
    comments: [['amina', 'I take the long way home because of this.']],
    reviews: [['planned', 'The repair is booked for next week.']],
  },
  {
    type: 'report',
    title: 'Bags piling up beside the containers',
    description:
      'The containers are full by Saturday and the gulls do the rest. An extra collection before the weekend would solve it.',
    author: 'resident',
    location: ['Bakkerstraat', -0.5],
    ageDays: 16.2,
    scenes: ['litter'],
    likeCount: 10,
    comments: [['fatima', 'Much better since the Friday round started.']],
    reviews: [['completed', 'The containers are now emptied on Fridays as well.']],
  },
  {
    type: 'report',
    title: 'The cycle path floods after rain',
    description: 'The drain is blocked with leaves, so cyclists swerve into the road.',
    author: 'jonas',
    location: ['Molenstraat', -3],
    ageDays: 8.4,
    scenes: ['puddle'],
    likeCount: 6,
  },
  {
    type: 'report',
    title: 'The van that is always on our pavement',
    description:
      'It is there every night and I know exactly whose it is: the man in the corner house with the green door.',
    author: 'pieter',
    location: ['Korenstraat', 2.6],
    ageDays: 7.3,
    scenes: [],
    likeCount: 0,
    moderationReason:
      'This points to one neighbour. Please describe the problem without saying who it is.',
  },
];
