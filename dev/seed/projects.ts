import type { ProjectInput } from '@nabura/domain/projects';

import { createGridRing } from '../neighbourhood/grid';
import type { GridPoint } from '../neighbourhood/grid';
import { NEIGHBOUR_KEYS } from './people';
import type { PersonKey } from './people';
import { getSeedId } from './seedIds';

export interface SeededProject extends ProjectInput {
  organiser: PersonKey;
  /** Everyone who joins after the organiser, surveyors included. */
  members: PersonKey[];
  surveyors: PersonKey[];
}

type ProjectDefinition = Pick<SeededProject, 'title' | 'description' | 'members'> &
  Partial<SeededProject> & { outline: GridPoint[] };

function defineProject({ outline, ...fields }: ProjectDefinition): SeededProject {
  return {
    id: getSeedId(fields.title),
    zone: { type: 'Polygon', coordinates: [createGridRing(outline)] },
    isProfessional: false,
    status: 'active',
    organiser: 'organiser',
    surveyors: [],
    ...fields,
  };
}

// prettier-ignore
export const PROJECTS = {
  molenbuurt: defineProject({
    title: 'Greener Molenbuurt',
    description: 'Help choose where trees, benches and safer crossings go this year. The district has set aside a budget for the ideas with the most support.',
    outline: [[-3.3, 3.4], [2.2, 4.4], [3.6, 1], [2.9, -3.3], [-2, -3.5], [-3.7, -1]],
    members: ['resident', 'surveyor', ...NEIGHBOUR_KEYS],
  }),
  schoolRoutes: defineProject({
    title: 'Safe routes to school',
    description: 'Every child should be able to walk or cycle to school. Show us your route and the corners that worry you.',
    outline: [[-9.3, 5.3], [-4.2, 5.2], [-3.9, 0.5], [-4.4, -2.3], [-8.4, -2.2], [-9.6, 1]],
    members: ['resident', ...NEIGHBOUR_KEYS.slice(0, 14)],
  }),
  buildingSurvey: defineProject({
    title: 'Harbour quarter building survey',
    description: 'The heritage office is recording the age, use and condition of every building around the old harbour. Residents are welcome to add what they know.',
    outline: [[-4.2, -3.9], [0.5, -4], [4.3, -3.9], [4.2, -8.3], [0, -9.4], [-4.3, -8.4]],
    isProfessional: true,
    members: ['surveyor', 'priya', 'jonas', 'henk', 'els', 'wim', 'ruben'],
    surveyors: ['surveyor', 'priya', 'jonas'],
  }),
  stationSquare: defineProject({
    title: 'A new station square',
    description: 'The square in front of the station will be rebuilt next year. Tell the designers what to keep and what is missing.',
    outline: [[3.8, 10.3], [8.4, 10.2], [8.7, 6.5], [7, 4.7], [4.2, 5.6]],
    organiser: 'kwame',
    members: NEIGHBOUR_KEYS.slice(10),
  }),
  playStreets: defineProject({
    title: 'Play streets pilot',
    description: 'For four Sundays, three streets were closed to cars and open for play. Thank you to everyone who took part.',
    outline: [[4.7, 3.3], [9.3, 3.2], [9.2, -1.3], [4.8, -2.2]],
    status: 'closed',
    members: ['resident', ...NEIGHBOUR_KEYS.slice(4, 16)],
  }),
  orchard: defineProject({
    title: 'Community orchard',
    description: 'A plan to replant the old orchard with apple and pear trees that anyone may pick.',
    outline: [[-4.4, 14.4], [-0.6, 14.3], [-0.5, 11.2], [-4.5, 11.5]],
    status: 'draft',
    members: [],
  }),
};
export type ProjectKey = keyof typeof PROJECTS;
