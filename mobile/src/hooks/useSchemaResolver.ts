import { zodResolver } from '@hookform/resolvers/zod';
import { getRuleViolation } from '@nabura/domain/validation';
import type { TFunction } from 'i18next';
import type { FieldValues, Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** Translated messages by rule name (see `describeRule`), or by the dotted path of a field. */
type ValidationMessages = Record<string, string>;

function translateBuiltInIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return t('validation.required');
  }

  switch (issue.code) {
    case 'too_small': {
      const key = issue.origin === 'string' ? 'validation.textTooShort' : 'validation.tooSmall';
      return t(key, { limit: issue.minimum });
    }
    case 'too_big': {
      const key = issue.origin === 'string' ? 'validation.textTooLong' : 'validation.tooBig';
      return t(key, { limit: issue.maximum });
    }
    case 'invalid_format':
      return t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
    default:
      return t('validation.invalid');
  }
}

/** Returns the react-hook-form resolver for `schema`, with messages in the user's language. */
export function useSchemaResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  messages: ValidationMessages = {},
): Resolver<Input, unknown, Output> {
  const { t } = useTranslation();

  function translateIssue(issue: z.core.$ZodRawIssue): string {
    const messageKey = getRuleViolation(issue)?.rule ?? issue.path?.join('.') ?? '';
    return messages[messageKey] ?? translateBuiltInIssue(issue, t);
  }

  return zodResolver(schema, { error: translateIssue });
}
