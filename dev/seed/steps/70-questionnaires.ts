import { drawScene } from '../../pictures/scenes';
import { QUESTIONNAIRES } from '../questionnaires';
import type { SeededQuestionnaire } from '../questionnaires';
import { drawAnswer, RESPONSES } from '../responses';
import type { SeededResponse } from '../responses';
import type { SeedContext } from '../seedContext';
import { getSeedId } from '../seedIds';

/** Rendering pictures is the slow part of seeding, so only the newest responses get one. */
const PICTURE_COUNT = 7;

/** Spreads the responses over the days on which the questionnaire has been open. */
async function submitResponses(
  context: SeedContext,
  questionnaire: SeededQuestionnaire,
  responses: SeededResponse[],
) {
  const { id, title, isSurvey, questions, openingDay, closingDay } = questionnaire;
  const lastDay = Math.min(closingDay - 1, -0.02);
  const intervalDays = (lastDay - (openingDay + 1)) / responses.length;

  for (const [index, { person, text, scene, position }] of responses.entries()) {
    context.setDaysAgo(index * intervalDays - lastDay);
    const photoKeys =
      scene && index < PICTURE_COUNT
        ? [await context.uploadPicture(person, drawScene(scene, index))]
        : [];
    const answers = questions.map(question => [question.id, drawAnswer(question, text, photoKeys)]);

    await context.sendRequest(person, 'POST', `/questionnaires/${id}/responses`, {
      id: getSeedId(`${title} ${index}`),
      answers: Object.fromEntries(answers),
      photoKeys: isSurvey ? photoKeys : [],
      ...(position && { ...position, accuracyM: 4 + (index % 5) }),
    });
  }
}

export async function runSeedStep(context: SeedContext): Promise<void> {
  for (const { openingDay, closingDay, ...fields } of Object.values(QUESTIONNAIRES)) {
    context.setDaysAgo(Math.max(-openingDay, 0) + 1);
    await context.sendRequest('organiser', 'POST', '/questionnaires', {
      ...fields,
      opensAt: context.getTimestamp(openingDay, '09:00'),
      closesAt: context.getTimestamp(closingDay, '18:00'),
    });
  }

  await submitResponses(context, QUESTIONNAIRES.trees, RESPONSES.trees);
  await context.sendRequest('organiser', 'PATCH', `/questionnaires/${QUESTIONNAIRES.trees.id}`, {
    areResultsPublished: true,
  });

  await submitResponses(context, QUESTIONNAIRES.square, RESPONSES.square);
  await submitResponses(context, QUESTIONNAIRES.buildings, RESPONSES.buildings);
}
