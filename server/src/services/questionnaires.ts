import { isDeepStrictEqual } from 'node:util';

import type { Page, PageQuery } from '@nabura/domain/pagination';
import { canReadProject } from '@nabura/domain/permissions';
import {
  isQuestionnaireLocked,
  LOCKED_QUESTIONNAIRE_FIELDS,
  questionnaireInputSchema,
  SURVEY_GRACE_PERIOD_MS,
} from '@nabura/domain/questionnaires';
import type {
  Questionnaire,
  QuestionnaireInput,
  QuestionnaireUpdate,
} from '@nabura/domain/questionnaires';

import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { createInputError, parseInput } from '../input';
import { createPage, decodeCursor, getCreationCursor, timeCursorSchema } from '../pagination';
import type { Repositories } from '../repositories/createRepositories';
import { assertCanEditProject, assertCanReadProject, assertFound } from './assertions';
import { assertSameCreator } from './creation';
import type { Creation } from './creation';

export async function getQuestionnaire(
  { repositories }: Pick<Dependencies, 'repositories'>,
  userId: string,
  questionnaireId: string,
): Promise<Questionnaire> {
  const questionnaire = await repositories.questionnaires.findById(questionnaireId, userId);
  assertFound(questionnaire && canReadProject(questionnaire.projectAccess), 'Questionnaire');
  return questionnaire;
}

/** Like `getQuestionnaire`. No other edit or response is written until `transaction` ends. */
export async function getQuestionnaireForUpdate(
  transaction: Repositories,
  userId: string,
  questionnaireId: string,
): Promise<Questionnaire> {
  await transaction.questionnaires.lock(questionnaireId);
  return getQuestionnaire({ repositories: transaction }, userId, questionnaireId);
}

export async function listProjectQuestionnaires(
  { repositories }: Dependencies,
  userId: string,
  projectId: string,
  query: PageQuery,
): Promise<Page<Questionnaire>> {
  assertCanReadProject(await repositories.projects.findAccess(projectId, userId));

  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const rows = await repositories.questionnaires.listByProject(projectId, userId, cursor);
  return createPage(rows, getCreationCursor);
}

/** Lists what the phone keeps for offline use: every questionnaire that may still get a response. */
export async function listJoinedQuestionnaires(
  { clock, repositories }: Dependencies,
  userId: string,
  query: PageQuery,
): Promise<Page<Questionnaire>> {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  const closesAfter = getTimestamp(clock, -SURVEY_GRACE_PERIOD_MS);
  const rows = await repositories.questionnaires.listJoined(userId, closesAfter, cursor);
  return createPage(rows, getCreationCursor);
}

async function assertSurveyAllowed(repositories: Repositories, userId: string, projectId: string) {
  const project = await repositories.projects.findById(projectId, userId);
  if (!project?.isProfessional) {
    throw createInputError({ isSurvey: 'must be false unless the project is professional' });
  }
}

function assertUnlocked(questionnaire: Questionnaire, refusedAction: string): void {
  if (isQuestionnaireLocked(questionnaire)) {
    throw new ApiError('questionnaire_locked', `Cannot ${refusedAction} after the first response`);
  }
}

function scheduleOpeningNotification(
  transaction: Repositories,
  userId: string,
  { id, projectId, opensAt }: QuestionnaireInput,
  now: string,
): Promise<void> {
  return transaction.notifications.replaceForProject({
    kind: 'questionnaire_opened',
    subjectId: id,
    projectId,
    actorId: userId,
    createdAt: opensAt > now ? opensAt : now,
  });
}

async function insertQuestionnaire(
  { clock, repositories, runTransaction }: Dependencies,
  userId: string,
  input: QuestionnaireInput,
): Promise<boolean> {
  assertCanEditProject(await repositories.projects.findAccess(input.projectId, userId));
  if (input.isSurvey) {
    await assertSurveyAllowed(repositories, userId, input.projectId);
  }

  const now = getTimestamp(clock);
  return runTransaction(async transaction => {
    const isInserted = await transaction.questionnaires.insert(input, userId, now);
    if (isInserted) {
      await scheduleOpeningNotification(transaction, userId, input, now);
    }
    return isInserted;
  });
}

export async function createQuestionnaire(
  dependencies: Dependencies,
  userId: string,
  input: QuestionnaireInput,
): Promise<Creation<Questionnaire>> {
  const { questionnaires } = dependencies.repositories;
  const isStored = (await questionnaires.findById(input.id, userId)) !== null;
  const isNew = !isStored && (await insertQuestionnaire(dependencies, userId, input));

  const questionnaire = await questionnaires.findById(input.id, userId);
  assertFound(questionnaire, 'Questionnaire');
  assertSameCreator(questionnaire.createdBy, userId);
  assertCanReadProject(questionnaire.projectAccess);
  return { resource: questionnaire, isNew };
}

export function updateQuestionnaire(
  { clock, runTransaction }: Dependencies,
  userId: string,
  questionnaireId: string,
  update: QuestionnaireUpdate,
): Promise<Questionnaire> {
  return runTransaction(async transaction => {
    const stored = await getQuestionnaireForUpdate(transaction, userId, questionnaireId);
    assertCanEditProject(stored.projectAccess);

    const updated = { ...stored, ...update };
    for (const field of LOCKED_QUESTIONNAIRE_FIELDS) {
      if (!isDeepStrictEqual(updated[field], stored[field])) {
        assertUnlocked(stored, `change ${field}`);
      }
    }
    if (updated.isSurvey && !stored.isSurvey) {
      await assertSurveyAllowed(transaction, userId, stored.projectId);
    }

    const input = parseInput(questionnaireInputSchema, updated);
    await transaction.questionnaires.update(input, updated.areResultsPublished);
    if (updated.opensAt !== stored.opensAt) {
      await scheduleOpeningNotification(transaction, userId, input, getTimestamp(clock));
    }
    return updated;
  });
}

export function deleteQuestionnaire(
  { runTransaction }: Dependencies,
  userId: string,
  questionnaireId: string,
): Promise<void> {
  return runTransaction(async transaction => {
    const questionnaire = await getQuestionnaireForUpdate(transaction, userId, questionnaireId);
    assertCanEditProject(questionnaire.projectAccess);
    assertUnlocked(questionnaire, 'delete the questionnaire');

    await transaction.questionnaires.delete(questionnaireId);
  });
}
