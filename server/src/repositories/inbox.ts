// In all of this SQL, `$1` is the user, `$2` the kinds to list and `$3` the current time.

import type { Notification, NotificationKind } from '@nabura/domain/notifications';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { EXCLUSIONS, IS_IN_READABLE_PROJECT, IS_LISTED } from './contributionSql';
import { AFTER_NEWEST } from './cursorBounds';

export interface InboxFilter {
  kinds: NotificationKind[];
  now: string;
}

const IS_LIKE_BY_OTHER = `likes.user_id <> $1
  AND likes.user_id <> ALL ((SELECT author_ids FROM exclusions)::uuid[])`;

const STORED_ENTRIES = `
  SELECT id, kind, subject_id, NULL::uuid AS actor_id, body, review_status, created_at
  FROM notifications WHERE user_id = $1`;

/** The latest like on each of the user's contributions. */
const LIKE_ENTRIES = `
  SELECT id, 'like', id, latest.user_id, NULL, NULL, latest.created_at
  FROM contributions, LATERAL (
    SELECT user_id, created_at FROM likes
    WHERE contribution_id = contributions.id AND ${IS_LIKE_BY_OTHER}
    ORDER BY created_at DESC LIMIT 1
  ) AS latest
  WHERE author_id = $1 AND like_count > 0`;

/** The latest comment by someone else in each discussion that the user started or joined. */
const COMMENT_ENTRIES = `
  SELECT latest.id, CASE WHEN is_author THEN 'comment' ELSE 'reply' END, subject_id,
    latest.author_id, latest.body, NULL, latest.created_at
  FROM (
    SELECT subject_id, bool_or(is_author) AS is_author, min(created_at) AS joined_at
    FROM (
      SELECT id, true, created_at FROM contributions WHERE author_id = $1 AND comment_count > 0
      UNION ALL
      SELECT contribution_id, false, created_at FROM comments
      WHERE author_id = $1 AND status = 'published'
    ) AS own_content (subject_id, is_author, created_at)
    GROUP BY subject_id
  ) AS discussions, LATERAL (
    SELECT id, author_id, body, created_at FROM comments
    WHERE contribution_id = subject_id AND created_at >= joined_at AND status = 'published'
      AND author_id IS DISTINCT FROM $1 AND ${IS_LISTED}
    ORDER BY created_at DESC, id DESC LIMIT 1
  ) AS latest`;

/** Selects the subject of an entry, or no row when the user may not see it. */
const SUBJECT_QUERY = `
  SELECT 'contribution' AS subject_type, title, project_id FROM contributions
  WHERE id = subject_id AND ${IS_LISTED}
    AND (status = 'published' OR (status = 'hidden' AND author_id = $1))
  UNION ALL SELECT 'event', title, project_id FROM events WHERE id = subject_id
  UNION ALL SELECT 'challenge', title, project_id FROM challenges WHERE id = subject_id
  UNION ALL SELECT 'questionnaire', title, project_id FROM questionnaires
  WHERE id = subject_id AND (NOT is_survey OR project_id IN (
    SELECT project_id FROM memberships WHERE user_id = $1 AND role <> 'member'
  ))
  LIMIT 1`;

const READ_UNTIL = `coalesce(
  (SELECT read_until FROM notification_read_markers WHERE user_id = $1), '-infinity'
)`;

/** Sorts before the join, so that a page looks up its own subjects only. */
function selectEntries(condition: string): string {
  return `
    SELECT * FROM (
      SELECT * FROM (
        ${STORED_ENTRIES} UNION ALL ${LIKE_ENTRIES} UNION ALL ${COMMENT_ENTRIES}
      ) AS entries
      WHERE kind = ANY($2) AND created_at <= $3 AND ${condition}
      ORDER BY created_at DESC, id DESC
    ) AS entries, LATERAL (${SUBJECT_QUERY}) AS subjects
    WHERE ${IS_IN_READABLE_PROJECT}`;
}

const LIST_QUERY = `
  WITH ${EXCLUSIONS}, page AS (
    ${selectEntries('(created_at, id) < ($4, $5)')}
    ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}
  )
  SELECT id, kind, subject_type AS "subjectType", subject_id AS "subjectId",
    title AS "subjectTitle", (SELECT title FROM projects WHERE id = project_id) AS "projectTitle",
    (SELECT person FROM people WHERE id = actor_id) AS actor,
    CASE WHEN kind = 'like' THEN (
      SELECT count(*) - 1 FROM likes WHERE contribution_id = subject_id AND ${IS_LIKE_BY_OTHER}
    ) ELSE 0 END AS "otherActorCount",
    body, review_status AS "reviewStatus", created_at <= ${READ_UNTIL} AS "isRead",
    created_at AS "createdAt"
  FROM page ORDER BY created_at DESC, id DESC`;

const UNREAD_COUNT_QUERY = `
  WITH ${EXCLUSIONS}
  SELECT count(*) FROM (${selectEntries(`created_at > ${READ_UNTIL}`)}) AS unread_entries`;

export function createInboxRepository(database: Database) {
  return {
    /** Newest first. */
    list(
      userId: string,
      { kinds, now }: InboxFilter,
      cursor: TimeCursor | null,
    ): Promise<Notification[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      return database.queryRows(LIST_QUERY, [userId, kinds, now, time, id]);
    },

    async countUnread(userId: string, { kinds, now }: InboxFilter): Promise<number> {
      const values = [userId, kinds, now];
      const row = await database.queryRow<{ count: number }>(UNREAD_COUNT_QUERY, values);
      return row?.count ?? 0;
    },

    /** Never moves the marker back. */
    async advanceReadMarker(userId: string, readUntil: string): Promise<void> {
      await database.execute(
        `INSERT INTO notification_read_markers AS markers (user_id, read_until) VALUES ($1, $2)
         ON CONFLICT (user_id) DO UPDATE SET read_until = greatest(markers.read_until, $2)`,
        [userId, readUntil],
      );
    },
  };
}
