import path from 'node:path';

import { runner } from 'node-pg-migrate';

import { JOBS } from '../jobs/jobList';
import { installJobQueues } from '../jobs/queue';

/** Applies the pending migrations, creates the job queues and returns the migrations' names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: path.join(__dirname, '../../migrations'),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  await installJobQueues(databaseUrl, JOBS);

  return migrations.map(migration => migration.name);
}
