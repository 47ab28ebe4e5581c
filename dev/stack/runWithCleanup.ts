import { SetupError } from './SetupError';

export type RegisterCleanup = (cleanup: () => Promise<unknown>) => void;

/** The listeners stay attached, since npm and tsx each forward the terminal's signal. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise(resolve => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, resolve));
  });
}

function reportFailure(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}

/** Runs `command` until it ends or a signal arrives, runs its cleanups in reverse, and exits. */
export async function runWithCleanup(
  command: (registerCleanup: RegisterCleanup) => Promise<unknown>,
): Promise<never> {
  const cleanups: Parameters<RegisterCleanup>[0][] = [];

  await Promise.race([command(cleanup => cleanups.unshift(cleanup)), waitForStopSignal()]).catch(
    reportFailure,
  );
  while (cleanups.length > 0) {
    await cleanups.shift()?.().catch(reportFailure);
  }
  process.exit();
}
