import { z } from 'zod';

import { isPeriodOrdered, PERIOD_ORDER_RULE } from './periods';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { projectAccessSchema } from './projects';

export const CHALLENGE_METRICS = ['contributions', 'places', 'trace_km'] as const;
const challengeMetricSchema = z.enum(CHALLENGE_METRICS);
export type ChallengeMetric = z.infer<typeof challengeMetricSchema>;

export const CHALLENGE_TITLE_MAX_LENGTH = 80;
export const CHALLENGE_MAX_TARGET = 10_000;

export const editableChallengeSchema = z.object({
  title: createTextSchema(3, CHALLENGE_TITLE_MAX_LENGTH),
  metric: challengeMetricSchema,
  target: z.int().min(1).max(CHALLENGE_MAX_TARGET),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});

export const challengeInputSchema = editableChallengeSchema
  .extend({ id: idSchema, projectId: idSchema })
  .refine(isPeriodOrdered, PERIOD_ORDER_RULE);
export type ChallengeInput = z.infer<typeof challengeInputSchema>;

export const challengeUpdateSchema = editableChallengeSchema.partial();
export type ChallengeUpdate = z.infer<typeof challengeUpdateSchema>;

/** A challenge as the feed and lists return it. */
export const challengeSummarySchema = editableChallengeSchema.extend({
  id: idSchema,
  type: z.literal('challenge'),
  projectId: idSchema,
  isParticipating: z.boolean(),
  /** The caller's progress, in the unit of `target`. */
  progressValue: z.number(),
  createdAt: timestampSchema,
});
export type ChallengeSummary = z.infer<typeof challengeSummarySchema>;

export const challengeSchema = challengeSummarySchema.extend({
  projectTitle: z.string(),
  projectAccess: projectAccessSchema,
  createdBy: idSchema.nullable(),
  participantCount: z.int(),
  /** The number of participants who reached `target`. */
  completedCount: z.int(),
  /** The sum of all participants' progress. */
  groupProgressValue: z.number(),
});
export type Challenge = z.infer<typeof challengeSchema>;

export function isChallengeCompleted(challenge: ChallengeSummary): boolean {
  return challenge.isParticipating && challenge.progressValue >= challenge.target;
}

/** Returns `challenge` as it is once the caller has joined or left it. */
export function applyParticipation(challenge: Challenge, isParticipating: boolean): Challenge {
  const { progressValue, target } = challenge;
  const countChange = Number(isParticipating) - Number(challenge.isParticipating);

  return {
    ...challenge,
    isParticipating,
    participantCount: challenge.participantCount + countChange,
    completedCount: challenge.completedCount + (progressValue >= target ? countChange : 0),
    groupProgressValue: challenge.groupProgressValue + countChange * progressValue,
  };
}
