import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Dependencies } from '../dependencies';

export interface Job {
  name: string;
  /** A cron expression in UTC. A job also runs whenever a service enqueues it. */
  schedule?: string;
  /** Must be idempotent: it runs again when it throws. `id` is empty in a scheduled run. */
  run: (dependencies: Dependencies, id: string) => Promise<unknown>;
}

/** `retryDelay` is in seconds and doubles, so the attempts span more than three days. */
const RETRY_OPTIONS = { retryLimit: 16, retryDelay: 5, retryBackoff: true };

export function createJobQueue(pool: Pool, logger: Logger): PgBoss {
  const jobQueue = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    migrate: false,
  });
  jobQueue.on('error', error => logger.warn({ error }, 'Job queue query failed'));
  return jobQueue;
}

/** Creates or upgrades the pg-boss schema, with one queue for each of `jobs`. */
export async function installJobQueues(databaseUrl: string, jobs: Job[]): Promise<void> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, supervise: false, schedule: false });
  await jobQueue.start();
  try {
    for (const { name } of jobs) {
      await jobQueue.createQueue(name, { name, ...RETRY_OPTIONS });
    }
  } finally {
    await jobQueue.stop();
  }
}

export async function startWorkers(
  jobQueue: PgBoss,
  dependencies: Dependencies,
  jobs: Job[],
): Promise<void> {
  await jobQueue.start();

  for (const { name, schedule, run } of jobs) {
    await jobQueue.work<{ id: string } | null>(name, async ([queuedJob]) => {
      try {
        await run(dependencies, queuedJob?.data?.id ?? '');
      } catch (error) {
        dependencies.logger.error({ error, job: name }, 'Job failed');
        // pg-boss stores what is thrown, and a database error can quote personal data.
        throw new Error(`Job ${name} failed; the log has the cause`);
      }
    });

    if (schedule) {
      await jobQueue.schedule(name, schedule);
    }
  }
}
