import { z } from 'zod';

import { challengeSummarySchema } from './challenges';
import { CONTRIBUTION_TYPES, contributionSummarySchema } from './contributions';
import { eventSummarySchema } from './events';
import { optionalPositionQuerySchema } from './geometry';
import { pageQuerySchema } from './pagination';

export const FEED_ITEM_TYPES = [...CONTRIBUTION_TYPES, 'event', 'challenge'] as const;
export const feedItemTypeSchema = z.enum(FEED_ITEM_TYPES);
export type FeedItemType = z.infer<typeof feedItemTypeSchema>;

export const feedItemSchema = z.discriminatedUnion('type', [
  contributionSummarySchema,
  eventSummarySchema,
  challengeSummarySchema,
]);
export type FeedItem = z.infer<typeof feedItemSchema>;

export const feedQuerySchema = pageQuerySchema.extend({
  ...optionalPositionQuerySchema.shape,
  type: feedItemTypeSchema.optional(),
});
export type FeedQuery = z.infer<typeof feedQuerySchema>;
