import type { Invite } from '@nabura/domain/invites';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import { AFTER_NEWEST } from './cursorBounds';
import { matchOptionalValue } from './optionalFilter';

export type StoredInvite = Omit<Invite, 'url'>;

interface InviteFilter {
  projectId: string;
  createdBy: string | undefined;
  cursor: Pick<Invite, 'expiresAt' | 'code'> | null;
}

/** `$1` is the current time. The invites of a former member are left out. */
const VALID_INVITES = `
  SELECT code, project_id AS "projectId", created_by AS "createdBy", people.person AS creator,
    expires_at AS "expiresAt"
  FROM invites JOIN people ON people.id = invites.created_by
  WHERE expires_at > $1`;

export function createInviteRepository(database: Database) {
  return {
    findValid(code: string, now: string): Promise<StoredInvite | null> {
      return database.queryRow(`${VALID_INVITES} AND code = $2`, [now, code]);
    },

    /** Newest first. */
    listValid(
      { projectId, createdBy, cursor }: InviteFilter,
      now: string,
    ): Promise<StoredInvite[]> {
      return database.queryRows(
        `${VALID_INVITES}
           AND project_id = $2 AND ${matchOptionalValue('created_by', '$3', createdBy)}
           AND (expires_at, code) < ($4, $5)
         ORDER BY expires_at DESC, code DESC
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [now, projectId, createdBy, cursor?.expiresAt ?? AFTER_NEWEST.time, cursor?.code ?? ''],
      );
    },

    /** Returns false when the code is taken. */
    async insert(invite: Omit<StoredInvite, 'creator'>): Promise<boolean> {
      const rowCount = await database.execute(
        `INSERT INTO invites (code, project_id, created_by, expires_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT DO NOTHING`,
        [invite.code, invite.projectId, invite.createdBy, invite.expiresAt],
      );
      return rowCount > 0;
    },

    async delete(code: string): Promise<void> {
      await database.execute('DELETE FROM invites WHERE code = $1', [code]);
    },

    async deleteByCreator(projectId: string, createdBy: string): Promise<void> {
      await database.execute('DELETE FROM invites WHERE project_id = $1 AND created_by = $2', [
        projectId,
        createdBy,
      ]);
    },

    async deleteExpired(now: string): Promise<void> {
      await database.execute('DELETE FROM invites WHERE expires_at <= $1', [now]);
    },
  };
}
