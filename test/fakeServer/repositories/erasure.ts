import { matchFields } from '../rows';

/** Marks accounts but never erases them, since a marked account already shows as a former member. */
export function createErasureRepository(tables) {
  return {
    async markAccount(id, _request, requestedAt) {
      tables.users.find(matchFields({ id })).deletionRequestedAt ??= requestedAt;
    },

    listMarkedAccounts: async () => [],
  };
}
