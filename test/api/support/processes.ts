import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { systemClock } from '../../../server/src/clock';
import { createTestConfig, TEST_ENVIRONMENT } from '../../fakeServer/testDependencies';

function buildArguments(entryPoint, commandArguments = []) {
  const filePath = path.join(__dirname, '../../../server/src', entryPoint);
  return ['--import', 'tsx', filePath, ...commandArguments];
}

function buildEnvironment(environment) {
  return { ...process.env, ...TEST_ENVIRONMENT, LOG_LEVEL: 'info', ...environment };
}

/** Runs a file under server/src to its end and returns `{ exitCode, stdout, stderr }`. */
export function runEntryPoint(entryPoint, commandArguments, environment) {
  return new Promise(resolve => {
    execFile(
      process.execPath,
      buildArguments(entryPoint, commandArguments),
      { env: buildEnvironment(environment) },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts the production entry point, with the system clock and real job workers. */
export async function startServerProcess(environment) {
  const child = spawn(process.execPath, buildArguments('main.ts'), {
    env: buildEnvironment(environment),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');

  const logLines = [];
  const log = createInterface(child.stdout).on('line', line => logLines.push(line));
  await once(log, 'line');
  const { host, port } = JSON.parse(logLines[0]);

  return {
    url: `http://${host}:${port}`,
    dependencies: { config: createTestConfig(environment), clock: systemClock },
    logLines,

    /** Returns the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
