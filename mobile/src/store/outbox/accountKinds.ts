import type { OutboxKind } from './outboxKind';

export const ACCOUNT_KINDS: OutboxKind[] = [];
