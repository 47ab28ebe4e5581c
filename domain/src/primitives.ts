import { z } from 'zod';

import { describeRule } from './validation';

/** PostgreSQL stores neither a NUL character nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

const MIN_TIMESTAMP_MS = Date.UTC(1970, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);

/** Returns a schema for trimmed text. zod and PostgreSQL both count length in code points. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(
      text => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      describeRule('unstorableCharacter', 'must not contain NUL or an unpaired surrogate'),
    );
}

export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

/** ISO 8601 with an offset or `Z`; seconds are optional. The output is `Date.toISOString()`. */
export const timestampSchema = z
  .union([
    z.iso.datetime({ offset: true }),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
  ])
  .pipe(
    z
      .string()
      .refine(
        text => Date.parse(text) >= MIN_TIMESTAMP_MS && Date.parse(text) < MAX_TIMESTAMP_MS,
        describeRule('timestampRange', 'must be between the years 1970 and 9998'),
      )
      .overwrite(text => new Date(text).toISOString()),
  );

export const SEARCH_TEXT_MIN_LENGTH = 2;
export const SEARCH_TEXT_MAX_LENGTH = 80;
export const searchTextSchema = createTextSchema(SEARCH_TEXT_MIN_LENGTH, SEARCH_TEXT_MAX_LENGTH);
