import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { Pool } from 'pg';

export const MIGRATION_DIRECTORY = path.join(__dirname, '../../migrations');
export const MIGRATION_TABLE = 'migrations';

async function listAppliedMigrations(pool: Pool): Promise<string[]> {
  const table = await pool.query('SELECT WHERE to_regclass($1) IS NOT NULL', [MIGRATION_TABLE]);
  if (table.rowCount === 0) {
    return [];
  }

  const { rows } = await pool.query<{ name: string }>(`SELECT name FROM ${MIGRATION_TABLE}`);
  return rows.map(row => `${row.name}.sql`);
}

export async function assertMigrated(pool: Pool): Promise<void> {
  const appliedFiles = await listAppliedMigrations(pool);
  const files = await readdir(MIGRATION_DIRECTORY);

  const pendingFile = files.find(file => file.endsWith('.sql') && !appliedFiles.includes(file));
  if (pendingFile) {
    throw new Error(`The database lacks migration ${pendingFile}; run "npm run migrate"`);
  }
}
