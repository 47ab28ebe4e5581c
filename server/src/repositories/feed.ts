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
  IS_LISTED,
  NEWEST_FIRST,
  SUMMARY_COLUMNS,
} from './contributionSql';
import { AFTER_NEWEST } from './cursorBounds';
import { queryJsonRows } from './jsonQueries';
import { matchOptionalValue } from './optionalFilter';

interface FeedFilter {
  position: Position | null;
  type: FeedItemType | undefined;
  cursor: TimeCursor | null;
}

const NEWEST_PAGE = `ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`;

function buildFeedQuery(type: FeedItemType | undefined): string {
  const candidates = `
    SELECT id, created_at FROM contributions
    WHERE status = 'published' AND ${IS_LISTED} AND (created_at, id) < ($2, $3)
      AND ${matchOptionalValue('type', '$4', type)}`;

  return `
    WITH ${EXCLUSIONS}, page AS (
      SELECT newest.* FROM memberships,
        LATERAL (${candidates} AND project_id = memberships.project_id ${NEWEST_PAGE}) AS newest
      WHERE memberships.user_id = $1
      UNION
      SELECT newest.*
      FROM generate_series(get_feed_grid_index($7), get_feed_grid_index($9)) AS x,
        generate_series(get_feed_grid_index($8), get_feed_grid_index($10)) AS y,
        LATERAL (
          ${candidates} AND cell_x = x AND cell_y = y
            AND lng BETWEEN $7 AND $9 AND lat BETWEEN $8 AND $10
            AND ${matchCircle('$5', '$6', NEARBY_RADIUS_M)}
          ${NEWEST_PAGE}
        ) AS newest
      ${NEWEST_PAGE}
    )
    SELECT ${SUMMARY_COLUMNS} FROM page JOIN contributions USING (id) ${AUTHOR_JOIN}
    ORDER BY ${NEWEST_FIRST}`;
}

export function createFeedRepository(database: Database) {
  return {
    /** Lists the items of joined projects and those near `position`, newest first. */
    list(userId: string, { position, type, cursor }: FeedFilter): Promise<ContributionSummary[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      const circle = position
        ? [position.lat, position.lng, ...getCircleBoundingBox(position, NEARBY_RADIUS_M)]
        : Array(6).fill(null);

      return queryJsonRows(database, buildFeedQuery(type), [userId, time, id, type, ...circle]);
    },
  };
}
