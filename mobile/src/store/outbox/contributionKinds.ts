import type { OutboxKind } from './outboxKind';

export const CONTRIBUTION_KINDS: OutboxKind[] = [];
