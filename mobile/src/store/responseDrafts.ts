import { adaptAnswers, getAnswerItems, isEmptyAnswer } from '@nabura/domain/answers';
import { ERROR_CODES, ERROR_STATUS_BY_CODE } from '@nabura/domain/errors';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import { listResponsePhotoKeys } from '@nabura/domain/responses';
import type { ResponseContent } from '@nabura/domain/responses';

import { isRefusal } from '../api/failures';
import { joinFacts } from '../i18n/formatters';
import type { Outbox } from '../offline/outbox';
import type { OutboxEntry, OutboxItem } from '../offline/outboxItem';
import type { CollectionDefinition, RecordStorage } from '../offline/recordStorage';
import { findResponseTitle } from './responseTitle';

/** A response that is being entered. Its photo keys are the ids of files on the device. */
export interface ResponseDraft extends Omit<ResponseContent, 'completedAt'> {
  /** Null unless the server refused the response and it became a draft again. */
  completedAt: string | null;
  /** The page on which the user left the form. */
  pageIndex: number;
}

export const RESPONSE_DRAFT_COLLECTION: CollectionDefinition<ResponseDraft> = {
  name: 'responseDrafts',
  isKeptAfterSignOut: true,
};

export function createEmptyDraft(id: string, questionnaireId: string): ResponseDraft {
  return {
    id,
    questionnaireId,
    answers: {},
    lat: null,
    lng: null,
    accuracyM: null,
    photoKeys: [],
    completedAt: null,
    pageIndex: 0,
  };
}

/** A position from the device is not input: the next response takes a fresh one. */
export function hasUserInput(draft: ResponseDraft): boolean {
  const { answers, photoKeys, lat, accuracyM, completedAt } = draft;
  const hasManualPin = lat !== null && accuracyM === null;
  const hasAnswer = !Object.values(answers).every(isEmptyAnswer);
  return hasManualPin || hasAnswer || photoKeys.length > 0 || completedAt !== null;
}

/** Until the first input, the surveyor may still be walking to the site, so the pin moves along. */
export function isFollowingDevice(draft: ResponseDraft): boolean {
  return draft.pageIndex === 0 && !hasUserInput(draft);
}

/** Includes the photos of questions that have since been removed. */
export function listDraftPhotoIds(
  draft: ResponseDraft,
  hasPhoto: (id: string) => boolean,
): string[] {
  const answerItems = Object.values(draft.answers).flatMap(getAnswerItems);
  return [...draft.photoKeys, ...answerItems].filter(hasPhoto);
}

export function createResponseEntry(
  { title, isSurvey, questions }: Questionnaire,
  { pageIndex: _pageIndex, ...draft }: ResponseDraft,
  nowMs: number,
): OutboxEntry<ResponseContent> {
  const payload = {
    ...draft,
    answers: adaptAnswers(questions, draft.answers),
    completedAt: draft.completedAt ?? new Date(nowMs).toISOString(),
  };
  const siteTitle = isSurvey && findResponseTitle(questions, payload.answers);

  return {
    id: draft.id,
    title: joinFacts(siteTitle, title),
    payload,
    photoIds: listResponsePhotoKeys(questions, payload),
  };
}

/**
 * The server accepts a repeated response unchanged, so only a refusal proves that it holds no
 * copy. After any other failure it may have one, and would then ignore an edit.
 */
export function isResponseEditable({ status, lastError }: OutboxItem): boolean {
  if (status !== 'failed' || lastError === null) {
    return false;
  }

  const errorCode = ERROR_CODES.find(code => code === lastError);
  const httpStatus = errorCode ? ERROR_STATUS_BY_CODE[errorCode] : null;
  return isRefusal({ failureCode: lastError, status: httpStatus });
}

export async function restoreDraft(
  { outbox, storage }: { outbox: Outbox; storage: RecordStorage },
  { id, payload }: OutboxItem<ResponseContent>,
): Promise<void> {
  await storage
    .getCollection(RESPONSE_DRAFT_COLLECTION)
    .putRecord(id, { ...payload, pageIndex: 0 });
  await outbox.withdrawItem(id);
}
