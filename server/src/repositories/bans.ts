import type { BannedPerson } from '@nabura/domain/members';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { AFTER_NEWEST } from './cursorBounds';
import { PERSON_COLUMNS } from './people';

export function createBanRepository(database: Database) {
  return {
    /** Newest first. */
    list(projectId: string, cursor: TimeCursor | null): Promise<BannedPerson[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      return database.queryRows(
        `SELECT ${PERSON_COLUMNS}, created_at AS "bannedAt"
         FROM bans JOIN people ON people.id = bans.user_id
         WHERE project_id = $1 AND (created_at, user_id) < ($2, $3)
         ORDER BY created_at DESC, user_id DESC
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [projectId, time, id],
      );
    },

    async insert(projectId: string, userId: string, createdAt: string): Promise<void> {
      await database.execute(
        `INSERT INTO bans (project_id, user_id, created_at) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [projectId, userId, createdAt],
      );
    },

    async delete(projectId: string, userId: string): Promise<void> {
      await database.execute('DELETE FROM bans WHERE project_id = $1 AND user_id = $2', [
        projectId,
        userId,
      ]);
    },
  };
}
