import type { RequestHandler } from 'express';

/** Responses depend on the caller, so no cache may keep one unless its route says otherwise. */
export const setDefaultHeaders: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
};
