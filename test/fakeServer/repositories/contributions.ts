import { canParticipateInProject } from '@nabura/domain/permissions';

import { insertUnique, matchFields } from '../rows';
import { findNearestAddress } from './addresses';
import { createStatusQueries } from './contentStatus';
import { findContribution } from './contributionRows';
import { findProjectAccess } from './projects';

export function createContributionRepository(tables) {
  const fillAddress = input => ({
    ...input,
    address: input.address || findNearestAddress(tables, input),
  });

  return {
    ...createStatusQueries(tables, 'contributions'),

    findAccess: async (id, userId) => findContribution(tables, id, userId),
    findById: async (id, userId) => findContribution(tables, id, userId),

    async insertIfAllowed(input, authorId, createdAt) {
      const access = findProjectAccess(tables, input.projectId, authorId);
      const row = {
        ...fillAddress(input),
        authorId,
        status: 'published',
        moderationReason: null,
        reviewStatus: 'open',
        createdAt,
        updatedAt: createdAt,
      };

      const isInserted =
        access && canParticipateInProject(access) && insertUnique(tables.contributions, row);
      return isInserted ? findContribution(tables, input.id, authorId) : null;
    },

    async update(input, authorId, updatedAt) {
      const row = tables.contributions.find(matchFields({ id: input.id, authorId }));
      Object.assign(row, fillAddress(input), { updatedAt });
    },

    async insertReview(id, review, createdAt) {
      tables.reviews.push({ ...review, contributionId: id, createdAt });
      tables.contributions.find(matchFields({ id })).reviewStatus = review.reviewStatus;
    },

    lock: async () => {},
    lockUserContent: async () => {},
  };
}
