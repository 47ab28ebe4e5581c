import { randomUUID } from 'node:crypto';

import { deleteRows, matchFields } from '../rows';
import { listAttendees } from './rsvps';
import { findPerson } from './users';

export function createNotificationRepository(tables) {
  function insertRows(userIds, notification) {
    const { actorId, kind, subjectId, body = null, reviewStatus = null, createdAt } = notification;
    const rows = [...new Set(userIds)]
      .filter(userId => userId !== actorId && findPerson(tables, userId))
      .map(userId => ({
        id: randomUUID(),
        userId,
        kind,
        subjectId,
        body,
        reviewStatus,
        createdAt,
      }));
    tables.notifications.push(...rows);
  }

  return {
    insertForUser: async notification => insertRows([notification.userId], notification),

    async insertForReview({ reply, ...notification }) {
      const { id, authorId } = tables.contributions.find(row => row.id === notification.subjectId);
      const likes = tables.likes.filter(matchFields({ contributionId: id }));
      const userIds = [authorId, ...likes.map(row => row.userId)];
      insertRows(userIds, { ...notification, kind: 'review', body: reply });
    },

    async replaceForProject(notification) {
      const { subjectId, kind, projectId } = notification;
      const members = tables.memberships.filter(matchFields({ projectId }));
      const userIds = [...members, ...listAttendees(tables, subjectId)].map(row => row.userId);
      deleteRows(tables.notifications, matchFields({ subjectId, kind }));
      insertRows(userIds, notification);
    },

    async deleteOlderThan(time) {
      deleteRows(tables.notifications, row => row.createdAt < time);
    },
  };
}
