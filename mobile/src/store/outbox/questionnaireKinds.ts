import type { OutboxKind } from './outboxKind';

export const QUESTIONNAIRE_KINDS: OutboxKind[] = [];
