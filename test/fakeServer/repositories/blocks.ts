import { deleteRows, insertUnique, matchFields, selectPage } from '../rows';
import { findPerson } from './users';

export function hasBlocked(tables, userId, blockedUserId) {
  return tables.blocks.some(matchFields({ userId, blockedUserId }));
}

export function createBlockRepository(tables) {
  return {
    async list(userId, cursor) {
      const rows = tables.blocks
        .filter(matchFields({ userId }))
        .map(row => ({ person: findPerson(tables, row.blockedUserId), createdAt: row.createdAt }))
        .filter(row => row.person);
      return selectPage(rows, row => ({ time: row.createdAt, id: row.person.id }), cursor);
    },

    async insert(userId, blockedUserId, createdAt) {
      insertUnique(tables.blocks, { userId, blockedUserId, createdAt }, [
        'userId',
        'blockedUserId',
      ]);
    },

    async delete(userId, blockedUserId) {
      deleteRows(tables.blocks, matchFields({ userId, blockedUserId }));
    },
  };
}
