import type { Position } from '@nabura/domain/geometry';
import { PATTERN_MAX_CELL_COUNT, PATTERN_MIN_PERSON_COUNT } from '@nabura/domain/patterns';
import type { PatternCell, PatternQuery, PurposeCount } from '@nabura/domain/patterns';
import type { TraceSummary } from '@nabura/domain/traces';

import type { Database } from '../database/database';

export type PatternCellRow = PatternCell & Position;

const BBOX_CONDITION = `
  center <@ box(point($1, $2), point($3, $4)) AND mode = coalesce($5, mode)`;

const ZONE = '(SELECT zone FROM projects WHERE id = $1)';

/** Groups by person first, so that a person counts once however often they passed. */
function selectVisibleCells(condition: string): string {
  return `
    SELECT lng, lat, count(*) AS "personCount",
      CASE WHEN count(feeling) >= ${PATTERN_MIN_PERSON_COUNT} THEN round(avg(feeling) * 2) / 2 END
        AS "averageFeeling"
    FROM (
      SELECT center[0] AS lng, center[1] AS lat, avg(feeling) AS feeling
      FROM pattern_cells WHERE ${condition}
      GROUP BY lng, lat, user_id
    ) AS cell_people
    GROUP BY lng, lat
    HAVING count(*) >= ${PATTERN_MIN_PERSON_COUNT}`;
}

/** The threshold applies in each cell: over a whole bbox, two requests could isolate one person. */
const PURPOSE_QUERY = `
  SELECT purpose, count(DISTINCT user_id) AS "personCount"
  FROM (
    SELECT purpose, user_id, count(*) OVER (PARTITION BY center[0], center[1], purpose) AS cell_count
    FROM pattern_cells WHERE ${BBOX_CONDITION} AND purpose IS NOT NULL
    GROUP BY center[0], center[1], purpose, user_id
  ) AS cell_people
  WHERE cell_count >= ${PATTERN_MIN_PERSON_COUNT}
  GROUP BY purpose
  ORDER BY "personCount" DESC, purpose`;

export function createPatternRepository(database: Database) {
  return {
    async insertCells(trace: TraceSummary, userId: string, centers: Position[]): Promise<void> {
      const { id, mode, tripAnswer } = trace;
      const longitudes = centers.map(center => center.lng);
      const latitudes = centers.map(center => center.lat);

      await database.execute(
        `INSERT INTO pattern_cells (trace_id, user_id, mode, purpose, feeling, center)
         SELECT $1, $2, $3, $4, $5, point(lng, lat)
         FROM unnest($6::float8[], $7::float8[]) AS centers (lng, lat)`,
        [id, userId, mode, tripAnswer?.purpose, tripAnswer?.feeling, longitudes, latitudes],
      );
    },

    async deleteCells(traceId: string): Promise<void> {
      await database.execute('DELETE FROM pattern_cells WHERE trace_id = $1', [traceId]);
    },

    listCells({ bbox, mode }: PatternQuery): Promise<PatternCellRow[]> {
      return database.queryRows(
        `${selectVisibleCells(BBOX_CONDITION)}
         ORDER BY "personCount" DESC, lat, lng
         LIMIT ${PATTERN_MAX_CELL_COUNT}`,
        [...bbox, mode],
      );
    },

    listZoneCells(projectId: string): Promise<PatternCellRow[]> {
      return database.queryRows(
        `WITH cells AS MATERIALIZED (${selectVisibleCells(`center <@ box(${ZONE})`)})
         SELECT * FROM cells WHERE ST_Intersects(${ZONE}, ST_Point(lng, lat, 4326))
         ORDER BY lat, lng`,
        [projectId],
      );
    },

    countPurposes({ bbox, mode }: PatternQuery): Promise<PurposeCount[]> {
      return database.queryRows(PURPOSE_QUERY, [...bbox, mode]);
    },
  };
}
