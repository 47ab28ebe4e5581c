import { canReactToContent, canReadContent } from '@nabura/domain/permissions';

import { getCreationCursor } from '../../../server/src/pagination';
import { insertUnique, matchFields, selectPage } from '../rows';
import { hasBlocked } from './blocks';
import { createStatusQueries } from './contentStatus';
import { findContribution, getAuthorFields } from './contributionRows';

function toComment(tables, row) {
  const { id, contributionId, body, status, moderationReason, createdAt } = row;
  const authorFields = getAuthorFields(tables, row);
  return { id, contributionId, body, status, moderationReason, createdAt, ...authorFields };
}

export function createCommentRepository(tables) {
  return {
    ...createStatusQueries(tables, 'comments'),

    async findById(id) {
      const row = tables.comments.find(matchFields({ id }));
      return row ? toComment(tables, row) : null;
    },

    async findThread(contributionId, userId, cursor) {
      const contribution = findContribution(tables, contributionId, userId);
      if (!contribution) {
        return null;
      }

      const rows = tables.comments
        .filter(matchFields({ contributionId }))
        .filter(row => canReadContent(row, contribution.projectAccess, userId))
        .filter(row => !hasBlocked(tables, userId, row.authorId))
        .map(row => toComment(tables, row));
      const comments = selectPage(rows, getCreationCursor, cursor, 'ascending');
      return { ...contribution, comments };
    },

    async insertIfAllowed(contributionId, input, authorId, createdAt) {
      const contribution = findContribution(tables, contributionId, authorId);
      if (!contribution) {
        return null;
      }

      const row = {
        ...input,
        contributionId,
        projectId: contribution.projectId,
        authorId,
        status: 'published',
        moderationReason: null,
        createdAt,
      };
      const isInserted =
        canReactToContent(contribution, contribution.projectAccess) &&
        insertUnique(tables.comments, row);
      const comment = isInserted ? toComment(tables, row) : null;
      return { ...findContribution(tables, contributionId, authorId), comment };
    },
  };
}
