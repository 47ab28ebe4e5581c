import { randomUUID } from 'node:crypto';

import { readBody } from './clients';

/** `target` is a contribution, a comment or a user. */
export function buildFlagInput(targetType, target, overrides = {}) {
  return { id: randomUUID(), targetType, targetId: target.id, reason: 'spam', ...overrides };
}

export function createFlag(reporter, targetType, target, overrides = {}) {
  return readBody(reporter.client.post('/flags', buildFlagInput(targetType, target, overrides)));
}
