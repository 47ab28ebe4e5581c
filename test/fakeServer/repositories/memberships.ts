import { deleteRows, insertUnique, matchFields, normalizeSearchText, selectPage } from '../rows';
import { findPerson } from './users';

export function createMembershipRepository(tables) {
  return {
    async list(projectId, { q = '', role }, cursor) {
      const members = tables.memberships
        .filter(row => row.projectId === projectId && (!role || row.role === role))
        .map(row => ({ ...findPerson(tables, row.userId), role: row.role, joinedAt: row.joinedAt }))
        .filter(member => member.id)
        .filter(member => normalizeSearchText(member.displayName).includes(normalizeSearchText(q)));
      return selectPage(members, member => ({ time: member.joinedAt, id: member.id }), cursor);
    },

    async countOrganisers(projectId) {
      return tables.memberships.filter(matchFields({ projectId, role: 'organiser' })).length;
    },

    async insert(membership) {
      insertUnique(tables.memberships, membership, ['projectId', 'userId']);
    },

    async updateRole(projectId, userId, role) {
      const row = tables.memberships.find(matchFields({ projectId, userId }));
      const person = findPerson(tables, userId);
      if (!row || !person) {
        return null;
      }
      row.role = role;
      return { ...person, role, joinedAt: row.joinedAt };
    },

    async delete(projectId, userId) {
      deleteRows(tables.memberships, matchFields({ projectId, userId }));
    },
  };
}
