import type { Database } from '../database/database';

export function createPeopleRepository(_database: Database) {
  return {};
}
