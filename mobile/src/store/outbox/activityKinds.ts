import type { OutboxKind } from './outboxKind';

export const ACTIVITY_KINDS: OutboxKind[] = [];
