import type { SeededContribution } from './seededContribution';

export const BUILDING_SURVEY_CONTRIBUTIONS: SeededContribution[] = [
  {
    type: 'building',
    title: 'The old pumping house',
    description:
      'Steam pumping station of 1904 with its original chimney and cast-iron windows. The roof is sound; the north wall needs repointing.',
    author: 'surveyor',
    location: ['Sluisweg', 3.4],
    ageDays: 2.6,
    scenes: ['pumpingHouse', 'canal'],
    likeCount: 14,
    comments: [
      ['wim', 'My grandfather was the last stoker here.'],
      ['surveyor', 'We would like to record that story, Wim. May we visit?'],
    ],
  },
  {
    type: 'building',
    title: 'Grain warehouse De Zwaan',
    description:
      'Four storeys with loading doors and a hoist beam, about 1860. Now studios. The shutters were renewed in the original colour.',
    author: 'priya',
    location: ['Werfstraat', -1.5],
    ageDays: 7.9,
    scenes: ['warehouse'],
    likeCount: 9,
  },
  {
    type: 'building',
    title: 'Water tower on the Havenweg',
    description:
      'Brick shaft with a concrete tank, 1927. Empty since 2009. Kestrels nest under the eaves.',
    author: 'jonas',
    location: ['Havenweg', 1.5],
    ageDays: 14.2,
    scenes: ['waterTower'],
    likeCount: 12,
    comments: [['ruben', 'Imagine a viewing platform up there.']],
  },
  {
    type: 'building',
    title: 'Ropemakers’ cottages',
    description:
      'A terrace of workers’ houses along the former ropewalk. Most still have their original gables.',
    author: 'surveyor',
    location: ['Touwslagerij', -3.2],
    ageDays: 19.2,
    scenes: ['facade'],
    likeCount: 6,
  },
  {
    type: 'building',
    title: 'The sailmaker’s loft',
    description:
      'Timber frame behind a brick front. The long upper room was used to lay out sails until 1952.',
    author: 'surveyor',
    location: ['Ankerstraat', 2.4],
    ageDays: 27.2,
    scenes: ['warehouse'],
    likeCount: 5,
  },
  {
    type: 'place',
    title: 'Houseboat moorings',
    description: 'Eleven former cargo barges, each with a plaque that tells where it sailed.',
    author: 'ruben',
    location: ['Sluisweg', -2.5],
    ageDays: 29.1,
    scenes: ['canal'],
    likeCount: 8,
  },
];
