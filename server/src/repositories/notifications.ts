import type { Database } from '../database/database';

export function createNotificationRepository(_database: Database) {
  return {};
}
