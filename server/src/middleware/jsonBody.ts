import express from 'express';
import type { RequestHandler } from 'express';

/** A trace holds its points and a project its zone. */
const LARGE_BODY_PATH_PATTERN = /^\/(traces|projects)(\/[^/]*)?$/;

const parseStandardBody = express.json({ limit: '100kb' });
const parseLargeBody = express.json({ limit: '5mb' });

export const parseJsonBody: RequestHandler = (request, response, next) => {
  const parseBody = LARGE_BODY_PATH_PATTERN.test(request.path) ? parseLargeBody : parseStandardBody;
  parseBody(request, response, next);
};
