import { extractPosition } from '@nabura/domain/geometry';
import type { Page, PageQuery } from '@nabura/domain/pagination';
import { canReadResponse, listResponsePins, RESPONSE_SAMPLE_SIZE } from '@nabura/domain/responses';
import type { ResponseListQuery, ResponsePin, SubmittedResponse } from '@nabura/domain/responses';

import type { Dependencies } from '../dependencies';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT, timeCursorSchema } from '../pagination';
import { getCompletionCursor } from '../repositories/responses';
import type { ResponseRow } from '../repositories/responses';
import { assertCanModerateProject, assertFound } from './assertions';
import { getQuestionnaire } from './questionnaires';

/**
 * Omits the user's id. The pseudonym derives from the response's random id, so it links to
 * neither the account nor that account's responses to other questionnaires.
 */
export function toSubmittedResponse(row: ResponseRow): SubmittedResponse {
  const pseudonym = `R-${row.id.slice(-8).toUpperCase()}`;

  return {
    id: row.id,
    questionnaireId: row.questionnaireId,
    respondent: row.surveyorName || pseudonym,
    answers: row.answers,
    lat: row.lat,
    lng: row.lng,
    accuracyM: row.accuracyM,
    photoKeys: row.photoKeys,
    status: 'submitted',
    completedAt: row.completedAt,
    submittedAt: row.submittedAt,
  };
}

function getPageRange(questionnaireId: string, query: PageQuery) {
  const cursor = decodeCursor(timeCursorSchema, query.cursor);
  return { questionnaireId, cursor, limit: PAGE_QUERY_LIMIT };
}

export function getSampleRange(questionnaireId: string) {
  return { questionnaireId, cursor: null, limit: RESPONSE_SAMPLE_SIZE };
}

export async function findReadableResponse(
  { repositories }: Dependencies,
  userId: string,
  responseId: string,
): Promise<SubmittedResponse | null> {
  const row = await repositories.responses.findById(responseId);
  if (!row) {
    return null;
  }

  const questionnaire = await repositories.questionnaires.findById(row.questionnaireId, userId);
  const isReadable = questionnaire && canReadResponse(row, questionnaire.projectAccess, userId);
  return isReadable ? toSubmittedResponse(row) : null;
}

export async function getResponse(
  dependencies: Dependencies,
  userId: string,
  responseId: string,
): Promise<SubmittedResponse> {
  const response = await findReadableResponse(dependencies, userId, responseId);
  assertFound(response, 'Response');
  return response;
}

export async function listResponses(
  { repositories }: Dependencies,
  userId: string,
  questionnaireId: string,
  query: ResponseListQuery,
): Promise<Page<SubmittedResponse>> {
  const { projectAccess } = await getQuestionnaire({ repositories }, userId, questionnaireId);
  assertCanModerateProject(projectAccess);

  const range = getPageRange(questionnaireId, query);
  const rows = await repositories.responses.list(range, query.questionId);
  return createPage(rows.map(toSubmittedResponse), getCompletionCursor);
}

export async function listOwnResponses(
  { repositories }: Dependencies,
  userId: string,
  questionnaireId: string,
  query: PageQuery,
): Promise<Page<SubmittedResponse>> {
  const { id } = await getQuestionnaire({ repositories }, userId, questionnaireId);
  const rows = await repositories.responses.listByUser(getPageRange(id, query), userId);
  return createPage(rows.map(toSubmittedResponse), getCompletionCursor);
}

export async function listOwnPins(
  { repositories }: Dependencies,
  userId: string,
  questionnaireId: string,
): Promise<Page<ResponsePin>> {
  const { id } = await getQuestionnaire({ repositories }, userId, questionnaireId);
  const rows = await repositories.responses.listByUser(getSampleRange(id), userId);
  return { items: listResponsePins(rows, extractPosition), nextCursor: null };
}
