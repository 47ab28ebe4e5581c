import type { Database } from '../database/database';

export function createLikeRepository(_database: Database) {
  return {};
}
