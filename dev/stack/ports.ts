import getPort from 'get-port';

import { SetupError } from './SetupError';

/** The preview and the inbox listen here only, because the test logins need no secret. */
export const LOOPBACK_HOST = '127.0.0.1';

/** Where the API and Metro listen. A phone on the local network needs `HOST=0.0.0.0`. */
export const PHONE_SERVICES_HOST = process.env.HOST ?? LOOPBACK_HOST;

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
