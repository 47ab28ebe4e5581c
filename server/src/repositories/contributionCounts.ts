/** Returns the SQL expression for the number of published contributions that meet `condition`. */
export function selectContributionCount(condition = 'true'): string {
  return `(
    SELECT coalesce(sum(count), 0) FROM contribution_counts
    WHERE project_id = projects.id AND ${condition}
  )`;
}

/** The contribution counts of a `Project`. The query must have `projects` in scope. */
export const CONTRIBUTION_COUNT_COLUMNS = `
  ${selectContributionCount()} AS "contributionCount",
  ${selectContributionCount(`review_status = 'completed'`)} AS "completedCount"`;
