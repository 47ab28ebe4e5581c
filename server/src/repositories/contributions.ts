import type { Database } from '../database/database';

export function createContributionRepository(_database: Database) {
  return {};
}
