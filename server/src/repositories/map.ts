import type { Database } from '../database/database';

export function createMapRepository(_database: Database) {
  return {};
}
