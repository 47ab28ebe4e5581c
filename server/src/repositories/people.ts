import type { Position } from '@nabura/domain/geometry';
import type { PersonProfile } from '@nabura/domain/people';
import type { Person } from '@nabura/domain/users';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import { BEFORE_OLDEST } from './cursorBounds';
import { IS_NEARBY_PROJECT } from './projects';

/** The fields of a `Person` as columns. The query must have `people` in scope. */
export const PERSON_COLUMNS = `
  people.id, people.display_name AS "displayName", people.person ->> 'avatarUrl' AS "avatarUrl"`;

export function createPeopleRepository(database: Database) {
  return {
    findProfile(personId: string, userId: string): Promise<PersonProfile | null> {
      return database.queryRow(
        `SELECT ${PERSON_COLUMNS},
           EXISTS (SELECT FROM blocks WHERE user_id = $1 AND blocked_user_id = $2) AS "isBlocked"
         FROM people WHERE id = $2`,
        [userId, personId],
      );
    },

    /**
     * Lists, by name, the discoverable members of the published projects near `position`. A block
     * in either direction leaves a person out.
     */
    async listNearby(
      userId: string,
      position: Position,
      cursor: Pick<Person, 'displayName' | 'id'> | null,
    ): Promise<Person[]> {
      // With the ids as a parameter, the planner knows whether few or many members match.
      const projects = await database.queryRows<{ id: string }>(
        `SELECT id FROM projects WHERE status <> $1 AND ${IS_NEARBY_PROJECT}`,
        ['draft', position.lng, position.lat],
      );

      const { displayName, id } = cursor ?? { displayName: '', id: BEFORE_OLDEST.id };
      return database.queryRows(
        `SELECT ${PERSON_COLUMNS} FROM people
         WHERE is_discoverable AND display_name <> '' AND id <> $1
           AND (normalize_search_text(display_name), id) > (normalize_search_text($2), $3)
           AND id IN (SELECT user_id FROM memberships WHERE project_id = ANY ($4))
           AND id NOT IN (SELECT blocked_user_id FROM blocks WHERE user_id = $1)
           AND id NOT IN (SELECT user_id FROM blocks WHERE blocked_user_id = $1)
         ORDER BY normalize_search_text(display_name), id
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [userId, displayName, id, projects.map(project => project.id)],
      );
    },
  };
}
