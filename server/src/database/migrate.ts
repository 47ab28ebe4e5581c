import { runner } from 'node-pg-migrate';

import { JOBS } from '../jobs/jobList';
import { installJobQueues } from '../jobs/queue';
import { MIGRATION_DIRECTORY, MIGRATION_TABLE } from './migrationStatus';

/** Applies the pending migrations, creates the job queues and returns the migrations' names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: MIGRATION_TABLE,
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  await installJobQueues(databaseUrl, JOBS);

  return migrations.map(migration => migration.name);
}
