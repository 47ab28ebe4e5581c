import type { OutboxKind } from './outboxKind';

export const PROJECT_KINDS: OutboxKind[] = [];
