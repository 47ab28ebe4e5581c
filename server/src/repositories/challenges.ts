import type { Database } from '../database/database';

export function createChallengeRepository(_database: Database) {
  return {};
}
