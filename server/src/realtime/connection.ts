import { canReadProject } from '@nabura/domain/permissions';
import { socketClientMessageSchema } from '@nabura/domain/realtime';
import type { SocketClientMessage, SocketServerMessage } from '@nabura/domain/realtime';

import { verifyAccessToken } from '../auth/accessTokens';
import type { Dependencies } from '../dependencies';

export const CLOSE_CODES = {
  policyViolation: 1008,
  internalError: 1011,
  serviceRestart: 1012,
} as const;

const MAX_PENDING_TASK_COUNT = 50;

export interface SocketTransport {
  send: (text: string) => void;
  close: (code: number) => void;
}

function parseMessage(text: string): SocketClientMessage | null {
  try {
    return socketClientMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Runs the protocol for one client. `onSubscribe` receives the projects that it may follow. */
export function createConnection(
  dependencies: Dependencies,
  transport: SocketTransport,
  onSubscribe: (projectIds: string[]) => void,
) {
  let userId: string | null = null;
  let requestedProjectIds: string[] = [];
  let lastTask = Promise.resolve();
  let pendingTaskCount = 0;

  function sendMessage(message: SocketServerMessage): void {
    transport.send(JSON.stringify(message));
  }

  async function applySubscription(): Promise<string[]> {
    if (userId === null) {
      return [];
    }
    const projects = await dependencies.repositories.projects.listAccess(
      requestedProjectIds,
      userId,
    );
    const projectIds = projects.filter(canReadProject).map(project => project.id);
    onSubscribe(projectIds);
    return projectIds;
  }

  async function handleMessage(text: string): Promise<void> {
    const message = parseMessage(text);
    if (message?.type === 'authenticate') {
      userId = verifyAccessToken(dependencies, message.token);
    }
    if (message === null || userId === null || dependencies.revokedUserIds.has(userId)) {
      transport.close(CLOSE_CODES.policyViolation);
      return;
    }

    switch (message.type) {
      case 'authenticate':
        return sendMessage({ type: 'ready' });
      case 'ping':
        return sendMessage({ type: 'pong' });
      case 'subscribe':
        requestedProjectIds = message.projectIds;
        return sendMessage({ type: 'subscribed', projectIds: await applySubscription() });
    }
  }

  /** Runs tasks one at a time, so that an older subscription never overwrites a newer one. */
  function enqueueTask(task: () => Promise<unknown>): void {
    if (pendingTaskCount >= MAX_PENDING_TASK_COUNT) {
      transport.close(CLOSE_CODES.policyViolation);
      return;
    }

    pendingTaskCount += 1;
    lastTask = lastTask.then(async () => {
      try {
        await task();
      } catch (error) {
        dependencies.logger.warn({ error }, 'Socket message failed');
        transport.close(CLOSE_CODES.internalError);
      }
      pendingTaskCount -= 1;
    });
  }

  return {
    getUserId: () => userId,
    receiveMessage: (text: string) => enqueueTask(() => handleMessage(text)),
    recheckSubscription: () => enqueueTask(applySubscription),
  };
}

export type Connection = ReturnType<typeof createConnection>;
