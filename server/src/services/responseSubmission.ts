import { createAnswersSchema } from '@nabura/domain/answers';
import {
  canAnswerQuestionnaire,
  getQuestionnaireStatus,
  isResponseInTime,
} from '@nabura/domain/questionnaires';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import { listResponsePhotoKeys } from '@nabura/domain/responses';
import type { ResponseContent, ResponseInput, SubmittedResponse } from '@nabura/domain/responses';
import { z } from 'zod';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createInputError, parseInput } from '../input';
import type { Repositories } from '../repositories/createRepositories';
import { assertAllowed, assertCanParticipateInProject, assertFound } from './assertions';
import { assertSameCreator } from './creation';
import type { Creation } from './creation';
import { attachPhotos } from './photoAttachments';
import { getQuestionnaireForUpdate } from './questionnaires';
import { toSubmittedResponse } from './responses';

function assertCanAnswer(questionnaire: Questionnaire): void {
  assertCanParticipateInProject(questionnaire.projectAccess);
  assertAllowed(
    canAnswerQuestionnaire(questionnaire),
    'The caller must be a surveyor or an organiser to answer a survey',
  );
  if (!questionnaire.isSurvey && questionnaire.ownResponseCount > 0) {
    throw new ApiError('response_exists', 'The caller has already answered this questionnaire');
  }
}

function assertInTime(questionnaire: Questionnaire, completedAt: string, now: string): void {
  if (!isResponseInTime(questionnaire, Date.parse(completedAt), Date.parse(now))) {
    const { opensAt, closesAt } = questionnaire;
    throw getQuestionnaireStatus(questionnaire, Date.parse(now)) === 'scheduled'
      ? new ApiError('questionnaire_not_open', `The questionnaire opens at ${opensAt}`)
      : new ApiError('questionnaire_closed', `The questionnaire closed at ${closesAt}`);
  }
}

function parseContent(
  questionnaire: Questionnaire,
  input: ResponseInput,
  now: string,
): ResponseContent {
  // A phone's clock may run ahead of the server's.
  const completedAt = input.completedAt && input.completedAt < now ? input.completedAt : now;
  assertInTime(questionnaire, completedAt, now);

  const schema = z.object({ answers: createAnswersSchema(questionnaire.questions) });
  const { answers } = parseInput(schema, input);
  if (questionnaire.isSurvey && input.lat === null) {
    throw createInputError({ lat: 'is required in a survey', lng: 'is required in a survey' });
  }

  return { ...input, questionnaireId: questionnaire.id, answers, completedAt };
}

async function insertResponse(
  transaction: Repositories,
  userId: string,
  questionnaire: Questionnaire,
  input: ResponseInput,
  now: string,
): Promise<boolean> {
  assertCanAnswer(questionnaire);
  const content = parseContent(questionnaire, input, now);

  const isInserted = await transaction.responses.insert(content, userId, now);
  if (isInserted) {
    const photoKeys = listResponsePhotoKeys(questionnaire.questions, content);
    await attachPhotos(transaction, userId, { type: 'response', id: content.id }, photoKeys);
  }
  return isInserted;
}

export function submitResponse(
  { clock, runTransaction }: Dependencies,
  userId: string,
  questionnaireId: string,
  input: ResponseInput,
): Promise<Creation<SubmittedResponse>> {
  const now = getTimestamp(clock);

  return runTransaction(async transaction => {
    const questionnaire = await getQuestionnaireForUpdate(transaction, userId, questionnaireId);
    const isStored = (await transaction.responses.findById(input.id)) !== null;
    const isNew =
      !isStored && (await insertResponse(transaction, userId, questionnaire, input, now));

    const row = await transaction.responses.findById(input.id);
    assertFound(row, 'Response');
    assertSameCreator(row.userId, userId);
    if (row.questionnaireId !== questionnaireId) {
      throw new ApiError('id_conflict', 'id is already used in another questionnaire');
    }
    return { resource: toSubmittedResponse(row), isNew };
  });
}
