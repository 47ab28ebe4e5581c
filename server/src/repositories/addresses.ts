import type { Database } from '../database/database';

export function createAddressRepository(_database: Database) {
  return {};
}
