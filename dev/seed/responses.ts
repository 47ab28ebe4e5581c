import type { Answer } from '@nabura/domain/answers';
import type { Position } from '@nabura/domain/geometry';
import type { Question } from '@nabura/domain/questions';

import { LANDMARKS } from '../neighbourhood/landmarks';
import { getStreetPosition } from '../neighbourhood/streets';
import type { StreetName } from '../neighbourhood/streets';
import type { SceneName } from '../pictures/scenes';
import { createSeededRandom } from '../random';
import { NEIGHBOUR_KEYS } from './people';
import type { PersonKey } from './people';

/** Choices, scale values and location answers are drawn at random. */
export interface SeededResponse {
  person: PersonKey;
  text?: string;
  scene?: SceneName;
  position?: Position;
}

const random = createSeededRandom(70);

const CROSSINGS = [LANDMARKS.square, LANDMARKS.square, LANDMARKS.school, LANDMARKS.mill];
const CROSSING_SPREAD_DEGREES = 0.0002;
const SQUARE_SCENES: SceneName[] = ['bench', 'market', 'flowers', 'mill', 'mural', 'park'];
const BUILDING_SCENES: SceneName[] = ['facade', 'warehouse', 'pumpingHouse', 'street', 'chapel'];

const SQUARE_TEXTS = [
  'The old plane tree. It is the only shade we have in summer.',
  'The view of the mill from the bakery.',
  'Room for the fair and the Saturday flower stall, please.',
  'The water pump, my children love it.',
  'The brick paving. It belongs to the neighbourhood.',
  'Enough bicycle racks near the shops.',
  'The bench where the chess players meet.',
  'That you can walk straight across to the bus stop.',
];

function listStreetResponses(person: PersonKey, street: StreetName): SeededResponse[] {
  return [-3.4, -2.3, -1.4, -0.4, 0.6, 1.5, 2.6].map((column, index) => ({
    person,
    text: `${street} ${2 + index * 6}`,
    scene: BUILDING_SCENES[index % BUILDING_SCENES.length],
    position: getStreetPosition(street, column),
  }));
}

/** Newest first. The resident's test login has not answered `square`. */
export const RESPONSES = {
  square: NEIGHBOUR_KEYS.slice(0, 21).map((person, index): SeededResponse => ({
    person,
    text: SQUARE_TEXTS[index],
    scene: SQUARE_SCENES[index],
  })),
  trees: [
    { person: 'resident', text: 'I am happy to water the one outside our door.' },
    ...NEIGHBOUR_KEYS.slice(0, 15).map(person => ({ person })),
  ] satisfies SeededResponse[],
  buildings: [
    ...listStreetResponses('surveyor', 'Havenweg'),
    ...listStreetResponses('priya', 'Werfstraat'),
    ...listStreetResponses('surveyor', 'Ankerstraat'),
    ...listStreetResponses('jonas', 'Touwslagerij'),
  ],
};

function drawCrossing(): Position {
  const { lat, lng } = random.pickItem(CROSSINGS);
  const drawOffset = () => random.getNumber(-CROSSING_SPREAD_DEGREES, CROSSING_SPREAD_DEGREES);
  return { lat: lat + drawOffset(), lng: lng + drawOffset() };
}

/** Earlier options are more popular. */
export function drawAnswer(
  { kind, options }: Question,
  text: string | undefined,
  photoKeys: string[],
): Answer | undefined {
  const choices = options ?? [];
  const weightedChoices = choices.flatMap((_, index) => choices.slice(0, index + 1));

  switch (kind) {
    case 'single':
      return random.pickItem(weightedChoices);
    case 'multi':
      return random.pickItems(weightedChoices, 3);
    case 'scale':
      return random.pickItem([1, 2, 2, 3, 3, 3, 4, 4, 4, 4, 5, 5]);
    case 'text':
      return text;
    case 'photo':
      return photoKeys;
    case 'location':
      return drawCrossing();
  }
}
