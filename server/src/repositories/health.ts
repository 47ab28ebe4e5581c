import type { Database } from '../database/database';

export function createHealthRepository(database: Database) {
  return {
    async checkConnection(): Promise<void> {
      await database.execute('SELECT 1');
    },
  };
}
