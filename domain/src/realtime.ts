import { z } from 'zod';

import type { FeedItemType } from './feed';
import { idSchema } from './primitives';

export const MAX_SUBSCRIBED_PROJECT_COUNT = 200;

export const socketClientMessageSchema = z.discriminatedUnion('type', [
  /** The first message. The server answers `ready`, or closes the socket. */
  z.object({ type: z.literal('authenticate'), token: z.string().max(2000) }),
  /** Replaces the previous subscription. The server answers `subscribed`. */
  z.object({
    type: z.literal('subscribe'),
    projectIds: z.array(idSchema).max(MAX_SUBSCRIBED_PROJECT_COUNT),
  }),
  /** React Native cannot observe protocol-level pings. The server answers `pong`. */
  z.object({ type: z.literal('ping') }),
]);
export type SocketClientMessage = z.infer<typeof socketClientMessageSchema>;

/** Events hold ids and counts only; the client reads content through the API's visibility rules. */
export type RealtimeEvent =
  | { type: 'like.count'; projectId: string; contributionId: string; likeCount: number }
  | {
      type: 'comment.added';
      projectId: string;
      contributionId: string;
      commentId: string;
      commentCount: number;
    }
  | {
      type: 'rsvp.changed';
      projectId: string;
      eventId: string;
      goingCount: number;
      maybeCount: number;
    }
  | {
      type: 'feed.item';
      projectId: string;
      itemId: string;
      itemType: FeedItemType;
      authorId: string;
    }
  /** An event or a challenge was edited, cancelled or deleted. */
  | { type: 'activity.changed'; projectId: string };

export type SocketServerMessage =
  | RealtimeEvent
  | { type: 'ready' }
  | { type: 'subscribed'; projectIds: string[] }
  | { type: 'pong' };
