import { createHash, createHmac } from 'node:crypto';

import type { Config } from '../config';

/** Hashes a guessable `value`. `context` keeps the hashes of different uses unrelated. */
export function computeKeyedHash(config: Config, context: string, value: string): string {
  return createHmac('sha256', config.secretKey).update(`${context}:${value}`).digest('base64url');
}

/** Hashes a random `token`, which is too long to guess and so needs no key. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
