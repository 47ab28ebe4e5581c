import { deleteRows, insertUnique, matchFields, selectPage } from '../rows';
import { findPerson } from './users';

export function createInviteRepository(tables) {
  function listValidInvites(now) {
    return tables.invites
      .map(row => ({ ...row, creator: findPerson(tables, row.createdBy) }))
      .filter(invite => invite.creator && invite.expiresAt > now);
  }

  return {
    findValid: async (code, now) => listValidInvites(now).find(matchFields({ code })) ?? null,

    async listValid({ projectId, createdBy, cursor }, now) {
      const invites = listValidInvites(now).filter(
        matchFields(createdBy ? { projectId, createdBy } : { projectId }),
      );
      return selectPage(invites, ({ expiresAt, code }) => ({ expiresAt, code }), cursor);
    },

    insert: async invite => insertUnique(tables.invites, invite, ['code']),

    async delete(code) {
      deleteRows(tables.invites, matchFields({ code }));
    },

    async deleteByCreator(projectId, createdBy) {
      deleteRows(tables.invites, matchFields({ projectId, createdBy }));
    },

    async deleteExpired(now) {
      deleteRows(tables.invites, row => row.expiresAt <= now);
    },
  };
}
