import getPort from 'get-port';

import { SetupError } from './SetupError';

/** Every development server listens here only, because the test logins need no secret. */
export const LOOPBACK_HOST = '127.0.0.1';

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export function findFreePort(preferredPort?: number): Promise<number> {
  return getPort({ host: LOOPBACK_HOST, port: preferredPort });
}

export async function assertPortIsFree(port: number): Promise<void> {
  if ((await findFreePort(port)) !== port) {
    throw new SetupError(
      `Port ${port} is in use.`,
      'Stop the process that uses it, or run `npm run dev -- --base-port PORT`.',
    );
  }
}
