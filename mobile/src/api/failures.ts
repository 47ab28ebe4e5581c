import { errorBodySchema } from '@nabura/domain/errors';
import type { ErrorCode } from '@nabura/domain/errors';
import { isAxiosError } from 'axios';

/** The API's error codes, and those for failures that arise on the phone. */
export type FailureCode =
  ErrorCode | 'network_error' | 'outbox_full' | 'photo_missing' | 'storage_failed';

/** The serialisable form of an error, as RTK Query stores it. */
export interface Failure {
  failureCode: FailureCode;
  /** The HTTP status, or null when no response arrived. */
  status: number | null;
}

export class FailureError extends Error implements Failure {
  readonly failureCode: FailureCode;
  readonly status = null;

  constructor(failureCode: FailureCode, message: string, cause?: unknown) {
    super(message, { cause });
    this.failureCode = failureCode;
  }
}

const RETRYABLE_CLIENT_ERROR_STATUSES = [401, 408, 429];

function isFailure(error: unknown): error is Failure {
  return typeof error === 'object' && error !== null && 'failureCode' in error;
}

export function toFailure(error: unknown): Failure {
  if (isFailure(error)) {
    return { failureCode: error.failureCode, status: error.status };
  }
  if (!isAxiosError(error)) {
    return { failureCode: 'internal_error', status: null };
  }
  if (!error.response) {
    return { failureCode: 'network_error', status: null };
  }

  // A response without the API's error body comes from a proxy or a captive portal.
  const body = errorBodySchema.safeParse(error.response.data);
  const failureCode = body.success ? body.data.error.code : 'service_unavailable';
  return { failureCode, status: error.response.status };
}

/** Returns whether repeating the same request cannot succeed. */
export function isRefusal({ failureCode, status }: Failure): boolean {
  if (status === null) {
    return failureCode === 'photo_missing';
  }
  return status >= 400 && status < 500 && !RETRYABLE_CLIENT_ERROR_STATUSES.includes(status);
}

export function hasFailureCode(error: unknown, failureCode: FailureCode): boolean {
  return error !== undefined && toFailure(error).failureCode === failureCode;
}
