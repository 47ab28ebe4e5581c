import type { RequestHandler } from 'express';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';

/** Refuses a write from a deleted account or past the user's rate limit. */
export function guardWrites({ rateLimiters, revokedUserIds }: Dependencies): RequestHandler {
  return async ({ method, userId }, _response, next) => {
    if (method !== 'GET' && method !== 'HEAD') {
      if (revokedUserIds.has(userId)) {
        throw new ApiError('account_deleted', 'The account is marked for deletion');
      }
      await rateLimiters.countWrite(userId);
    }
    next();
  };
}
