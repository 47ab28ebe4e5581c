import { FLAGGED_ITEM_MAX_NOTE_COUNT } from '@nabura/domain/flags';
import type { Flag, FlaggedItem } from '@nabura/domain/flags';
import type { HiddenItem, ModerationSubject, ModerationTarget } from '@nabura/domain/moderation';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { AFTER_NEWEST, BEFORE_OLDEST } from './cursorBounds';

export type StoredFlag = Flag & { reporterId: string };

const SUBJECT_COLUMNS = `
  subjects.target_type AS "targetType", subjects.target_id AS "targetId",
  subjects.contribution_id AS "contributionId", subjects.contribution_title AS "contributionTitle",
  subjects.text, (SELECT person FROM people WHERE id = subjects.author_id) AS author`;

/** The published `subjects` of project `$1` that have open flags, with those flags in `queue`. */
const FLAGGED_SUBJECTS = `
  (
    SELECT target_type, target_id, min(created_at) AS flagged_at,
      count(DISTINCT reporter_id) AS reporter_count, array_agg(DISTINCT reason) AS reasons,
      array_remove(array_agg(note::text ORDER BY created_at DESC), '') AS notes
    FROM open_flags JOIN flags ON flags.id = open_flags.flag_id
    WHERE project_id = $1
    GROUP BY target_type, target_id
  ) AS queue,
  LATERAL (
    SELECT * FROM moderation_subjects
    WHERE target_type = queue.target_type AND target_id = queue.target_id
      AND project_id = $1 AND status = 'published'
    LIMIT 1
  ) AS subjects`;

export function createFlagRepository(database: Database) {
  return {
    findById(id: string): Promise<StoredFlag | null> {
      return database.queryRow(
        `SELECT id, reporter_id AS "reporterId", target_type AS "targetType",
           target_id AS "targetId", reason, note, created_at AS "createdAt"
         FROM flags WHERE id = $1`,
        [id],
      );
    },

    /** Finds a contribution, a comment or a project member, whatever its status. */
    findSubject(
      target: ModerationTarget,
    ): Promise<(ModerationSubject & { projectId: string }) | null> {
      return database.queryRow(
        `SELECT ${SUBJECT_COLUMNS}, project_id AS "projectId"
         FROM moderation_subjects AS subjects WHERE target_type = $1 AND target_id = $2`,
        [target.targetType, target.targetId],
      );
    },

    /** Oldest first. */
    listQueue(projectId: string, cursor: TimeCursor | null): Promise<FlaggedItem[]> {
      const { time, id } = cursor ?? BEFORE_OLDEST;
      return database.queryRows(
        `SELECT ${SUBJECT_COLUMNS}, reporter_count AS "reporterCount", reasons,
           notes[:${FLAGGED_ITEM_MAX_NOTE_COUNT}], flagged_at AS "flaggedAt",
           (
             SELECT role FROM memberships WHERE project_id = $1 AND user_id = subjects.author_id
           ) AS "authorRole"
         FROM ${FLAGGED_SUBJECTS}
         WHERE (flagged_at, queue.target_id) > ($2, $3)
         ORDER BY flagged_at, queue.target_id
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [projectId, time, id],
      );
    },

    async countQueue(projectId: string): Promise<number> {
      const row = await database.queryRow<{ count: number }>(
        `SELECT count(*) FROM ${FLAGGED_SUBJECTS}`,
        [projectId],
      );
      return row?.count ?? 0;
    },

    /** Newest first. */
    listHidden(projectId: string, cursor: TimeCursor | null): Promise<HiddenItem[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      return database.queryRows(
        `SELECT ${SUBJECT_COLUMNS}, moderation_reason AS "moderationReason",
           created_at AS "createdAt"
         FROM moderation_subjects AS subjects
         WHERE project_id = $1 AND status = 'hidden' AND (created_at, target_id) < ($2, $3)
         ORDER BY created_at DESC, target_id DESC
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [projectId, time, id],
      );
    },

    /**
     * Opens the flag in the project of the flagged content, or in each project where the flagged
     * person is a member but not an organiser. Returns false when the id is taken.
     */
    async insert(flag: StoredFlag): Promise<boolean> {
      const { id, reporterId, targetType, targetId, reason, note, createdAt } = flag;
      const rowCount = await database.execute(
        `WITH flag AS (
           INSERT INTO flags (id, reporter_id, target_type, target_id, reason, note, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7)
           ON CONFLICT (id) DO NOTHING
           RETURNING *
         ), openings AS (
           INSERT INTO open_flags (project_id, flag_id)
           SELECT project_id, flag.id FROM flag, LATERAL (
             SELECT project_id FROM contributions WHERE id = flag.contribution_id
             UNION ALL
             SELECT project_id FROM comments WHERE id = flag.comment_id
             UNION ALL
             SELECT project_id FROM memberships
             WHERE user_id = flag.person_id AND role <> 'organiser'
           ) AS targets
         )
         SELECT FROM flag`,
        [id, reporterId, targetType, targetId, reason, note, createdAt],
      );
      return rowCount > 0;
    },

    async resolve(projectId: string, { targetType, targetId }: ModerationTarget): Promise<void> {
      await database.execute(
        `DELETE FROM open_flags USING flags
         WHERE project_id = $1 AND flags.id = flag_id AND target_type = $2 AND target_id = $3`,
        [projectId, targetType, targetId],
      );
    },
  };
}
