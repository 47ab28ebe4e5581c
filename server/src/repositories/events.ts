import type { Database } from '../database/database';

export function createEventRepository(_database: Database) {
  return {};
}
