import type { Database } from '../database/database';

export function createOverviewRepository(_database: Database) {
  return {};
}
