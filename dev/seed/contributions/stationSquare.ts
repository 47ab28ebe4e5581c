import type { SeededContribution } from './seededContribution';

export const STATION_SQUARE_CONTRIBUTIONS: SeededContribution[] = [
  {
    type: 'idea',
    theme: 'mobility',
    title: 'Covered bicycle parking at the station',
    description: 'The racks are full by half past seven, and every saddle is wet by five.',
    author: 'bram',
    location: ['Stationsweg', 6.3],
    ageDays: 3.6,
    scenes: ['bicycles'],
    likeCount: 15,
    comments: [['olena', 'With a few wide spaces for cargo bikes, please.']],
  },
  {
    type: 'idea',
    theme: 'greenery',
    title: 'Keep the three plane trees',
    description:
      'They are the only shade on the square. The new design should be drawn around them.',
    author: 'fatima',
    location: ['Stationsweg', 4.6],
    ageDays: 17.4,
    scenes: ['park'],
    likeCount: 19,
    reviews: [['planned', 'All three trees are now part of the design brief.']],
  },
  {
    type: 'report',
    title: 'The walk to the bus stop feels unsafe',
    description: 'After the kiosk closes, the east side of the square is deserted and badly lit.',
    author: 'olena',
    location: ['Esdoornstraat', 7.4],
    ageDays: 20.7,
    scenes: ['evening'],
    likeCount: 10,
  },
  {
    type: 'place',
    title: 'The flower stall',
    description: 'Run by the same family since 1964. Tulips are half price after five.',
    author: 'wim',
    location: ['Seinstraat', 5.6],
    ageDays: 25.3,
    scenes: ['market'],
    likeCount: 6,
  },
];
