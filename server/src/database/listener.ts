import { SECOND_MS } from '@nabura/domain/time';
import { Client } from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config';
import { getConnectionOptions } from './pool';

const RECONNECT_DELAY_MS = SECOND_MS / 2;

interface ListenerOptions {
  handlersByChannel: Record<string, (payload: string) => void>;
  /** Runs after every connection, because notifications sent before it were missed. */
  onConnect: () => Promise<void>;
}

/** Holds one `LISTEN` connection, reopens it when it drops, and returns a function to stop. */
export async function startListener(
  config: Config,
  logger: Logger,
  { handlersByChannel, onConnect }: ListenerOptions,
): Promise<() => Promise<void>> {
  let client: Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function openConnection(): Promise<void> {
    client = new Client(getConnectionOptions(config));
    client.on('notification', ({ channel, payload = '' }) => handlersByChannel[channel]?.(payload));
    client.on('error', error => logger.warn({ error }, 'LISTEN connection lost'));
    const disconnection = new Promise(resolve => client.once('end', () => resolve(undefined)));

    try {
      await client.connect();
      for (const channel of Object.keys(handlersByChannel)) {
        await client.query(`LISTEN ${channel}`);
      }
      await onConnect();
    } catch (error) {
      await client.end();
      throw error;
    }
    void disconnection.then(scheduleReconnect);
  }

  function scheduleReconnect(): void {
    if (!isStopped) {
      reconnectTimer = setTimeout(
        () => openConnection().catch(scheduleReconnect),
        RECONNECT_DELAY_MS,
      );
    }
  }

  await openConnection();

  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
