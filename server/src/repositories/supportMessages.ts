import type { SupportMessage } from '@nabura/domain/support';

import type { Database } from '../database/database';

export function createSupportMessageRepository(database: Database) {
  return {
    findById(messageId: string): Promise<SupportMessage | null> {
      return database.queryRow(
        `SELECT id, user_id AS "userId", body, created_at AS "createdAt"
         FROM support_messages WHERE id = $1`,
        [messageId],
      );
    },

    /** Returns false when the id is taken. */
    async insert({ id, userId, body, createdAt }: SupportMessage): Promise<boolean> {
      const rowCount = await database.execute(
        `INSERT INTO support_messages (id, user_id, body, created_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (id) DO NOTHING`,
        [id, userId, body, createdAt],
      );
      return rowCount > 0;
    },
  };
}
