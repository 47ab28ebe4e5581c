import type { OutboxItem } from '../../offline/outboxItem';
import { ACCOUNT_KINDS } from './accountKinds';
import { ACTIVITY_KINDS } from './activityKinds';
import { CONTRIBUTION_KINDS } from './contributionKinds';
import type { OutboxKind, SendContext } from './outboxKind';
import { preferenceKind } from './preferenceKind';
import { PROJECT_KINDS } from './projectKinds';
import { QUESTIONNAIRE_KINDS } from './questionnaireKinds';
import { retractionKind } from './retractionKind';
import { TRACE_KINDS } from './traceKinds';

const OUTBOX_KINDS: OutboxKind[] = [
  preferenceKind,
  retractionKind,
  ...ACCOUNT_KINDS,
  ...ACTIVITY_KINDS,
  ...CONTRIBUTION_KINDS,
  ...PROJECT_KINDS,
  ...QUESTIONNAIRE_KINDS,
  ...TRACE_KINDS,
];

export function getOutboxKind(item: OutboxItem): OutboxKind {
  const kind = OUTBOX_KINDS.find(({ name }) => name === item.kind);
  if (!kind) {
    throw new Error(`OUTBOX_KINDS has no kind with name ${item.kind}`);
  }
  return kind;
}

export function sendOutboxItem(
  item: OutboxItem,
  context: Omit<SendContext, 'resolvePhotoKey'>,
): Promise<unknown> {
  function resolvePhotoKey(photoIdOrKey: string): string {
    return item.photos.find(photo => photo.id === photoIdOrKey)?.key ?? photoIdOrKey;
  }

  return getOutboxKind(item).sendPayload(item.payload, { ...context, resolvePhotoKey });
}
