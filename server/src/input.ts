import { getRuleViolation } from '@nabura/domain/validation';
import type { z } from 'zod';

import { ApiError } from './errors';

const MAX_REPORTED_ISSUE_COUNT = 20;

function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  return getRuleViolation(issue)?.description;
}

/** Returns an `invalid_input` error. `fields` maps a dotted path to what is wrong with it. */
export function createInputError(fields: Record<string, string>): ApiError {
  const descriptions = Object.entries(fields).map(([path, message]) => `${path}: ${message}`);
  return new ApiError('invalid_input', descriptions.join('; '), { fields });
}

/** Returns `input` as parsed by `schema`, or throws `invalid_input` naming the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) {
    return result.data;
  }

  const entries = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => [issue.path.join('.') || 'body', issue.message]);
  throw createInputError(Object.fromEntries(entries));
}
