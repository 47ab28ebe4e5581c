import type { Pool } from 'pg';
import type PgBoss from 'pg-boss';

import { createPostgresLimiter, createRateLimiters } from './auth/rateLimiters';
import { systemClock } from './clock';
import type { Config } from './config';
import { createDatabase } from './database/database';
import { createPool } from './database/pool';
import type { Dependencies } from './dependencies';
import { createJobQueue } from './jobs/queue';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createFileStorage } from './media/storage';
import { createPostgresPublisher } from './realtime/publisher';
import { createRepositories } from './repositories/createRepositories';

export interface ServerDependencies extends Dependencies {
  pool: Pool;
  jobQueue: PgBoss;
  /** Sends the pending realtime events and closes the database connections. */
  close: () => Promise<void>;
}

/** Creates the production dependencies. Connections open on first use. */
export function createDependencies(
  config: Config,
  overrides: Partial<Dependencies> = {},
): ServerDependencies {
  const logger = overrides.logger ?? createLogger(config.logLevel);
  const pool = createPool(config, logger);
  const database = createDatabase(pool);
  const jobQueue = createJobQueue(pool, logger);
  const publisher = createPostgresPublisher(database, logger);

  return {
    config,
    clock: systemClock,
    logger,
    pool,
    jobQueue,
    repositories: createRepositories(database, jobQueue),
    runTransaction: work =>
      database.runTransaction(transaction => work(createRepositories(transaction, jobQueue))),
    mailer: createSmtpMailer(config),
    mediaStorage: createFileStorage(config.mediaDirectory),
    realtime: publisher,
    rateLimiters: createRateLimiters(config, options => createPostgresLimiter(pool, options)),
    revokedUserIds: new Set(),
    async close() {
      await publisher.close();
      await pool.end();
    },
    ...overrides,
  };
}
