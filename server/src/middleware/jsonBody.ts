import express from 'express';
import type { RequestHandler } from 'express';

import { ApiError } from '../errors';

/** A trace holds its points and a project its zone. */
const LARGE_BODY_PATH_PATTERN = /^\/(traces|projects)(\/[^/]*)?$/;

/** The largest valid trace has 175,000 values. */
const MAX_VALUE_COUNT = 200_000;

/** Parsing and validating cost hundreds of bytes for each value, however short its text is. */
function assertValueCount(_request: unknown, _response: unknown, body: Buffer): void {
  let valueCount = 0;
  for (const delimiter of [',', '[']) {
    let index = body.indexOf(delimiter);
    while (index >= 0 && valueCount <= MAX_VALUE_COUNT) {
      valueCount += 1;
      index = body.indexOf(delimiter, index + 1);
    }
  }

  if (valueCount > MAX_VALUE_COUNT) {
    throw new ApiError('payload_too_large', `The body must have at most ${MAX_VALUE_COUNT} values`);
  }
}

const parseStandardBody = express.json({ limit: '100kb' });
const parseLargeBody = express.json({ limit: '5mb', verify: assertValueCount });

export const parseJsonBody: RequestHandler = (request, response, next) => {
  const parseBody = LARGE_BODY_PATH_PATTERN.test(request.path) ? parseLargeBody : parseStandardBody;
  parseBody(request, response, next);
};
