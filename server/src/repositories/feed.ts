import type { ContributionSummary } from '@nabura/domain/contributions';
import type { FeedItemType } from '@nabura/domain/feed';
import { NEARBY_RADIUS_M } from '@nabura/domain/geometry';
import type { Position } from '@nabura/domain/geometry';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { getCircleBoundingBox, matchCircle } from './circles';
import {
  AUTHOR_JOIN,
  EXCLUSIONS,
  IS_IN_READABLE_PROJECT,
  IS_LISTED,
  SUMMARY_COLUMNS,
} from './contributionSql';
import { AFTER_NEWEST } from './cursorBounds';
import { matchOptionalValue } from './optionalFilter';

interface FeedFilter {
  position: Position | null;
  type: FeedItemType | undefined;
  cursor: TimeCursor | null;
}

/** Few pages hold an event or a challenge, so the feed query only identifies them. */
export type FeedRow =
  ContributionSummary | { type: 'event' | 'challenge'; id: string; createdAt: string };

// Parameters: `$1` the user, `$2` and `$3` the cursor, `$4` the type, `$5` and `$6` the latitude
// and longitude, `$7` to `$10` the box around the nearby circle. The last six can be null.

const NEWEST_PAGE = `ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`;

const IS_JOINED = 'project_id = ANY (ARRAY(SELECT project_id FROM memberships WHERE user_id = $1))';

const IS_NEARBY = `lng BETWEEN $7 AND $9 AND lat BETWEEN $8 AND $10
  AND ${matchCircle('$5', '$6', NEARBY_RADIUS_M)}`;

const HAS_NEARBY_ZONE = `(
  SELECT simplified_zone && ST_MakeEnvelope($7, $8, $9, $10, 4326)
    AND ST_DWithin(simplified_zone::geography, ST_Point($6, $5)::geography, ${NEARBY_RADIUS_M})
  FROM projects WHERE id = project_id
)`;

/** A row older than a full page of `first_candidates` cannot be on the page. */
const IS_RECENT_ENOUGH = `created_at >= (
  SELECT CASE count(*) WHEN ${PAGE_QUERY_LIMIT} THEN min(created_at) ELSE '-infinity' END
  FROM first_candidates
)`;

function selectActivities(type: 'event' | 'challenge', isNearby: string): string {
  return `(
    SELECT id, created_at, '${type}' FROM ${type}s
    WHERE coalesce($4, '${type}') = '${type}' AND (created_at, id) < ($2, $3)
      AND ${IS_RECENT_ENOUGH} AND ${IS_IN_READABLE_PROJECT} AND (${IS_JOINED} OR ${isNearby})
    ${NEWEST_PAGE}
  )`;
}

/**
 * Takes the newest contributions of each joined project and of each grid cell near the position,
 * so the cost does not grow with the table. The user's own cell is read first: the time limit that
 * results ends the scan of a cell that barely touches the circle.
 */
function buildFeedQuery(type: FeedItemType | undefined): string {
  const selectContributions = (condition: string) => `(
    SELECT id, created_at, 'contribution' AS source FROM contributions
    WHERE ${condition} AND status = 'published' AND (created_at, id) < ($2, $3)
      AND ${matchOptionalValue('type', '$4', type)}
      AND coalesce($4, '') NOT IN ('event', 'challenge') AND ${IS_LISTED}
    ${NEWEST_PAGE}
  )`;

  return `
    WITH ${EXCLUSIONS}, first_candidates AS (
      SELECT newest.*
      FROM memberships, LATERAL ${selectContributions('project_id = memberships.project_id')} newest
      WHERE memberships.user_id = $1
      UNION
      ${selectContributions(
        `cell_x = get_feed_grid_index($6) AND cell_y = get_feed_grid_index($5) AND ${IS_NEARBY}`,
      )}
      ${NEWEST_PAGE}
    ), page AS (
      SELECT * FROM first_candidates
      UNION
      SELECT newest.*
      FROM generate_series(get_feed_grid_index($7), get_feed_grid_index($9)) AS x,
        generate_series(get_feed_grid_index($8), get_feed_grid_index($10)) AS y,
        LATERAL ${selectContributions(
          `cell_x = x AND cell_y = y AND ${IS_NEARBY} AND ${IS_RECENT_ENOUGH}`,
        )} newest
      UNION ${selectActivities('event', IS_NEARBY)}
      UNION ${selectActivities('challenge', HAS_NEARBY_ZONE)}
      ${NEWEST_PAGE}
    )
    SELECT CASE source
      WHEN 'contribution' THEN (
        SELECT row_to_json(summary) FROM (
          SELECT ${SUMMARY_COLUMNS} FROM contributions ${AUTHOR_JOIN}
          WHERE contributions.id = page.id
        ) AS summary
      )
      ELSE json_build_object('type', source, 'id', id, 'createdAt', format_timestamp(created_at))
    END AS item
    FROM page ORDER BY created_at DESC, id DESC`;
}

export function createFeedRepository(database: Database) {
  return {
    /**
     * Lists the items of joined projects and those near `position`, newest first. A challenge is
     * near when the zone of its project is.
     */
    async list(userId: string, { position, type, cursor }: FeedFilter): Promise<FeedRow[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      const circle = position
        ? [position.lat, position.lng, ...getCircleBoundingBox(position, NEARBY_RADIUS_M)]
        : Array(6).fill(null);

      const values = [userId, time, id, type, ...circle];
      const rows = await database.queryRows<{ item: FeedRow }>(buildFeedQuery(type), values);
      return rows.map(row => row.item);
    },
  };
}
