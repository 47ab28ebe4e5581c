import { setTimeout as delay } from 'node:timers/promises';

import type { RealtimeEvent } from '@nabura/domain/realtime';
import type { Logger } from 'pino';

import type { Database } from '../database/database';

export const REALTIME_CHANNEL = 'realtime_events';

/** `access.changed` reaches no client: it makes every process recheck the project's subscribers. */
export type PublishedEvent = RealtimeEvent | { type: 'access.changed'; projectId: string };

export interface RealtimePublisher {
  /** Queues `event` for the sockets of every server process. Call it after the commit. */
  publish: (event: PublishedEvent) => void;
}

const BATCH_DELAY_MS = 15;
const RETRY_DELAY_MS = 500;

/** An event has under 250 bytes and a NOTIFY payload holds 8,000. */
const MAX_EVENTS_PER_PAYLOAD = 30;

function encodePayloads(events: PublishedEvent[]): string[] {
  const payloads = [];
  for (let index = 0; index < events.length; index += MAX_EVENTS_PER_PAYLOAD) {
    payloads.push(JSON.stringify(events.slice(index, index + MAX_EVENTS_PER_PAYLOAD)));
  }
  return payloads;
}

export function decodePayload(payload: string): PublishedEvent[] {
  return JSON.parse(payload) as PublishedEvent[];
}

/** Sends events in batches, because every transaction with a NOTIFY takes a database-wide lock. */
export function createPostgresPublisher(database: Database, logger: Logger) {
  const pendingEvents: PublishedEvent[] = [];
  let activeFlush: Promise<void> | null = null;
  let isClosed = false;

  async function flushEvents(): Promise<void> {
    do {
      await delay(BATCH_DELAY_MS);
      const eventCount = pendingEvents.length;
      try {
        await database.execute('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [
          REALTIME_CHANNEL,
          encodePayloads(pendingEvents),
        ]);
        pendingEvents.splice(0, eventCount);
      } catch (error) {
        logger.warn({ error, eventCount }, 'Publishing realtime events failed');
        if (isClosed) {
          break;
        }
        await delay(RETRY_DELAY_MS);
      }
    } while (pendingEvents.length > 0);
    activeFlush = null;
  }

  return {
    publish(event: PublishedEvent): void {
      pendingEvents.push(event);
      activeFlush ??= flushEvents();
    },

    async close(): Promise<void> {
      isClosed = true;
      await activeFlush;
    },
  };
}
