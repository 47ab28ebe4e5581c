import { deleteRows, insertUnique, matchFields } from '../rows';

export function createMembershipRepository(tables) {
  return {
    async countOrganisers(projectId) {
      return tables.memberships.filter(matchFields({ projectId, role: 'organiser' })).length;
    },

    async insert(membership) {
      insertUnique(tables.memberships, membership, ['projectId', 'userId']);
    },

    async updateRole(projectId, userId, role) {
      tables.memberships.find(matchFields({ projectId, userId })).role = role;
    },

    async delete(projectId, userId) {
      deleteRows(tables.memberships, matchFields({ projectId, userId }));
    },
  };
}
