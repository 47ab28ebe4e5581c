import { editableChallengeSchema } from '@nabura/domain/challenges';
import type { ChallengeInput } from '@nabura/domain/challenges';
import { isPeriodOrdered, PERIOD_ORDER_RULE } from '@nabura/domain/periods';
import { addWeeks } from 'date-fns/addWeeks';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';
import { idSchema } from '@nabura/domain/primitives';

/** Refuses separators: `Number` would read the Dutch and German "1.000" as 1. */
const targetTextSchema = z.string().trim().regex(/^\d+$/).transform(Number);

export const challengeFormSchema = editableChallengeSchema
  .extend({
    id: idSchema,
    projectId: idSchema,
    target: targetTextSchema.pipe(editableChallengeSchema.shape.target),
  })
  .refine(isPeriodOrdered, PERIOD_ORDER_RULE);
export type ChallengeFormValues = z.input<typeof challengeFormSchema>;

export function toChallengeFormValues(challenge: ChallengeInput): ChallengeFormValues {
  const { id, projectId, title, metric, target, startsAt, endsAt } = challenge;
  return { id, projectId, title, metric, target: String(target), startsAt, endsAt };
}

/** Suggests the two weeks from the day of `nowMs`. */
export function createEmptyChallengeValues(
  id: string,
  projectId: string,
  nowMs: number,
): ChallengeFormValues {
  return {
    id,
    projectId,
    title: '',
    metric: 'places',
    target: '5',
    startsAt: startOfDay(nowMs).toISOString(),
    endsAt: endOfDay(addWeeks(nowMs, 2)).toISOString(),
  };
}
