import type { RequestHandler } from 'express';

import { verifyAccessToken } from '../auth/accessTokens';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';

declare module 'express-serve-static-core' {
  interface Request {
    /** The caller. It is set for every route that is registered after `requireAuthentication`. */
    userId: string;
  }
}

const BEARER_PATTERN = /^Bearer (.+)$/i;

export function requireAuthentication(dependencies: Dependencies): RequestHandler {
  return (request, _response, next) => {
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    const userId = token && verifyAccessToken(dependencies, token);
    if (!userId) {
      throw new ApiError('unauthenticated', 'The bearer token is missing, invalid or expired');
    }

    request.userId = userId;
    next();
  };
}
