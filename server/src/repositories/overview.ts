import { IDEA_THEMES, REVIEWABLE_TYPES } from '@nabura/domain/contributions';
import type { ProjectOverview } from '@nabura/domain/overview';

import type { Database } from '../database/database';
import { selectContributionCount } from './contributionCounts';

type OverviewCounts = Pick<ProjectOverview, 'awaitingReplyCount' | 'weeks' | 'ideaCountsByTheme'>;

function selectWeeklyCount(table: 'contributions' | 'comments'): string {
  return `(
    SELECT count(*) FROM ${table}
    WHERE project_id = $1 AND status = 'published'
      AND created_at >= starts_at AND created_at < starts_at + interval '168 hours'
  )`;
}

const COUNTS_QUERY = `
  SELECT
    ${selectContributionCount(`review_status = 'open' AND type = ANY($2)`)} AS "awaitingReplyCount",
    (
      SELECT json_object_agg(
        idea_theme,
        ${selectContributionCount(`type = 'idea' AND coalesce(nullif(theme, ''), 'other') = idea_theme`)}
      )
      FROM unnest($3::text[]) AS idea_theme
    ) AS "ideaCountsByTheme",
    ARRAY(
      SELECT json_build_object(
        'startsAt', format_timestamp(starts_at),
        'contributionCount', ${selectWeeklyCount('contributions')},
        'commentCount', ${selectWeeklyCount('comments')}
      )
      FROM unnest($4::timestamptz[]) AS starts_at ORDER BY starts_at
    ) AS weeks
  FROM projects WHERE id = $1`;

export function createOverviewRepository(database: Database) {
  return {
    findCounts(projectId: string, weekStartTimes: string[]): Promise<OverviewCounts | null> {
      return database.queryRow(COUNTS_QUERY, [
        projectId,
        REVIEWABLE_TYPES,
        IDEA_THEMES,
        weekStartTimes,
      ]);
    },
  };
}
