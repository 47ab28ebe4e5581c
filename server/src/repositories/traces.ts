import type { Trace, TraceSummary } from '@nabura/domain/traces';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { AFTER_NEWEST } from './cursorBounds';

const SUMMARY_COLUMNS = `
  id, mode, started_at AS "startedAt", ended_at AS "endedAt", distance_m AS "distanceM",
  trip_answer AS "tripAnswer", outline`;

const CONTENT_COLUMNS = 'mode, started_at, ended_at, distance_m, trip_answer, outline, segments';

/** pg would send an array as a PostgreSQL array, so the JSON arrays are serialised here. */
function listValues(trace: Trace, userId: string): unknown[] {
  const { id, mode, startedAt, endedAt, distanceM, tripAnswer, outline, segments } = trace;
  const geometry = [JSON.stringify(outline), JSON.stringify(segments)];
  return [id, userId, mode, startedAt, endedAt, distanceM, tripAnswer, ...geometry];
}

/** Every function takes the owner, so that none can reach another user's trace. */
export function createTraceRepository(database: Database) {
  return {
    findOwn(id: string, userId: string): Promise<Trace | null> {
      return database.queryRow(
        `SELECT ${SUMMARY_COLUMNS}, segments FROM traces WHERE id = $1 AND user_id = $2`,
        [id, userId],
      );
    },

    listOwn(userId: string, cursor: TimeCursor | null): Promise<TraceSummary[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      return database.queryRows(
        `SELECT ${SUMMARY_COLUMNS} FROM traces
         WHERE user_id = $1 AND (started_at, id) < ($2, $3)
         ORDER BY started_at DESC, id DESC
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [userId, time, id],
      );
    },

    /** Returns false when the id is taken. */
    async insert(trace: Trace, userId: string): Promise<boolean> {
      const rowCount = await database.execute(
        `INSERT INTO traces (id, user_id, ${CONTENT_COLUMNS})
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id) DO NOTHING`,
        listValues(trace, userId),
      );
      return rowCount > 0;
    },

    /** Returns false when the user has no such trace. */
    async updateOwn(trace: Trace, userId: string): Promise<boolean> {
      const rowCount = await database.execute(
        `UPDATE traces SET (${CONTENT_COLUMNS}) = ($3, $4, $5, $6, $7, $8, $9)
         WHERE id = $1 AND user_id = $2`,
        listValues(trace, userId),
      );
      return rowCount > 0;
    },

    /** Also deletes its pattern cells. Returns false when the user has no such trace. */
    async deleteOwn(id: string, userId: string): Promise<boolean> {
      const rowCount = await database.execute('DELETE FROM traces WHERE id = $1 AND user_id = $2', [
        id,
        userId,
      ]);
      return rowCount > 0;
    },
  };
}
