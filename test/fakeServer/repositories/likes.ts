import { canReactToContent } from '@nabura/domain/permissions';

import { deleteRows, insertUnique, matchFields } from '../rows';
import { findContribution } from './contributionRows';

export function createLikeRepository(tables) {
  function changeIfAllowed(contributionId, userId, applyChange) {
    const contribution = findContribution(tables, contributionId, userId);
    if (!contribution) {
      return null;
    }

    const isChanged = canReactToContent(contribution, contribution.projectAccess) && applyChange();
    return { ...findContribution(tables, contributionId, userId), isChanged };
  }

  return {
    insertIfAllowed: async (contributionId, userId, createdAt) =>
      changeIfAllowed(contributionId, userId, () => {
        const like = { contributionId, userId, createdAt };
        return insertUnique(tables.likes, like, ['contributionId', 'userId']);
      }),

    deleteIfAllowed: async (contributionId, userId) =>
      changeIfAllowed(
        contributionId,
        userId,
        () => deleteRows(tables.likes, matchFields({ contributionId, userId })).length > 0,
      ),
  };
}
