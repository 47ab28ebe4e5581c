import type { MembershipRole } from '@nabura/domain/projects';

import type { Database } from '../database/database';

interface Membership {
  projectId: string;
  userId: string;
  role: MembershipRole;
  joinedAt: string;
}

export function createMembershipRepository(database: Database) {
  return {
    async countOrganisers(projectId: string): Promise<number> {
      const row = await database.queryRow<{ count: number }>(
        `SELECT count(*) FROM memberships WHERE project_id = $1 AND role = 'organiser'`,
        [projectId],
      );
      return row?.count ?? 0;
    },

    /** Leaves an existing membership and its role unchanged. */
    async insert({ projectId, userId, role, joinedAt }: Membership): Promise<void> {
      await database.execute(
        `INSERT INTO memberships (project_id, user_id, role, joined_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING`,
        [projectId, userId, role, joinedAt],
      );
    },

    async updateRole(projectId: string, userId: string, role: MembershipRole): Promise<void> {
      await database.execute(
        'UPDATE memberships SET role = $3 WHERE project_id = $1 AND user_id = $2',
        [projectId, userId, role],
      );
    },

    async delete(projectId: string, userId: string): Promise<void> {
      await database.execute('DELETE FROM memberships WHERE project_id = $1 AND user_id = $2', [
        projectId,
        userId,
      ]);
    },
  };
}
