import { deleteRows, insertUnique, matchFields, selectPage } from '../rows';
import { findPerson } from './users';

export function createBanRepository(tables) {
  return {
    async list(projectId, cursor) {
      const people = tables.bans
        .filter(matchFields({ projectId }))
        .map(row => ({ ...findPerson(tables, row.userId), bannedAt: row.createdAt }))
        .filter(person => person.id);
      return selectPage(people, person => ({ time: person.bannedAt, id: person.id }), cursor);
    },

    async insert(projectId, userId, createdAt) {
      insertUnique(tables.bans, { projectId, userId, createdAt }, ['projectId', 'userId']);
    },

    async delete(projectId, userId) {
      deleteRows(tables.bans, matchFields({ projectId, userId }));
    },
  };
}
