/**
 * Returns the SQL condition for a filter that may be absent. Each case gets its own statement,
 * because a cached plan cannot use `$1 IS NULL OR column = $1` as an index condition.
 */
export function matchOptionalValue(
  column: string,
  parameter: `$${number}`,
  value: string | undefined,
): string {
  return value === undefined ? `${parameter}::text IS NULL` : `${column} = ${parameter}`;
}
