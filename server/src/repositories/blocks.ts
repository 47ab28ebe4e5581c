import type { Person } from '@nabura/domain/users';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';

export function createBlockRepository(database: Database) {
  return {
    /** Newest first. */
    list(
      userId: string,
      cursor: TimeCursor | null,
    ): Promise<{ person: Person; createdAt: string }[]> {
      return database.queryRows(
        `SELECT people.person, blocks.created_at AS "createdAt"
         FROM blocks JOIN people ON people.id = blocks.blocked_user_id
         WHERE blocks.user_id = $1
           AND ($2::timestamptz IS NULL OR (blocks.created_at, people.id) < ($2, $3))
         ORDER BY blocks.created_at DESC, people.id DESC
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [userId, cursor?.time, cursor?.id],
      );
    },

    async insert(userId: string, blockedUserId: string, createdAt: string): Promise<void> {
      await database.execute(
        `INSERT INTO blocks (user_id, blocked_user_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [userId, blockedUserId, createdAt],
      );
    },

    async delete(userId: string, blockedUserId: string): Promise<void> {
      await database.execute('DELETE FROM blocks WHERE user_id = $1 AND blocked_user_id = $2', [
        userId,
        blockedUserId,
      ]);
    },
  };
}
