import type { VisibleStatus } from '@nabura/domain/contributions';

import type { Database } from '../database/database';

/** Returns the status changes that contributions and comments have in common. */
export function createStatusQueries(database: Database, table: 'contributions' | 'comments') {
  return {
    async moderate(id: string, status: VisibleStatus, reason: string | null): Promise<void> {
      await database.execute(
        `UPDATE ${table} SET status = $2, moderation_reason = $3
         WHERE id = $1 AND status <> 'deleted'`,
        [id, status, reason],
      );
    },

    async delete(id: string, deletedAt: string): Promise<void> {
      await database.execute(
        `UPDATE ${table} SET status = 'deleted', deleted_at = $2
         WHERE id = $1 AND status <> 'deleted'`,
        [id, deletedAt],
      );
    },

    async deleteByAuthor(authorId: string, deletedAt: string): Promise<void> {
      await database.execute(
        `UPDATE ${table} SET status = 'deleted', deleted_at = $2
         WHERE author_id = $1 AND status <> 'deleted'`,
        [authorId, deletedAt],
      );
    },

    /** Removes the rows that were deleted before `deletedBefore` and returns their ids. */
    async purge(deletedBefore: string): Promise<string[]> {
      const rows = await database.queryRows<{ id: string }>(
        `DELETE FROM ${table} WHERE status = 'deleted' AND deleted_at < $1 RETURNING id`,
        [deletedBefore],
      );
      return rows.map(row => row.id);
    },
  };
}
