import type { OutboxKind } from './outboxKind';

export const TRACE_KINDS: OutboxKind[] = [];
