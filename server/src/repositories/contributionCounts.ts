/** The contribution counts of a `Project`. The query must have `projects` in scope. */
export const CONTRIBUTION_COUNT_COLUMNS = `0 AS "contributionCount", 0 AS "completedCount"`;
