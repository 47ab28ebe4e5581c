import { REVIEWABLE_TYPES } from '@nabura/domain/contributions';
import type { ContributionSummary, ProjectContributionQuery } from '@nabura/domain/contributions';

import type { Database } from '../database/database';
import { PAGE_QUERY_LIMIT } from '../pagination';
import type { TimeCursor } from '../pagination';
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

export type RankCursor = TimeCursor & { likeCount: number };

const AFTER_MOST_LIKED: RankCursor = { ...AFTER_NEWEST, likeCount: 2 ** 31 - 1 };

const PROJECT_SORT_CLAUSES = {
  newest: `(contributions.created_at, contributions.id) < ($7, $8) ORDER BY ${NEWEST_FIRST}`,
  likes: `(like_count, contributions.created_at, contributions.id) < ($9, $7, $8)
    ORDER BY like_count DESC, ${NEWEST_FIRST}`,
};

/** Every list leaves out blocked authors and the drafts that the user may not read. */
export function createContributionListRepository(database: Database) {
  return {
    listByProject(
      projectId: string,
      userId: string,
      { sort, type, theme, reviewStatus }: ProjectContributionQuery,
      cursor: RankCursor | null,
    ): Promise<ContributionSummary[]> {
      const { time, id, likeCount } = cursor ?? AFTER_MOST_LIKED;
      const sortKey = sort === 'likes' ? [time, id, likeCount] : [time, id];

      return queryJsonRows(
        database,
        `WITH ${EXCLUSIONS}
         SELECT ${SUMMARY_COLUMNS} FROM contributions ${AUTHOR_JOIN}
         WHERE project_id = $2 AND status = 'published' AND ${IS_LISTED}
           AND ${matchOptionalValue('type', '$3', type)}
           AND ${matchOptionalValue('theme', '$4', theme)}
           AND ${matchOptionalValue('review_status', '$5', reviewStatus)}
           AND ($5 IS NULL OR type = ANY($6))
           AND ${PROJECT_SORT_CLAUSES[sort]}
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [userId, projectId, type, theme, reviewStatus, REVIEWABLE_TYPES, ...sortKey],
      );
    },

    /** Newest first. Authors also get their own hidden contributions. */
    listByAuthor(
      authorId: string,
      userId: string,
      cursor: TimeCursor | null,
    ): Promise<ContributionSummary[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      return queryJsonRows(
        database,
        `WITH ${EXCLUSIONS}
         SELECT ${SUMMARY_COLUMNS} FROM contributions ${AUTHOR_JOIN}
         WHERE author_id = $2 AND ${IS_LISTED}
           AND (status = 'published' OR (status = 'hidden' AND author_id = $1))
           AND (contributions.created_at, contributions.id) < ($3, $4)
         ORDER BY ${NEWEST_FIRST}
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [userId, authorId, time, id],
      );
    },

    /** Lists the contributions that the user commented on, by the user's latest comment. */
    listDiscussed(
      userId: string,
      cursor: TimeCursor | null,
    ): Promise<(ContributionSummary & { commentedAt: string })[]> {
      const { time, id } = cursor ?? AFTER_NEWEST;
      return queryJsonRows(
        database,
        `WITH ${EXCLUSIONS}, discussions AS (
           SELECT contribution_id, max(created_at) AS commented_at
           FROM comments WHERE author_id = $1 AND status = 'published'
           GROUP BY contribution_id
           HAVING (max(created_at), contribution_id) < ($2, $3)
           ORDER BY commented_at DESC, contribution_id DESC
         )
         SELECT ${SUMMARY_COLUMNS}, format_timestamp(commented_at) AS "commentedAt"
         FROM discussions
           JOIN contributions ON contributions.id = discussions.contribution_id
           ${AUTHOR_JOIN}
         WHERE status = 'published' AND ${IS_LISTED}
         ORDER BY commented_at DESC, contribution_id DESC
         LIMIT ${PAGE_QUERY_LIMIT}`,
        [userId, time, id],
      );
    },
  };
}
