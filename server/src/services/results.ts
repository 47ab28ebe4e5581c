import { getAnswerItems, getAnswerPosition } from '@nabura/domain/answers';
import { extractPosition } from '@nabura/domain/geometry';
import { canModerateProject } from '@nabura/domain/permissions';
import { canReadTotals } from '@nabura/domain/questionnaires';
import { SCALE_VALUES } from '@nabura/domain/questions';
import type { Question } from '@nabura/domain/questions';
import { listResponsePins } from '@nabura/domain/responses';
import type { SubmittedResponse } from '@nabura/domain/responses';
import type { QuestionResult, Results } from '@nabura/domain/results';

import type { Dependencies } from '../dependencies';
import type { AnswerTotalRow } from '../repositories/responses';
import { assertAllowed } from './assertions';
import { getProject } from './projects';
import { getQuestionnaire } from './questionnaires';
import { getSampleRange, toSubmittedResponse } from './responses';

const PREVIEW_TEXT_COUNT = 3;
const PREVIEW_PHOTO_COUNT = 6;

function summarizeQuestion(
  question: Question,
  allTotals: AnswerTotalRow[],
  sample: SubmittedResponse[],
): QuestionResult {
  const { id, kind, options } = question;
  const totals = allTotals.filter(total => total.questionId === id);
  const countByValue = new Map(totals.map(({ value, count }) => [value, count]));
  const countedValues = kind === 'scale' ? SCALE_VALUES : (options ?? []);
  const responses = sample.filter(response => id in response.answers);

  function listTexts() {
    return responses.slice(0, PREVIEW_TEXT_COUNT).map(response => ({
      responseId: response.id,
      respondent: response.respondent,
      text: String(response.answers[id]),
      completedAt: response.completedAt,
    }));
  }

  function listPhotoKeys() {
    const photoKeys = responses.flatMap(response => getAnswerItems(response.answers[id]));
    return photoKeys.slice(0, PREVIEW_PHOTO_COUNT);
  }

  return {
    question,
    answerCount: countByValue.get(null) ?? 0,
    totals: countedValues.map(value => ({ value, count: countByValue.get(value) ?? 0 })),
    texts: kind === 'text' ? listTexts() : [],
    photoKeys: kind === 'photo' ? listPhotoKeys() : [],
    pins: listResponsePins(responses, response => getAnswerPosition(response.answers[id])),
  };
}

export async function getResults(
  dependencies: Dependencies,
  userId: string,
  questionnaireId: string,
): Promise<Results> {
  const { repositories } = dependencies;
  const questionnaire = await getQuestionnaire(dependencies, userId, questionnaireId);
  assertAllowed(
    canReadTotals(questionnaire),
    'The caller must be an organiser, or a member once areResultsPublished is true',
  );

  const canReadResponses = canModerateProject(questionnaire.projectAccess);
  const [project, totals, rows] = await Promise.all([
    getProject(dependencies, userId, questionnaire.projectId),
    repositories.responses.listTotals(questionnaireId),
    canReadResponses ? repositories.responses.list(getSampleRange(questionnaireId)) : [],
  ]);
  const sample = rows.map(toSubmittedResponse);

  return {
    responseCount: questionnaire.responseCount,
    memberCount: project.memberCount,
    questions: questionnaire.questions
      .map(question => summarizeQuestion(question, totals, sample))
      .filter(result => canReadResponses || result.totals.length > 0),
    pins: listResponsePins(sample, extractPosition),
    photoKeys: sample.flatMap(response => response.photoKeys).slice(0, PREVIEW_PHOTO_COUNT),
  };
}
