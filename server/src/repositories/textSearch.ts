/**
 * Returns the SQL condition that `column` contains `searchText`, ignoring case and accents. An
 * absent text gets its own statement, and so its own cached plan.
 */
export function matchSearchText(
  column: string,
  parameter: `$${number}`,
  searchText: string | undefined,
): string {
  return searchText === undefined
    ? `${parameter}::text IS NULL`
    : `normalize_search_text(${column}) LIKE build_search_pattern(${parameter})`;
}
