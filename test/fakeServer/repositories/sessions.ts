import { deleteRows, matchFields } from '../rows';

function matchToken(tokenHash) {
  return row => row.tokenHash === tokenHash || row.previousTokenHash === tokenHash;
}

export function createSessionRepository(tables) {
  return {
    async insert(userId, tokenHash, expiresAt) {
      tables.sessions.push({ userId, tokenHash, previousTokenHash: null, expiresAt });
    },

    async rotate({ tokenHash, nextTokenHash, now, expiresAt }) {
      const row = tables.sessions.find(matchToken(tokenHash));
      if (!row?.userId || row.expiresAt <= now) {
        return null;
      }
      return Object.assign(row, {
        previousTokenHash: tokenHash,
        tokenHash: nextTokenHash,
        expiresAt,
      });
    },

    async isAccountRevoked(tokenHash) {
      return tables.sessions.find(matchToken(tokenHash))?.userId === null;
    },

    async deleteByToken(tokenHash) {
      deleteRows(tables.sessions, matchToken(tokenHash));
    },

    async revokeAccount(userId) {
      for (const row of tables.sessions.filter(matchFields({ userId }))) {
        row.userId = null;
      }
    },
  };
}
