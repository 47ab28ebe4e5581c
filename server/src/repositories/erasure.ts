import type { DeletionRequest } from '@nabura/domain/personalData';

import type { Database } from '../database/database';

export function createErasureRepository(database: Database) {
  async function queryIds(text: string, userId: string): Promise<string[]> {
    const rows = await database.queryRows<{ id: string }>(text, [userId]);
    return rows.map(row => row.id);
  }

  return {
    async markAccount(
      userId: string,
      { shouldDeleteContent }: DeletionRequest,
      requestedAt: string,
    ): Promise<void> {
      await database.execute(
        `UPDATE users SET deletion_requested_at = $2, should_delete_content = $3
         WHERE id = $1 AND deletion_requested_at IS NULL`,
        [userId, requestedAt, shouldDeleteContent],
      );
    },

    listMarkedAccounts(): Promise<(DeletionRequest & { userId: string })[]> {
      return database.queryRows(
        `SELECT id AS "userId", should_delete_content AS "shouldDeleteContent"
         FROM users WHERE deletion_requested_at IS NOT NULL`,
      );
    },

    deleteComments: (userId: string) =>
      queryIds('DELETE FROM comments WHERE author_id = $1 RETURNING id', userId),

    deleteContributions: (userId: string) =>
      queryIds('DELETE FROM contributions WHERE author_id = $1 RETURNING id', userId),

    deleteResponses: (userId: string) =>
      queryIds('DELETE FROM responses WHERE user_id = $1 RETURNING id', userId),

    /** Foreign keys delete the user's personal rows and clear the author of the others. */
    async deleteAccount(userId: string): Promise<void> {
      await database.execute(
        `WITH account AS (DELETE FROM users WHERE id = $1 RETURNING email),
           codes AS (DELETE FROM one_time_codes WHERE email IN (SELECT email FROM account))
         DELETE FROM organiser_grants WHERE email IN (SELECT email FROM account)`,
        [userId],
      );
    },

    /** A draft stays a draft, because everyone can read a closed project. */
    async closeProjectsOfLastOrganiser(userId: string): Promise<void> {
      // Locking in a statement of its own lets the next one see concurrent changes of organisers.
      const projectIds = await queryIds(
        `SELECT id FROM projects JOIN memberships ON project_id = id
         WHERE user_id = $1 AND role = 'organiser'
         ORDER BY id FOR NO KEY UPDATE OF projects`,
        userId,
      );

      await database.execute(
        `UPDATE projects SET status = 'closed'
         WHERE id = ANY($2) AND status = 'active' AND NOT EXISTS (
           SELECT FROM memberships
           WHERE project_id = projects.id AND role = 'organiser' AND user_id <> $1
         )`,
        [userId, projectIds],
      );
    },
  };
}
