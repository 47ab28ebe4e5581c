import type { Database } from '../database/database';

export function createPatternRepository(_database: Database) {
  return {};
}
