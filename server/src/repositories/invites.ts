import type { Database } from '../database/database';

export function createInviteRepository(_database: Database) {
  return {};
}
