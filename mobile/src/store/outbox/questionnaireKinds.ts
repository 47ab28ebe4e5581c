import type { Answers } from '@nabura/domain/answers';
import { extractPosition } from '@nabura/domain/geometry';
import type { QuestionnaireInput } from '@nabura/domain/questionnaires';
import { listResponsePins } from '@nabura/domain/responses';
import type { ResponseContent, SubmittedResponse } from '@nabura/domain/responses';

import { listPagedItems } from '../paging';
import { questionnairesApi } from '../questionnairesApi';
import { isResponseEditable, RESPONSE_DRAFT_COLLECTION } from '../responseDrafts';
import { responsesApi } from '../responsesApi';
import { buildCreationSender } from './creation';
import type { CreationKind } from './creation';
import type { OutboxKind, SendContext } from './outboxKind';

const { createQuestionnaire, updateQuestionnaire } = questionnairesApi.endpoints;

export const questionnaireKind: CreationKind<QuestionnaireInput> = {
  name: 'questionnaire',
  category: 'questionnaire',
  getEditTarget: ({ id, payload }) => ({
    name: 'QuestionnaireBuilder',
    params: { projectId: payload.input.projectId, questionnaireId: id },
  }),
  getDeletionPath: ({ id }) => `/questionnaires/${id}`,
  sendPayload: buildCreationSender<QuestionnaireInput>(createQuestionnaire, updateQuestionnaire),
};

function resolveAnswerPhotos(answers: Answers, { resolvePhotoKey }: SendContext): Answers {
  return Object.fromEntries(
    Object.entries(answers).map(([questionId, answer]) => [
      questionId,
      Array.isArray(answer) ? answer.map(resolvePhotoKey) : answer,
    ]),
  );
}

function prependOwnResponse(response: SubmittedResponse) {
  return responsesApi.util.updateQueryData('listOwnResponses', response.questionnaireId, data => {
    if (!listPagedItems(data).some(item => item.id === response.id)) {
      data.pages[0]?.items.unshift(response);
    }
  });
}

function prependOwnPin(response: SubmittedResponse) {
  const { id, questionnaireId } = response;

  return responsesApi.util.updateQueryData('listOwnResponsePins', questionnaireId, pins => {
    if (!pins.some(pin => pin.id === id)) {
      pins.unshift(...listResponsePins([response], extractPosition));
    }
  });
}

function incrementOwnResponseCount(questionnaireId: string) {
  return questionnairesApi.util.updateQueryData('listJoinedQuestionnaires', undefined, items => {
    const questionnaire = items.find(item => item.id === questionnaireId);
    if (questionnaire) {
      questionnaire.ownResponseCount += 1;
    }
  });
}

export const responseKind: OutboxKind<ResponseContent> = {
  name: 'response',
  category: 'response',
  getEditTarget(item) {
    const params = { questionnaireId: item.payload.questionnaireId, responseId: item.id };
    return isResponseEditable(item) ? { name: 'ResponseDetail', params } : undefined;
  },
  async sendPayload(payload, context) {
    const { dispatch, resolvePhotoKey, storage } = context;
    const content = {
      ...payload,
      answers: resolveAnswerPhotos(payload.answers, context),
      photoKeys: payload.photoKeys.map(resolvePhotoKey),
    };

    const response = await dispatch(
      responsesApi.endpoints.submitResponse.initiate(content, { track: false }),
    ).unwrap();

    // The connection may drop again before these lists are refetched.
    dispatch(incrementOwnResponseCount(response.questionnaireId));
    dispatch(prependOwnResponse(response));
    dispatch(prependOwnPin(response));

    // The draft still exists when the app was killed right after queueing the response.
    await storage.getCollection(RESPONSE_DRAFT_COLLECTION).removeRecord(payload.id);
  },
};

export const QUESTIONNAIRE_KINDS: OutboxKind[] = [questionnaireKind, responseKind];
