import type { Database } from '../database/database';

export function createCommentRepository(_database: Database) {
  return {};
}
