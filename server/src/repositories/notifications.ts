import type { NotificationKind } from '@nabura/domain/notifications';
import type { ReviewInput } from '@nabura/domain/reviews';

import type { Database } from '../database/database';

interface NotificationSource {
  subjectId: string;
  /** The user who caused the notification, and therefore does not receive it. */
  actorId: string;
  /** A notification is listed from this time on. */
  createdAt: string;
}

interface UserNotification extends NotificationSource {
  kind: NotificationKind;
  userId: string | null;
  body: string | null;
}

interface ProjectNotification extends NotificationSource {
  kind: NotificationKind;
  projectId: string;
}

export function createNotificationRepository(database: Database) {
  return {
    async insertForUser(notification: UserNotification): Promise<void> {
      const { userId, actorId, kind, subjectId, body, createdAt } = notification;
      await database.execute(
        `INSERT INTO notifications (user_id, kind, subject_id, body, created_at)
         SELECT id, $3, $4, $5, $6 FROM people WHERE id = $1 AND id <> $2`,
        [userId, actorId, kind, subjectId, body, createdAt],
      );
    },

    /** Notifies the author of the contribution and everyone who likes it. */
    async insertForReview(notification: NotificationSource & ReviewInput): Promise<void> {
      const { subjectId, actorId, reply, reviewStatus, createdAt } = notification;
      await database.execute(
        `INSERT INTO notifications (user_id, kind, subject_id, body, review_status, created_at)
         SELECT id, 'review', $1, $3, $4, $5 FROM people
         WHERE id <> $2 AND id IN (
           SELECT author_id FROM contributions WHERE id = $1
           UNION SELECT user_id FROM likes WHERE contribution_id = $1
         )`,
        [subjectId, actorId, reply, reviewStatus, createdAt],
      );
    },

    /**
     * Notifies the project's members and, for an event, its attendees. Replaces the earlier
     * notifications of this kind about the subject.
     */
    async replaceForProject(notification: ProjectNotification): Promise<void> {
      const { subjectId, kind, projectId, actorId, createdAt } = notification;
      await database.execute(
        `WITH replaced AS (DELETE FROM notifications WHERE subject_id = $1 AND kind = $2)
         INSERT INTO notifications (user_id, subject_id, kind, created_at)
         SELECT id, $1, $2, $5 FROM people
         WHERE id <> $4 AND id IN (
           SELECT user_id FROM memberships WHERE project_id = $3
           UNION SELECT user_id FROM attendees WHERE event_id = $1
         )`,
        [subjectId, kind, projectId, actorId, createdAt],
      );
    },

    async deleteOlderThan(time: string): Promise<void> {
      await database.execute('DELETE FROM notifications WHERE created_at < $1', [time]);
    },
  };
}
