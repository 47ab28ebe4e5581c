import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from './primitives';

export const CHALLENGE_METRICS = ['contributions', 'places', 'trace_km'] as const;
export const challengeMetricSchema = z.enum(CHALLENGE_METRICS);
export type ChallengeMetric = z.infer<typeof challengeMetricSchema>;

export const CHALLENGE_TITLE_MAX_LENGTH = 80;
export const CHALLENGE_MAX_TARGET = 10_000;

/** A challenge as the feed and lists return it. */
export const challengeSummarySchema = z.object({
  id: idSchema,
  type: z.literal('challenge'),
  projectId: idSchema,
  title: createTextSchema(3, CHALLENGE_TITLE_MAX_LENGTH),
  metric: challengeMetricSchema,
  target: z.int().min(1).max(CHALLENGE_MAX_TARGET),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  isParticipating: z.boolean(),
  /** The caller's progress, in the unit of `target`. */
  progressValue: z.number(),
  createdAt: timestampSchema,
});
export type ChallengeSummary = z.infer<typeof challengeSummarySchema>;
