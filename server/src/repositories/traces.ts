import type { Database } from '../database/database';

export function createTraceRepository(_database: Database) {
  return {};
}
