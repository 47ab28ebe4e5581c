import type { Challenge, ChallengeInput, ChallengeSummary } from '@nabura/domain/challenges';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { UNREADABLE_PROJECT_IDS } from './contributionSql';
import { AFTER_NEWEST } from './cursorBounds';
import { selectProjectAccess } from './projectAccess';

/** Returns the SQL expression for a user's progress. The query must have `challenges` in scope. */
export function selectProgress(userIdExpression: string): string {
  return `CASE WHEN challenges.metric = 'trace_km' THEN (
      SELECT coalesce(sum(distance_m), 0) / 1000::double precision FROM traces
      WHERE user_id = ${userIdExpression}
        AND started_at BETWEEN challenges.starts_at AND challenges.ends_at
    ) ELSE (
      SELECT count(*) FROM contributions
      WHERE author_id = ${userIdExpression} AND project_id = challenges.project_id
        AND created_at BETWEEN challenges.starts_at AND challenges.ends_at
        AND status = 'published' AND (challenges.metric = 'contributions' OR type = 'place')
    ) END`;
}

/** `$1` is the id of the user who reads, here and in `SUMMARY_COLUMNS`. */
export const IS_PARTICIPATING =
  'challenges.id IN (SELECT challenge_id FROM challenge_participants WHERE user_id = $1)';

const SUMMARY_COLUMNS = `
  challenges.id, 'challenge' AS type, challenges.project_id AS "projectId", challenges.title,
  challenges.metric, challenges.target, challenges.created_at AS "createdAt",
  challenges.starts_at AS "startsAt", challenges.ends_at AS "endsAt",
  ${IS_PARTICIPATING} AS "isParticipating", ${selectProgress('$1')} AS "progressValue"`;

const GROUP_QUERY = `
  SELECT count(*) AS "participantCount",
    count(*) FILTER (WHERE value >= challenges.target) AS "completedCount",
    coalesce(sum(value::numeric), 0)::double precision AS "groupProgressValue"
  FROM unnest(ARRAY(
    SELECT ${selectProgress('challenge_participants.user_id')}
    FROM challenge_participants WHERE challenge_id = challenges.id
  )) AS value`;

export function createChallengeRepository(database: Database) {
  /** Lists the latest end first. The placeholders of `condition` start at `$4`. */
  function queryPage(
    userId: string,
    cursor: TimeCursor | null,
    condition: string,
    conditionValues: unknown[] = [],
  ): Promise<ChallengeSummary[]> {
    const { time, id } = cursor ?? AFTER_NEWEST;
    return database.queryRows(
      `SELECT ${SUMMARY_COLUMNS} FROM challenges
       WHERE ${condition} AND project_id <> ALL (${UNREADABLE_PROJECT_IDS})
         AND (ends_at, id) < ($2, $3)
       ORDER BY ends_at DESC, id DESC
       LIMIT ${PAGE_QUERY_LIMIT}`,
      [userId, time, id, ...conditionValues],
    );
  }

  return {
    findById(id: string, userId: string): Promise<Challenge | null> {
      return database.queryRow(
        `SELECT ${SUMMARY_COLUMNS}, totals.*,
           (SELECT id FROM people WHERE id = challenges.created_by) AS "createdBy",
           projects.title AS "projectTitle", ${selectProjectAccess('$1')} AS "projectAccess"
         FROM challenges JOIN projects ON projects.id = challenges.project_id,
           LATERAL (${GROUP_QUERY}) AS totals
         WHERE challenges.id = $2`,
        [userId, id],
      );
    },

    listSummaries(ids: string[], userId: string): Promise<ChallengeSummary[]> {
      const text = `SELECT ${SUMMARY_COLUMNS} FROM challenges WHERE id = ANY($2)`;
      return database.queryRows(text, [userId, ids]);
    },

    listByProject(userId: string, projectId: string, cursor: TimeCursor | null) {
      return queryPage(userId, cursor, 'project_id = $4', [projectId]);
    },

    listByParticipant(userId: string, cursor: TimeCursor | null) {
      return queryPage(userId, cursor, IS_PARTICIPATING);
    },

    /** Returns false when the id is taken. */
    async insert(input: ChallengeInput, createdBy: string, createdAt: string): Promise<boolean> {
      const { id, projectId, title, metric, target, startsAt, endsAt } = input;
      const rowCount = await database.execute(
        `INSERT INTO challenges
           (id, project_id, title, metric, target, starts_at, ends_at, created_by, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (id) DO NOTHING`,
        [id, projectId, title, metric, target, startsAt, endsAt, createdBy, createdAt],
      );
      return rowCount > 0;
    },

    async update({ id, title, metric, target, startsAt, endsAt }: Challenge): Promise<void> {
      await database.execute(
        `UPDATE challenges SET title = $2, metric = $3, target = $4, starts_at = $5, ends_at = $6
         WHERE id = $1`,
        [id, title, metric, target, startsAt, endsAt],
      );
    },

    async delete(id: string): Promise<void> {
      await database.execute('DELETE FROM challenges WHERE id = $1', [id]);
    },

    /** Serializes changes to the challenge until the transaction ends. */
    async lock(id: string): Promise<void> {
      await database.execute('SELECT FROM challenges WHERE id = $1 FOR NO KEY UPDATE', [id]);
    },

    async insertParticipation(id: string, userId: string, joinedAt: string): Promise<void> {
      await database.execute(
        `INSERT INTO challenge_participations (challenge_id, user_id, joined_at)
         VALUES ($1, $2, $3) ON CONFLICT DO NOTHING`,
        [id, userId, joinedAt],
      );
    },

    async deleteParticipation(id: string, userId: string): Promise<void> {
      await database.execute(
        'DELETE FROM challenge_participations WHERE challenge_id = $1 AND user_id = $2',
        [id, userId],
      );
    },
  };
}
