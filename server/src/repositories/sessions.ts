import type { Database } from '../database/database';

export const REVOCATION_CHANNEL = 'account_revocations';

interface Rotation {
  tokenHash: string;
  nextTokenHash: string;
  now: string;
  expiresAt: string;
}

export function createSessionRepository(database: Database) {
  return {
    async insert(userId: string, tokenHash: string, expiresAt: string): Promise<void> {
      await database.execute(
        'INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, $3)',
        [userId, tokenHash, expiresAt],
      );
    },

    /** Accepts a session's current or previous token. Returns null for any other. */
    rotate({
      tokenHash,
      nextTokenHash,
      now,
      expiresAt,
    }: Rotation): Promise<{ userId: string } | null> {
      return database.queryRow(
        `UPDATE sessions SET previous_token_hash = $1, token_hash = $2, expires_at = $4
         WHERE (token_hash = $1 OR previous_token_hash = $1) AND expires_at > $3
           AND user_id IS NOT NULL
         RETURNING user_id AS "userId"`,
        [tokenHash, nextTokenHash, now, expiresAt],
      );
    },

    /** Returns whether `revokeAccount` ended the session of `tokenHash`. */
    async isAccountRevoked(tokenHash: string): Promise<boolean> {
      const rowCount = await database.execute(
        `SELECT FROM sessions
         WHERE (token_hash = $1 OR previous_token_hash = $1) AND user_id IS NULL`,
        [tokenHash],
      );
      return rowCount > 0;
    },

    async deleteByToken(tokenHash: string): Promise<void> {
      await database.execute(
        'DELETE FROM sessions WHERE token_hash = $1 OR previous_token_hash = $1',
        [tokenHash],
      );
    },

    /** Ends the user's sessions and announces the revocation to every process at the commit. */
    async revokeAccount(userId: string, expiresAt: string): Promise<void> {
      await database.execute(
        `WITH ended_sessions AS (UPDATE sessions SET user_id = NULL WHERE user_id = $1),
           revocation AS (
             INSERT INTO account_revocations (user_id, expires_at) VALUES ($1, $2)
             ON CONFLICT DO NOTHING
           )
         SELECT pg_notify($3, $1::text)`,
        [userId, expiresAt, REVOCATION_CHANNEL],
      );
    },

    async listRevokedUserIds(): Promise<string[]> {
      const rows = await database.queryRows<{ userId: string }>(
        'SELECT user_id AS "userId" FROM account_revocations',
      );
      return rows.map(row => row.userId);
    },

    async deleteExpired(now: string): Promise<void> {
      await database.execute('DELETE FROM sessions WHERE expires_at <= $1', [now]);
      await database.execute('DELETE FROM account_revocations WHERE expires_at <= $1', [now]);
    },
  };
}
