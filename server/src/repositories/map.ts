import type { BoundingBox } from '@nabura/domain/geometry';
import { getMaxPinCount, measureSpanDegrees, MAP_MAX_ZONE_COUNT } from '@nabura/domain/map';
import type { MapContent, MapQuery } from '@nabura/domain/map';

import type { Database } from '../database/database';
import { EXCLUSIONS, IS_IN_READABLE_PROJECT, selectPinsInBox } from './contributionSql';

/** The longer side of a box spans between this many clusters and half as many. */
const MAX_CLUSTERS_ACROSS = 12;
/** About the number of pixels across a phone's map. */
const ZONE_DETAIL = 1000;
const MIN_SPAN_DEGREES = 0.001;

// Parameters: `$2` to `$5` the box, `$6` the type, `$7` clusters per degree, `$8` zone tolerance.

/** The coarsest stored grid that is at least as fine as the clusters, or else the finest. */
const GRID = `
  SELECT resolution,
    get_grid_index($2, resolution) AS west, get_grid_index($3, resolution) AS south,
    get_grid_index($4, resolution) AS east, get_grid_index($5, resolution) AS north
  FROM (
    SELECT coalesce(min(resolution) FILTER (WHERE resolution >= $7::float), max(resolution))
    FROM map_resolutions
  ) AS choice (resolution)`;

/** The stored counts, and a negative count for each contribution of a blocked author. */
const CELLS = `
  SELECT x, y, type, project_id, count, lat_sum, lng_sum
  FROM map_cells WHERE resolution = grid.resolution
  UNION ALL
  SELECT get_grid_index(lng, grid.resolution), get_grid_index(lat, grid.resolution),
    type, project_id, -1, -lat, -lng
  FROM contributions
  WHERE status = 'published' AND author_id = ANY ((SELECT author_ids FROM exclusions)::uuid[])`;

const CLUSTERS = `
  SELECT sum(lat_sum) / sum(count) AS lat, sum(lng_sum) / sum(count) AS lng, sum(count) AS count
  FROM (${GRID}) AS grid, LATERAL (
    SELECT * FROM (${CELLS}) AS cells
    WHERE x BETWEEN west AND east AND y BETWEEN south AND north
      AND ($6::text IS NULL OR type = $6) AND ${IS_IN_READABLE_PROJECT}
    OFFSET 0
  ) AS cells
  GROUP BY floor(x * $7 / resolution), floor(y * $7 / resolution)
  HAVING sum(count) > 0`;

/** For a zone under 200 pixels wide, the stored simplification has all the detail that shows. */
const ZONE_SOURCE = `CASE
  WHEN ST_XMax(simplified_zone) - ST_XMin(simplified_zone) < 200 * $8::float THEN simplified_zone
  ELSE zone
END`;

const ZONES = `
  SELECT id, title, ST_AsGeoJSON(ST_Simplify(${ZONE_SOURCE}, $8, true), 6)::json AS zone
  FROM projects
  WHERE zone && ST_MakeEnvelope($2, $3, $4, $5, 4326)
    AND id <> ALL ((SELECT project_ids FROM exclusions)::uuid[])
  ORDER BY created_at DESC, id DESC
  LIMIT ${MAP_MAX_ZONE_COUNT}`;

/** Returns a power of 2, so that each stored cell lies in exactly one cluster. */
export function getClustersPerDegree(boundingBox: BoundingBox): number {
  const spanDegrees = Math.max(measureSpanDegrees(boundingBox), MIN_SPAN_DEGREES);
  return 2 ** Math.floor(Math.log2(MAX_CLUSTERS_ACROSS / spanDegrees));
}

export function createMapRepository(database: Database) {
  return {
    /** A cluster at the edge of the box also counts contributions just outside it. */
    async findContent(userId: string, { bbox, type }: MapQuery): Promise<MapContent> {
      const maxPinCount = getMaxPinCount(bbox);
      const [content] = await database.queryRows<MapContent>(
        `WITH ${EXCLUSIONS},
           pins AS (
             SELECT id, type, location[1] AS lat, location[0] AS lng, like_count AS "likeCount"
             FROM (${selectPinsInBox(type)} LIMIT ${maxPinCount + 1}) AS pins
           ),
           overflow AS (SELECT FROM pins OFFSET ${maxPinCount})
         SELECT
           (SELECT coalesce(json_agg(pins), '[]') FROM pins
            WHERE NOT EXISTS (TABLE overflow)) AS pins,
           (SELECT coalesce(json_agg(clusters), '[]') FROM (${CLUSTERS}) AS clusters
            WHERE EXISTS (TABLE overflow)) AS clusters,
           (SELECT coalesce(json_agg(zones), '[]') FROM (${ZONES}) AS zones) AS zones`,
        [userId, ...bbox, type, getClustersPerDegree(bbox), measureSpanDegrees(bbox) / ZONE_DETAIL],
      );
      return content as MapContent;
    },
  };
}
