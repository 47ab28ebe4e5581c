import type PgBoss from 'pg-boss';

import type { Database } from '../database/database';

export function createJobRepository(database: Database, jobQueue: PgBoss) {
  return {
    /** Queues a run of job `name`, optionally for the row `id`. It commits with the transaction. */
    async enqueue(name: string, id = ''): Promise<void> {
      const db: PgBoss.Db = {
        executeSql: async (text, values) => ({ rows: await database.queryRows(text, values) }),
      };

      const jobId = await jobQueue.send(name, { id }, { db });
      if (jobId === null) {
        throw new Error(`Job queue ${name} does not exist; run "npm run migrate"`);
      }
    },
  };
}
