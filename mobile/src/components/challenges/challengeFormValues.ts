import { editableChallengeSchema } from '@nabura/domain/challenges';
import type { EditableChallenge } from '@nabura/domain/challenges';
import { isPeriodOrdered, PERIOD_ORDER_RULE } from '@nabura/domain/periods';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

/** Refuses separators: `Number` would read the Dutch and German "1.000" as 1. */
const targetTextSchema = z.string().trim().regex(/^\d+$/).transform(Number);

export const challengeFormSchema = editableChallengeSchema
  .extend({ target: targetTextSchema.pipe(editableChallengeSchema.shape.target) })
  .refine(isPeriodOrdered, PERIOD_ORDER_RULE);
export type ChallengeFormValues = z.input<typeof challengeFormSchema>;

export function toChallengeFormValues(challenge: EditableChallenge): ChallengeFormValues {
  const { title, metric, target, startsAt, endsAt } = challenge;
  return { title, metric, target: String(target), startsAt, endsAt };
}

/** Suggests the two weeks from the day of `nowMs`. */
export function createEmptyChallengeValues(nowMs: number): ChallengeFormValues {
  return {
    title: '',
    metric: 'places',
    target: '5',
    startsAt: startOfDay(nowMs).toISOString(),
    endsAt: endOfDay(addWeeks(nowMs, 2)).toISOString(),
  };
}
