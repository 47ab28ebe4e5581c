import type { Database } from '../database/database';

export function createFlagRepository(_database: Database) {
  return {};
}
