import type { Comment, CommentInput } from '@nabura/domain/comments';
import type { ContentStatus } from '@nabura/domain/contributions';
import { canModerateProject } from '@nabura/domain/permissions';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
import { buildAccessCondition } from './accessCondition';
import { createStatusQueries } from './contentStatus';
import {
  ACCESS_COLUMNS,
  BLOCKED_USER_IDS,
  CAN_REACT,
  CONTRIBUTION_ACCESS_QUERY,
} from './contributionSql';
import type { ContributionAccess } from './contributionSql';
import { BEFORE_OLDEST } from './cursorBounds';

export type StoredComment = Omit<Comment, 'status'> & { status: ContentStatus };

interface CommentInsertion extends ContributionAccess {
  /** Null when the id is taken or the user may not react. */
  comment: Comment | null;
  /** Includes `comment`. */
  commentCount: number;
}

/** Selects each row of `source` as a `Comment`, in the column `comment`. */
function selectComment(source: string): string {
  return `
    SELECT row_to_json(details) AS comment
    FROM (
      SELECT comments.id, comments.contribution_id AS "contributionId", comments.body,
        people.id AS "authorId", people.person AS author, comments.status,
        comments.moderation_reason AS "moderationReason",
        format_timestamp(comments.created_at) AS "createdAt"
      FROM ${source} AS comments LEFT JOIN people ON people.id = comments.author_id
      ORDER BY comments.created_at, comments.id
    ) AS details`;
}

const PAGE_ROWS = `(
  SELECT * FROM comments
  WHERE contribution_id = $2 AND (created_at, id) > ($3, $4) AND status <> 'deleted'
    AND (status = 'published' OR author_id = $1 OR ${buildAccessCondition(canModerateProject)})
    AND (author_id IS NULL OR author_id <> ALL (${BLOCKED_USER_IDS}))
  ORDER BY created_at, id
  LIMIT ${PAGE_QUERY_LIMIT}
)`;

const LIST_QUERY = `
  SELECT ${ACCESS_COLUMNS}, array_to_json(ARRAY(${selectComment(PAGE_ROWS)})) AS comments
  FROM (${CONTRIBUTION_ACCESS_QUERY} LIMIT 1) AS contribution`;

/** The row lock makes `comment_count` the latest count; a trigger increments it afterwards. */
const INSERT_QUERY = `
  WITH contribution AS (${CONTRIBUTION_ACCESS_QUERY} FOR NO KEY UPDATE OF contributions),
    inserted AS (
      INSERT INTO comments (author_id, contribution_id, project_id, id, body, created_at)
      SELECT $1, $2, "projectId", $3, $4, $5 FROM contribution WHERE ${CAN_REACT}
      ON CONFLICT (id) DO NOTHING
      RETURNING *
    )
  SELECT ${ACCESS_COLUMNS}, (${selectComment('inserted')}), comment_count + 1 AS "commentCount"
  FROM contribution`;

export function createCommentRepository(database: Database) {
  return {
    ...createStatusQueries(database, 'comments'),

    async findById(id: string): Promise<StoredComment | null> {
      const row = await database.queryRow<{ comment: StoredComment }>(
        selectComment('(SELECT * FROM comments WHERE id = $1)'),
        [id],
      );
      return row?.comment ?? null;
    },

    /** Returns the contribution's access with the comments that the user may read, oldest first. */
    findThread(
      contributionId: string,
      userId: string,
      cursor: TimeCursor | null,
    ): Promise<(ContributionAccess & { comments: Comment[] }) | null> {
      const { time, id } = cursor ?? BEFORE_OLDEST;
      return database.queryRow(LIST_QUERY, [userId, contributionId, time, id]);
    },

    /** Returns null when the contribution does not exist. */
    insertIfAllowed(
      contributionId: string,
      { id, body }: CommentInput,
      authorId: string,
      createdAt: string,
    ): Promise<CommentInsertion | null> {
      return database.queryRow(INSERT_QUERY, [authorId, contributionId, id, body, createdAt]);
    },
  };
}
