import type { Dependencies } from '../dependencies';
import { CLOSE_CODES, createConnection } from './connection';
import type { Connection, SocketTransport } from './connection';
import type { PublishedEvent } from './publisher';

/** Tracks the sockets of this process and delivers each event to its project's subscribers. */
export function createSocketHub(dependencies: Dependencies) {
  const connectionsByTransport = new Map<SocketTransport, Connection>();
  const subscribersByProjectId = new Map<string, Set<SocketTransport>>();

  function addSubscriber(projectId: string, transport: SocketTransport): void {
    const subscribers = subscribersByProjectId.get(projectId) ?? new Set();
    subscribersByProjectId.set(projectId, subscribers.add(transport));
  }

  function removeSubscriber(projectId: string, transport: SocketTransport): void {
    const subscribers = subscribersByProjectId.get(projectId);
    subscribers?.delete(transport);
    if (subscribers?.size === 0) {
      subscribersByProjectId.delete(projectId);
    }
  }

  return {
    acceptConnection(transport: SocketTransport) {
      let subscribedProjectIds: string[] = [];

      function replaceSubscription(projectIds: string[]): void {
        subscribedProjectIds.forEach(projectId => removeSubscriber(projectId, transport));
        subscribedProjectIds = connectionsByTransport.has(transport) ? projectIds : [];
        subscribedProjectIds.forEach(projectId => addSubscriber(projectId, transport));
      }

      const connection = createConnection(dependencies, transport, replaceSubscription);
      connectionsByTransport.set(transport, connection);

      return {
        ...connection,
        handleClose(): void {
          connectionsByTransport.delete(transport);
          replaceSubscription([]);
        },
      };
    },

    deliverEvent(event: PublishedEvent): void {
      const subscribers = subscribersByProjectId.get(event.projectId);
      if (!subscribers) {
        return;
      }

      if (event.type === 'access.changed') {
        subscribers.forEach(transport =>
          connectionsByTransport.get(transport)?.recheckSubscription(),
        );
      } else {
        const text = JSON.stringify(event);
        subscribers.forEach(transport => transport.send(text));
      }
    },

    disconnectUser(userId: string): void {
      for (const [transport, connection] of connectionsByTransport) {
        if (connection.getUserId() === userId) {
          transport.close(CLOSE_CODES.policyViolation);
        }
      }
    },

    /** Clients reconnect and refetch what they show. */
    disconnectAll(): void {
      for (const transport of connectionsByTransport.keys()) {
        transport.close(CLOSE_CODES.serviceRestart);
      }
    },
  };
}

export type SocketHub = ReturnType<typeof createSocketHub>;
