import type { SeededContribution } from './seededContribution';

export const MOLENBUURT_PLACES: SeededContribution[] = [
  {
    type: 'place',
    title: 'The bench with the evening sun',
    description:
      'From about seven the light comes straight down the canal. Bring tea; someone always stops for a chat.',
    author: 'marie',
    location: ['Kanaalstraat', 2.2],
    ageDays: 1.05,
    scenes: ['bench', 'canal'],
    likeCount: 20,
    comments: [
      ['wim', 'My wife and I have sat here every Sunday for thirty years.'],
      ['sofia', 'Found it thanks to this post. It is as good as you say.'],
    ],
  },
  {
    type: 'place',
    title: 'The little library on the corner',
    description:
      'Take a book, leave a book. The bottom shelf is for children, and there is usually something in Turkish or Polish.',
    author: 'resident',
    location: ['Schoolstraat', -0.8],
    ageDays: 6.2,
    scenes: ['books'],
    likeCount: 13,
    comments: [['olena', 'I added a few picture books in Ukrainian.']],
  },
  {
    type: 'place',
    title: 'Playground De Wiek',
    description: 'Fenced, shaded and never too busy. Parents meet here on Wednesday afternoons.',
    author: 'lotte',
    location: ['Wiekstraat', -2.5],
    ageDays: 11.1,
    scenes: ['playground'],
    likeCount: 11,
  },
  {
    type: 'place',
    title: 'The humpback bridge',
    description:
      'The best view of the mill, and the only hill in the neighbourhood. A heron fishes here most mornings.',
    author: 'kwame',
    location: ['Kanaalstraat', 0.1],
    ageDays: 18.3,
    scenes: ['bridge', 'canal'],
    likeCount: 12,
  },
  {
    type: 'place',
    title: 'Korenstraat after dark',
    description: 'The last street with the old lanterns. Worth the detour on a winter evening.',
    author: 'sofia',
    location: ['Korenstraat', 1.3],
    ageDays: 24.8,
    scenes: ['evening'],
    likeCount: 10,
  },
  {
    type: 'place',
    title: 'The pond in the Molenpark',
    description: 'Frogs in spring, dragonflies in summer, and quiet all year.',
    author: 'resident',
    location: ['Bakkerstraat', 2.5],
    ageDays: 28.1,
    scenes: ['park'],
    likeCount: 8,
  },
  {
    type: 'building',
    title: 'Corn mill De Hoop',
    description:
      'Built in 1776 and still turning on Saturdays. Volunteers sell flour at the door and will take you up to the stage if you ask.',
    author: 'henk',
    location: ['Bakkerstraat', 1.4],
    ageDays: 3.1,
    scenes: ['mill', 'flowers'],
    likeCount: 21,
    comments: [
      ['mei', 'The pancake mix is excellent.'],
      ['organiser', 'The millers are looking for two more volunteers.'],
    ],
  },
  {
    type: 'building',
    title: 'The bargemen’s chapel',
    description:
      'Skippers paid for it in 1891, a guilder for every load. The clock is still wound by hand.',
    author: 'ingrid',
    location: ['Lindenstraat', -2.1],
    ageDays: 35.2,
    scenes: ['chapel'],
    likeCount: 9,
  },
];
