import type { SeededContribution } from './seededContribution';

export const SCHOOL_ROUTE_CONTRIBUTIONS: SeededContribution[] = [
  {
    type: 'idea',
    theme: 'mobility',
    title: 'A zebra crossing on the Gildelaan',
    description:
      'About eighty children cross here every morning, and the nearest crossing is three hundred metres away.',
    author: 'lotte',
    location: ['Schoolstraat', -8],
    ageDays: 1.4,
    scenes: ['crossing'],
    likeCount: 18,
    comments: [
      ['mehmet', 'This is the only reason we still go by car.'],
      ['resident', 'A traffic island would help the little ones too.'],
    ],
    reviews: [['under_review', 'A traffic count starts on Monday.']],
  },
  {
    type: 'report',
    title: 'Parked cars hide the corner',
    description:
      'Children cannot see past the cars, and drivers cannot see the children. A bicycle rack would keep the corner clear.',
    author: 'priya',
    location: ['Wiekstraat', -6],
    ageDays: 10.2,
    scenes: ['street'],
    likeCount: 8,
  },
  {
    type: 'idea',
    theme: 'mobility',
    title: 'A bike bus on Friday mornings',
    description:
      'One parent in front, one at the back, and children join along the way. We leave the sports ground at ten past eight.',
    author: 'kwame',
    location: ['Parklaan', -7.5],
    ageDays: 13.3,
    scenes: ['bicycles'],
    likeCount: 13,
    comments: [['thijs', 'I can ride at the back every other week.']],
  },
  {
    type: 'place',
    title: 'The shortcut through the Blekersveld',
    description: 'No cars at all, and only two minutes longer than the main road.',
    author: 'sanne',
    location: ['Korenstraat', -6],
    ageDays: 22.2,
    scenes: ['park'],
    likeCount: 7,
  },
  {
    type: 'report',
    title: 'The green light is too short',
    description: 'Nine seconds is not enough to cross with a four-year-old.',
    author: 'youssef',
    location: ['Molenstraat', -4.4],
    ageDays: 31.3,
    scenes: ['crossing'],
    likeCount: 11,
    reviews: [['completed', 'The light now stays green for fifteen seconds around school hours.']],
  },
];
