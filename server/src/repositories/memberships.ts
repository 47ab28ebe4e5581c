import type { Member, MemberListQuery } from '@nabura/domain/members';
import type { MembershipRole } from '@nabura/domain/projects';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { AFTER_NEWEST } from './cursorBounds';
import { matchOptionalValue } from './optionalFilter';
import { PERSON_COLUMNS } from './people';
import { matchSearchText } from './textSearch';

interface Membership {
  projectId: string;
  userId: string;
  role: MembershipRole;
  joinedAt: string;
}

const MEMBER_COLUMNS = `${PERSON_COLUMNS}, role, joined_at AS "joinedAt"`;

export function createMembershipRepository(database: Database) {
  return {
    /** Lists the members who joined most recently first. `q` matches any part of a name. */
    list(
      projectId: string,
      { q, role }: MemberListQuery,
      cursor: TimeCursor | null,
    ): Promise<Member[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      return database.queryRows(
        `SELECT ${MEMBER_COLUMNS}
         FROM memberships JOIN people ON people.id = memberships.user_id
         WHERE project_id = $1 AND (joined_at, user_id) < ($2, $3)
           AND ${matchOptionalValue('role', '$4', role)}
           AND ${matchSearchText('display_name', '$5', q)}
         ORDER BY joined_at DESC, user_id DESC
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [projectId, time, id, role, q],
      );
    },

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

    /** Returns null when the user is not a member. */
    updateRole(projectId: string, userId: string, role: MembershipRole): Promise<Member | null> {
      return database.queryRow(
        `UPDATE memberships SET role = $3 FROM people
         WHERE project_id = $1 AND user_id = $2 AND people.id = user_id
         RETURNING ${MEMBER_COLUMNS}`,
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
