import { canReadProject } from '@nabura/domain/permissions';

import { getCreationCursor } from '../../../server/src/pagination';
import { matchFields, selectPage } from '../rows';
import { hasBlocked } from './blocks';
import { findProjectAccess } from './projects';
import { findPerson } from './users';

const ENTRY_DEFAULTS = { actor: null, otherActorCount: 0, body: null, reviewStatus: null };

export function createInboxRepository(tables) {
  const isByOther = (userId, actorId) => actorId !== userId && !hasBlocked(tables, userId, actorId);

  function findLikeEntry({ id, authorId }, userId) {
    const likes = tables.likes
      .filter(matchFields({ contributionId: id }))
      .filter(row => authorId === userId && isByOther(userId, row.userId));
    const latest = likes.at(-1);

    return (
      latest && {
        ...{ id, kind: 'like', subjectId: id, createdAt: latest.createdAt },
        actor: findPerson(tables, latest.userId),
        otherActorCount: likes.length - 1,
      }
    );
  }

  function findCommentEntry(contribution, userId) {
    const comments = tables.comments.filter(
      matchFields({ contributionId: contribution.id, status: 'published' }),
    );
    const firstOwnRow = [contribution, ...comments].find(matchFields({ authorId: userId }));
    const latest = comments.findLast(
      row => row.createdAt >= firstOwnRow?.createdAt && isByOther(userId, row.authorId),
    );

    return (
      latest && {
        id: latest.id,
        kind: firstOwnRow === contribution ? 'comment' : 'reply',
        subjectId: contribution.id,
        actor: findPerson(tables, latest.authorId),
        body: latest.body,
        createdAt: latest.createdAt,
      }
    );
  }

  function listVisibleSubjects(userId) {
    const findAccess = row => findProjectAccess(tables, row.projectId, userId);
    const rowsByType = {
      contribution: tables.contributions
        .filter(row => row.status !== 'deleted' && !hasBlocked(tables, userId, row.authorId))
        .filter(row => row.status === 'published' || row.authorId === userId),
      event: tables.events,
      challenge: tables.challenges,
      questionnaire: tables.questionnaires.filter(
        row => !row.isSurvey || ['surveyor', 'organiser'].includes(findAccess(row).role),
      ),
    };

    return Object.entries(rowsByType).flatMap(([subjectType, rows]) =>
      rows
        .filter(row => canReadProject(findAccess(row)))
        .map(row => ({
          subjectType,
          subjectId: row.id,
          subjectTitle: row.title,
          projectTitle: tables.projects.find(matchFields({ id: row.projectId })).title,
        })),
    );
  }

  function listEntries(userId, { kinds, now }) {
    const subjects = listVisibleSubjects(userId);
    const markers = tables.notificationReadMarkers.filter(matchFields({ userId }));

    return [
      ...tables.notifications.filter(matchFields({ userId })),
      ...tables.contributions.map(row => findLikeEntry(row, userId)),
      ...tables.contributions.map(row => findCommentEntry(row, userId)),
    ]
      .filter(entry => entry && kinds.includes(entry.kind) && entry.createdAt <= now)
      .flatMap(({ userId: _userId, ...entry }) => {
        const subject = subjects.find(matchFields({ subjectId: entry.subjectId }));
        const isRead = markers.some(marker => entry.createdAt <= marker.readUntil);
        return subject ? [{ ...ENTRY_DEFAULTS, ...entry, ...subject, isRead }] : [];
      });
  }

  return {
    list: async (userId, filter, cursor) =>
      selectPage(listEntries(userId, filter), getCreationCursor, cursor),

    countUnread: async (userId, filter) =>
      listEntries(userId, filter).filter(entry => !entry.isRead).length,

    async advanceReadMarker(userId, readUntil) {
      tables.notificationReadMarkers.push({ userId, readUntil });
    },
  };
}
