import { getCreationCursor } from '../../../server/src/pagination';
import { getCompletionCursor } from '../../../server/src/repositories/responses';
import { matchFields, selectPage } from '../rows';
import { findContribution } from './contributionRows';
import { listResponseRows } from './responses';

export function createExportRepository(tables) {
  return {
    async listResponses(questionnaireId, cursor) {
      const rows = listResponseRows(tables, { questionnaireId });
      return selectPage(rows, getCompletionCursor, cursor, 'ascending');
    },

    async listContributions(projectId, cursor) {
      const rows = tables.contributions.filter(matchFields({ projectId, status: 'published' }));

      return selectPage(rows, getCreationCursor, cursor, 'ascending').map(({ id }) => {
        const contribution = findContribution(tables, id, null);
        const review = contribution.reviews.at(-1);
        return {
          ...contribution,
          authorName: contribution.author?.displayName ?? null,
          reply: review?.reply ?? null,
          repliedAt: review?.createdAt ?? null,
        };
      });
    },
  };
}
