import type { FlagInput } from '@nabura/domain/flags';
import type { SupportMessageInput } from '@nabura/domain/support';

import { accountApi } from '../accountApi';
import { moderationApi } from '../moderationApi';
import type { OutboxKind } from './outboxKind';

const { createSupportMessage } = accountApi.endpoints;
const { createFlag } = moderationApi.endpoints;

export const supportMessageKind: OutboxKind<SupportMessageInput> = {
  name: 'supportMessage',
  category: 'supportMessage',
  getEditTarget: item => ({ name: 'ContactSupport', params: { messageId: item.id } }),
  sendPayload: (input, { dispatch }) =>
    dispatch(createSupportMessage.initiate(input, { track: false })).unwrap(),
};

export const flagKind: OutboxKind<FlagInput> = {
  name: 'flag',
  category: 'flag',
  getEditTarget: ({ id, payload }) => ({
    name: 'FlagForm',
    params: { subjectType: payload.targetType, subjectId: payload.targetId, flagId: id },
  }),
  sendPayload: (input, { dispatch }) =>
    dispatch(createFlag.initiate(input, { track: false })).unwrap(),
};

export const ACCOUNT_KINDS: OutboxKind[] = [supportMessageKind, flagKind];
