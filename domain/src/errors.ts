import { z } from 'zod';

/** Every error code of the API with its HTTP status. The app translates the code. */
export const ERROR_STATUS_BY_CODE = {
  invalid_input: 400,
  photo_unavailable: 400,
  unauthenticated: 401,
  sign_in_code_invalid: 401,
  session_account_deleted: 401,
  forbidden: 403,
  membership_required: 403,
  user_banned: 403,
  account_deleted: 403,
  not_found: 404,
  invite_invalid: 404,
  id_conflict: 409,
  project_closed: 409,
  last_organiser: 409,
  event_closed: 409,
  challenge_ended: 409,
  questionnaire_not_open: 409,
  questionnaire_closed: 409,
  questionnaire_locked: 409,
  response_exists: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_BY_CODE;

export const ERROR_CODES = Object.keys(ERROR_STATUS_BY_CODE) as ErrorCode[];

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(ERROR_CODES),
    message: z.string(),
    /** A message for each invalid field, keyed by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
