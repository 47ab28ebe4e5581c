import { once } from 'node:events';

import pino from 'pino';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { createRateLimiters } from '../../server/src/auth/rateLimiters';
import { createApp } from '../../server/src/createApp';
import { JOBS } from '../../server/src/jobs/jobList';
import { createSocketHub } from '../../server/src/realtime/hub';
import { createFakeSockets } from '../fakeSocket/createFakeSockets';
import { createMemoryMediaStorage, createMemoryStore } from './store';
import {
  createCapturingMailer,
  createTestClock,
  createTestConfig,
  DISABLED_RATE_LIMITERS,
} from './testDependencies';

/** Serves the real routes and services from memory, on a free loopback port. */
export async function startFakeServer({
  clock = createTestClock(),
  hasRateLimits = false,
  environment = {},
} = {}) {
  const config = createTestConfig(environment);
  const { tables, repositories, runTransaction } = createMemoryStore();
  const mails = [];

  const dependencies = {
    config,
    clock,
    logger: pino(
      { level: config.logLevel, serializers: { error: pino.stdSerializers.err } },
      process.stderr,
    ),
    repositories,
    runTransaction,
    mailer: createCapturingMailer(mails),
    mediaStorage: createMemoryMediaStorage(),
    realtime: { publish: event => hub.deliverEvent(event) },
    rateLimiters: hasRateLimits
      ? createRateLimiters(config, options => new RateLimiterMemory(options))
      : DISABLED_RATE_LIMITERS,
    revokedUserIds: new Set(),
  };
  const hub = createSocketHub(dependencies);
  const sockets = createFakeSockets(hub);

  const httpServer = createApp(dependencies).listen(0, config.host);
  // A long render blocks the event loop past the idle timeout, which would reset a reused socket.
  httpServer.keepAliveTimeout = 0;
  await once(httpServer, 'listening');

  return {
    url: `http://${config.host}:${httpServer.address().port}`,
    clock,
    mails,
    dependencies,
    tables,
    sockets,

    async runQueuedJobs() {
      for (const { name, id } of tables.jobs.splice(0)) {
        await JOBS.find(job => job.name === name).run(dependencies, id);
      }
    },

    async stop() {
      sockets.setReachable(false);
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
