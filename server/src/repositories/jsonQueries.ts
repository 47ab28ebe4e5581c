import type { Database } from '../database/database';

/** Like `queryRows`, with each row sent as JSON, which Node parses faster than many columns. */
export async function queryJsonRows<Row>(
  database: Database,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const rows = await database.queryRows<{ json: Row }>(
    `SELECT row_to_json(result) AS json FROM (${text}) AS result`,
    values,
  );
  return rows.map(row => row.json);
}
