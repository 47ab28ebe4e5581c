import type { Database } from '../database/database';
import { ACCESS_COLUMNS, CAN_REACT, CONTRIBUTION_ACCESS_QUERY } from './contributionSql';
import type { ContributionAccess } from './contributionSql';

interface LikeResult extends ContributionAccess {
  likeCount: number;
  isChanged: boolean;
}

/**
 * A trigger updates the stored count after the statement. The row lock makes the count that the
 * statement reads the latest one, so adding `delta` to it gives the same number.
 */
function buildLikeQuery(change: string, delta: number): string {
  return `
    WITH contribution AS (${CONTRIBUTION_ACCESS_QUERY} FOR NO KEY UPDATE OF contributions),
      changes AS (${change} RETURNING ${delta} AS delta)
    SELECT ${ACCESS_COLUMNS}, like_count + coalesce(delta, 0) AS "likeCount",
      delta IS NOT NULL AS "isChanged"
    FROM contribution LEFT JOIN changes ON true`;
}

const INSERT_QUERY = buildLikeQuery(
  `INSERT INTO likes (user_id, contribution_id, created_at)
   SELECT $1, $2, $3 FROM contribution WHERE ${CAN_REACT}
   ON CONFLICT DO NOTHING`,
  1,
);

const DELETE_QUERY = buildLikeQuery(
  `DELETE FROM likes USING contribution
   WHERE user_id = $1 AND contribution_id = $2 AND ${CAN_REACT}`,
  -1,
);

/** Both methods change nothing unless the user may react, and return null for an unknown id. */
export function createLikeRepository(database: Database) {
  return {
    insertIfAllowed(
      contributionId: string,
      userId: string,
      createdAt: string,
    ): Promise<LikeResult | null> {
      return database.queryRow(INSERT_QUERY, [userId, contributionId, createdAt]);
    },

    deleteIfAllowed(contributionId: string, userId: string): Promise<LikeResult | null> {
      return database.queryRow(DELETE_QUERY, [userId, contributionId]);
    },
  };
}
