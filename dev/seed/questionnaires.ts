import type { QuestionnaireInput } from '@nabura/domain/questionnaires';
import type { Question } from '@nabura/domain/questions';

import { PROJECTS } from './projects';
import { getSeedId } from './seedIds';

export interface SeededQuestionnaire extends Omit<QuestionnaireInput, 'opensAt' | 'closesAt'> {
  /** Days from the start of seeding; negative in the past. */
  openingDay: number;
  closingDay: number;
}

interface QuestionnaireDefinition extends Omit<SeededQuestionnaire, 'id' | 'questions'> {
  questions: Omit<Question, 'id'>[];
}

function defineQuestionnaire({
  questions,
  ...fields
}: QuestionnaireDefinition): SeededQuestionnaire {
  return {
    ...fields,
    id: getSeedId(fields.title),
    questions: questions.map(question => ({ ...question, id: getSeedId(question.prompt) })),
  };
}

// prettier-ignore
export const QUESTIONNAIRES = {
  square: defineQuestionnaire({
    title: 'How do you use the square?',
    projectId: PROJECTS.molenbuurt.id, isSurvey: false, openingDay: -12, closingDay: 9,
    questions: [
      { kind: 'single', required: true, prompt: 'How often are you on the square?', options: ['Every day', 'A few times a week', 'A few times a month', 'Hardly ever'] },
      { kind: 'multi', required: true, prompt: 'What would make you stay longer on the square?', options: ['More shade', 'Places to sit', 'Less traffic noise', 'Somewhere for children to play', 'A café or market'] },
      { kind: 'scale', required: true, prompt: 'How safe do you feel there in the evening?', minLabel: 'Not safe', maxLabel: 'Very safe' },
      { kind: 'location', required: false, prompt: 'Where is crossing hardest?' },
      { kind: 'photo', required: false, prompt: 'Show us a corner that you like' },
      { kind: 'text', required: false, prompt: 'What should we certainly keep?' },
    ],
  }),
  market: defineQuestionnaire({
    title: 'A weekly market?',
    projectId: PROJECTS.molenbuurt.id, isSurvey: false, openingDay: 6, closingDay: 20,
    questions: [
      { kind: 'single', required: true, prompt: 'Which day suits you best?', options: ['Wednesday', 'Friday', 'Saturday'] },
      { kind: 'multi', required: false, prompt: 'What would you buy there?', options: ['Vegetables', 'Bread', 'Cheese', 'Flowers'] },
      { kind: 'text', required: false, prompt: 'Do you know a stallholder we should invite?' },
    ],
  }),
  trees: defineQuestionnaire({
    title: 'Choose the trees for the Kanaalstraat',
    projectId: PROJECTS.molenbuurt.id, isSurvey: false, openingDay: -34, closingDay: -20,
    questions: [
      { kind: 'single', required: true, prompt: 'Which tree do you prefer?', options: ['Lime', 'Wild cherry', 'Elm', 'Field maple'] },
      { kind: 'scale', required: true, prompt: 'Would you give up a parking bay for a tree?', minLabel: 'Never', maxLabel: 'Gladly' },
      { kind: 'text', required: false, prompt: 'Anything else?' },
    ],
  }),
  buildings: defineQuestionnaire({
    title: 'Building condition survey',
    projectId: PROJECTS.buildingSurvey.id, isSurvey: true, openingDay: -5, closingDay: 24,
    questions: [
      { kind: 'text', required: true, prompt: 'Street and house number' },
      { kind: 'single', required: true, prompt: 'What is the building used for?', options: ['Homes', 'Shop or café', 'Workshop or warehouse', 'Vacant'] },
      { kind: 'scale', required: true, prompt: 'In what condition is the façade?', minLabel: 'Very poor', maxLabel: 'Excellent' },
      { kind: 'multi', required: false, prompt: 'Which original features remain?', options: ['Gable', 'Window frames', 'Hoisting beam', 'Shutters'] },
    ],
  }),
  quay: defineQuestionnaire({
    title: 'Quay wall inspection',
    projectId: PROJECTS.buildingSurvey.id, isSurvey: true, openingDay: -1, closingDay: 13,
    questions: [
      { kind: 'single', required: true, prompt: 'What do you see?', options: ['Sound masonry', 'Cracks', 'Missing bricks', 'Subsidence'] },
    ],
  }),
};
