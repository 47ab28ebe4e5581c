import { z } from 'zod';

import { contributionSummarySchema, ideaThemeSchema } from './contributions';
import { timestampSchema } from './primitives';

export const OVERVIEW_WEEK_COUNT = 12;
export const OVERVIEW_TOP_IDEA_COUNT = 5;

export const weeklyActivitySchema = z.object({
  /** Monday 00:00 UTC. */
  startsAt: timestampSchema,
  contributionCount: z.int(),
  commentCount: z.int(),
});
export type WeeklyActivity = z.infer<typeof weeklyActivitySchema>;

/** `GET /projects/:id/overview`. It counts published content only. */
export const projectOverviewSchema = z.object({
  memberCount: z.int(),
  contributionCount: z.int(),
  completedCount: z.int(),
  /** Ideas and reports whose `reviewStatus` is `open`. */
  awaitingReplyCount: z.int(),
  /** The number of items in `GET /projects/:id/flags`. */
  awaitingModerationCount: z.int(),
  /** Oldest first; the last is the current week. */
  weeks: z.array(weeklyActivitySchema).length(OVERVIEW_WEEK_COUNT),
  /** Has every theme. An idea without a theme counts as `other`. */
  ideaCountsByTheme: z.record(ideaThemeSchema, z.int()),
  /** Most liked first. */
  topIdeas: z.array(contributionSummarySchema).max(OVERVIEW_TOP_IDEA_COUNT),
});
export type ProjectOverview = z.infer<typeof projectOverviewSchema>;
