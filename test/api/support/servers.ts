import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDependencies } from '../../../server/src/createDependencies';
import { JOBS } from '../../../server/src/jobs/jobList';
import { startServer } from '../../../server/src/startServer';
import { startFakeServer } from '../../fakeServer/startFakeServer';
import {
  createCapturingMailer,
  createTestClock,
  createTestConfig,
  DISABLED_RATE_LIMITERS,
} from '../../fakeServer/testDependencies';
import { createDatabase, dropDatabases, getDatabaseUrl } from './databases';

/** Creates a migrated database and a media directory. `environment` configures a server for them. */
export async function createStorage() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const databaseName = await createDatabase(templateName, templateName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'nabura-media-'));

  return {
    environment: { DATABASE_URL: getDatabaseUrl(databaseName), MEDIA_DIRECTORY: mediaDirectory },
    async remove() {
      await dropDatabases(databaseName);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** Starts the real server without job workers; `runQueuedJobs` runs the jobs instead. */
export async function startApiServer({
  environment,
  clock = createTestClock(),
  hasRateLimits = false,
  overrides = {},
}) {
  const mails = [];
  const dependencies = createDependencies(createTestConfig(environment), {
    clock,
    mailer: createCapturingMailer(mails),
    ...(hasRateLimits ? {} : { rateLimiters: DISABLED_RATE_LIMITERS }),
    ...overrides,
  });
  const { port, stop } = await startServer(dependencies, []);

  return {
    url: `http://${dependencies.config.host}:${port}`,
    environment,
    clock,
    mails,
    dependencies,
    stop,
    queryRows: async (text, values) => (await dependencies.pool.query(text, values)).rows,

    async runQueuedJobs() {
      for (const { name, run } of JOBS) {
        for (const queuedJob of await dependencies.jobQueue.fetch(name, { batchSize: 1000 })) {
          await run(dependencies, queuedJob.data.id);
          await dependencies.jobQueue.complete(name, queuedJob.id);
        }
      }
    },
  };
}

/** Gives the enclosing file or `describe` a server with a database of its own. */
export function setUpApiServer({ environment = {}, ...options } = {}) {
  const server = {};
  let storage;

  beforeAll(async () => {
    storage = await createStorage();
    const serverOptions = { ...options, environment: { ...storage.environment, ...environment } };
    Object.assign(server, await startApiServer(serverOptions));
  });
  afterAll(async () => {
    await server.stop();
    await storage.remove();
  });

  return server;
}

export function setUpFakeServer(options = {}) {
  const server = {};

  beforeAll(async () => void Object.assign(server, await startFakeServer(options)));
  afterAll(() => server.stop());

  return server;
}

/** Runs the tests that `defineTests(server)` declares over PostgreSQL and over the fake server. */
export function describeBothStores(title, defineTests, options = {}) {
  describe(`${title} (PostgreSQL)`, () => {
    defineTests(setUpApiServer(options));
  });
  describe(`${title} (in memory)`, () => {
    defineTests(setUpFakeServer(options));
  });
}

export function runScheduledJob(server, name) {
  return JOBS.find(job => job.name === name).run(server.dependencies, '');
}
