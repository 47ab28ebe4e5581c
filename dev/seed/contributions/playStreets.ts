import type { SeededContribution } from './seededContribution';

export const PLAY_STREET_CONTRIBUTIONS: SeededContribution[] = [
  {
    type: 'idea',
    theme: 'other',
    title: 'Keep the play street every first Sunday',
    description: 'We met more neighbours in four Sundays than in four years.',
    author: 'amina',
    location: ['Schoolstraat', 6.5],
    ageDays: 36.2,
    scenes: ['playground'],
    likeCount: 16,
    comments: [['thijs', 'Our son learned to ride his bike here.']],
    reviews: [
      ['completed', 'Agreed: the street closes to cars on the first Sunday of each month.'],
    ],
  },
  {
    type: 'place',
    title: 'The lawn at the Brouwershof',
    description: 'Where the grown-ups drank coffee while the children had the street.',
    author: 'mehmet',
    location: ['Schoolstraat', 8.4],
    ageDays: 37.1,
    scenes: ['garden'],
    likeCount: 7,
  },
  {
    type: 'report',
    title: 'Drivers move the barrier',
    description: 'A heavier barrier or a planter would keep the street closed.',
    author: 'ingrid',
    location: ['Molenstraat', 5.4],
    ageDays: 38.3,
    scenes: [],
    likeCount: 5,
    reviews: [['completed', 'Two planters on wheels have replaced the barrier.']],
  },
];
