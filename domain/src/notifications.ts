import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';
import { reviewStatusSchema } from './reviews';
import { personSchema } from './users';
import type { NotificationCategory } from './users';

/** The switch in Settings that mutes each kind. Moderation cannot be muted. */
const CATEGORY_BY_KIND = {
  comment: 'comments',
  reply: 'comments',
  like: 'likes',
  review: 'reviews',
  contribution_hidden: null,
  contribution_restored: null,
  comment_hidden: null,
  comment_restored: null,
  event_created: 'projectActivity',
  event_changed: 'projectActivity',
  event_cancelled: 'projectActivity',
  challenge_created: 'projectActivity',
  challenge_changed: 'projectActivity',
  questionnaire_opened: 'projectActivity',
} as const satisfies Record<string, NotificationCategory | null>;

export type NotificationKind = keyof typeof CATEGORY_BY_KIND;

const NOTIFICATION_KINDS = Object.keys(CATEGORY_BY_KIND) as NotificationKind[];

export const subjectTypeSchema = z.enum(['contribution', 'event', 'challenge', 'questionnaire']);

/** An entry in Updates. A contribution has one for all its likes and one for all its comments. */
export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum(NOTIFICATION_KINDS),
  subjectType: subjectTypeSchema,
  subjectId: idSchema,
  subjectTitle: z.string(),
  projectTitle: z.string(),
  /** Who liked or commented last. Null for a former member and for all other kinds. */
  actor: personSchema.nullable(),
  /** The number of people besides `actor` who liked the subject. 0 for all other kinds. */
  otherActorCount: z.int(),
  /** The comment, the official reply or the moderation reason. */
  body: z.string().nullable(),
  reviewStatus: reviewStatusSchema.nullable(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** Body of `PUT /me/notifications/read-marker`: the `createdAt` of the newest entry shown. */
export const readMarkerSchema = z.object({ readUntil: timestampSchema });
export type ReadMarker = z.infer<typeof readMarkerSchema>;

export const unreadCountSchema = z.object({ unreadCount: z.int() });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export function listUnmutedKinds(mutedCategories: NotificationCategory[]): NotificationKind[] {
  return NOTIFICATION_KINDS.filter(kind =>
    mutedCategories.every(category => category !== CATEGORY_BY_KIND[kind]),
  );
}
