import type { ErrorCode } from '@nabura/domain/errors';

interface ErrorDetails {
  /** A message for each invalid field, keyed by its dotted path. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A refusal that the error handler sends with the HTTP status of its `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}
