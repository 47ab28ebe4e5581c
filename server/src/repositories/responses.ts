import type { Database } from '../database/database';

export function createResponseRepository(_database: Database) {
  return {};
}
