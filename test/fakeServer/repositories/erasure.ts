import { deleteRows, matchFields } from '../rows';

/** Erases the account's own row only. The cascade to other tables is tested over PostgreSQL. */
export function createErasureRepository(tables) {
  return {
    async markAccount(id, _request, requestedAt) {
      tables.users.find(matchFields({ id })).deletionRequestedAt ??= requestedAt;
    },

    async listMarkedAccounts() {
      return tables.users.filter(row => row.deletionRequestedAt).map(row => ({ userId: row.id }));
    },

    closeProjectsOfLastOrganiser: async () => {},
    deleteAccount: async id => void deleteRows(tables.users, matchFields({ id })),
  };
}
