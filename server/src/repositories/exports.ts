import type { Database } from '../database/database';

export function createExportRepository(_database: Database) {
  return {};
}
