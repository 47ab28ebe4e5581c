import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { SECOND_MS } from '@nabura/domain/time';

import { createApp } from './createApp';
import type { ServerDependencies } from './createDependencies';
import { createHttpServer } from './createHttpServer';
import { startListener } from './database/listener';
import { assertMigrated } from './database/migrationStatus';
import { JOBS } from './jobs/jobList';
import { startWorkers } from './jobs/queue';
import { createSocketHub } from './realtime/hub';
import type { SocketHub } from './realtime/hub';
import { decodePayload, REALTIME_CHANNEL } from './realtime/publisher';
import { attachSocketServer } from './realtime/socketServer';
import { REVOCATION_CHANNEL } from './repositories/sessions';

const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Longer than a reverse proxy's usual 60 s, so that it never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;

export interface RunningServer {
  port: number;
  /** Finishes the running requests and jobs, closes the sockets, then closes the dependencies. */
  stop: () => Promise<void>;
}

function listenForNotifications(dependencies: ServerDependencies, hub: SocketHub) {
  const { config, logger, repositories, revokedUserIds } = dependencies;

  function revokeUser(userId: string): void {
    revokedUserIds.add(userId);
    hub.disconnectUser(userId);
  }

  return startListener(config, logger, {
    handlersByChannel: {
      [REALTIME_CHANNEL]: payload => decodePayload(payload).forEach(hub.deliverEvent),
      [REVOCATION_CHANNEL]: revokeUser,
    },
    async onConnect() {
      const userIds = await repositories.sessions.listRevokedUserIds();
      userIds.forEach(userId => revokedUserIds.add(userId));
      hub.disconnectAll();
    },
  });
}

async function drainConnections(httpServer: Server, hub: SocketHub): Promise<void> {
  httpServer.close();
  hub.disconnectAll();

  // `close` leaves a keep-alive connection open when it is serving a request at that moment.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer, 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Serves the API and `/ws` at the configured address, and runs a worker for each of `jobs`. */
export async function startServer(
  dependencies: ServerDependencies,
  jobs = JOBS,
): Promise<RunningServer> {
  const { config, jobQueue } = dependencies;
  const hub = createSocketHub(dependencies);
  const httpServer = createHttpServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies),
  );
  attachSocketServer(httpServer, hub);

  await assertMigrated(dependencies.pool);
  const stopListener = await listenForNotifications(dependencies, hub);
  await startWorkers(jobQueue, dependencies, jobs);
  await once(httpServer.listen(config.port, config.host), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([
        drainConnections(httpServer, hub),
        jobQueue.stop({ timeout: DRAIN_TIMEOUT_MS }),
      ]);
      await stopListener();
      await dependencies.close();
    },
  };
}
