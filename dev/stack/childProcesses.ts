import { spawn } from 'node:child_process';
import type { SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { ROOT_DIRECTORY } from '../paths';
import type { Backend } from './backend';
import { PHONE_SERVICES_HOST } from './ports';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 200;

type StopProcess = () => Promise<unknown>;

function startNodeProcess(commandArguments: string[], options: SpawnOptions): StopProcess {
  const child = spawn(process.execPath, commandArguments, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  const exit = once(child, 'exit');

  return () => {
    child.kill();
    return exit;
  };
}

/** Starts the production entry point, and restarts it when a file that it imports changes. */
export function startApiProcess({ environment }: Backend): StopProcess {
  return startNodeProcess(
    [require.resolve('tsx/cli'), 'watch', '--clear-screen=false', 'server/src/main.ts'],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, ...environment, HOST: PHONE_SERVICES_HOST } },
  );
}

export function startMetroProcess(port: number): StopProcess {
  return startNodeProcess(
    [
      require.resolve('react-native/cli.js'),
      'start',
      '--no-interactive',
      '--host',
      PHONE_SERVICES_HOST,
      '--port',
      String(port),
    ],
    { cwd: path.join(ROOT_DIRECTORY, 'mobile') },
  );
}

export async function waitUntilReachable(url: string): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;

  while (Date.now() < deadlineMs) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
}
