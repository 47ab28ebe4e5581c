import type { Database } from '../database/database';

export function createFeedRepository(_database: Database) {
  return {};
}
