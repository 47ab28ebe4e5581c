import { isReviewableType } from '@nabura/domain/contributions';

import { getCreationCursor } from '../../../server/src/pagination';
import { matchFields, selectPage } from '../rows';
import { getRankCursor, listSummaries } from './contributionRows';

export function createContributionListRepository(tables) {
  return {
    async listByProject(projectId, userId, { sort, type, theme, reviewStatus }, cursor) {
      const rows = listSummaries(tables, userId, matchFields({ projectId }))
        .filter(row => !type || row.type === type)
        .filter(row => !theme || row.theme === theme)
        .filter(
          row => !reviewStatus || (row.reviewStatus === reviewStatus && isReviewableType(row.type)),
        );
      return selectPage(rows, sort === 'likes' ? getRankCursor : getCreationCursor, cursor);
    },

    async listByAuthor(authorId, userId, cursor) {
      const statuses = authorId === userId ? ['published', 'hidden'] : ['published'];
      const rows = listSummaries(tables, userId, matchFields({ authorId }), statuses);
      return selectPage(rows, getCreationCursor, cursor);
    },

    async listDiscussed(userId, cursor) {
      const findLatestComment = ({ id }) =>
        tables.comments.findLast(
          matchFields({ contributionId: id, authorId: userId, status: 'published' }),
        );

      const rows = listSummaries(tables, userId, findLatestComment).map(row => ({
        ...row,
        commentedAt: findLatestComment(row).createdAt,
      }));
      return selectPage(rows, row => ({ time: row.commentedAt, id: row.id }), cursor);
    },
  };
}
