import { InvalidArgumentError, program } from 'commander';

import { deleteBackendData, prepareBackend } from './stack/backend';
import { startApiProcess, startMetroProcess, waitUntilReachable } from './stack/childProcesses';
import { createDatabaseIfAbsent, readDatabaseUrl } from './stack/database';
import { assertPortIsFree, getLoopbackUrl } from './stack/ports';
import { startLivePreview } from './stack/previewServer';
import { runWithCleanup } from './stack/runWithCleanup';
import { SEEDED_LOGIN_EMAILS } from './testLogins';

/** Debug builds of the phone app expect these two ports. */
const DEFAULT_API_PORT = 3000;
const DEFAULT_METRO_PORT = 8081;

function parsePort(text: string): number {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1024 || port > 65_000) {
    throw new InvalidArgumentError('It must be an integer from 1024 to 65000.');
  }
  return port;
}

const options = program
  .name('npm run dev --')
  .option('--base-port <port>', "the API's port; the preview and Metro use the next two", parsePort)
  .option('--no-metro', 'do not start Metro')
  .option('--reset', 'drop the database and its photos first')
  .parse()
  .opts<{ basePort?: number; metro: boolean; reset?: boolean }>();

const apiPort = options.basePort ?? DEFAULT_API_PORT;
const previewPort = apiPort + 1;
const metroPort = options.basePort ? options.basePort + 2 : DEFAULT_METRO_PORT;

function printSummary(): void {
  console.log(`
Nabura is running. Stop it with Ctrl-C.

  Preview and mail inbox  ${getLoopbackUrl(previewPort)}/frame/
  API                     ${getLoopbackUrl(apiPort)}
  Metro                   ${options.metro ? getLoopbackUrl(metroPort) : 'not started'}

Test logins: ${Object.values(SEEDED_LOGIN_EMAILS).join(', ')}.
Any other address is a new user. Sign-in codes arrive in the mail inbox.
`);
}

void runWithCleanup(async registerCleanup => {
  const databaseUrl = readDatabaseUrl();
  const ports = options.metro ? [apiPort, previewPort, metroPort] : [apiPort, previewPort];
  await Promise.all(ports.map(assertPortIsFree));

  if (options.reset) {
    await deleteBackendData(databaseUrl);
  }
  await createDatabaseIfAbsent(databaseUrl);
  const backend = await prepareBackend(databaseUrl, apiPort, registerCleanup);

  registerCleanup(startApiProcess(backend));
  const preview = await startLivePreview(backend, previewPort);
  registerCleanup(() => preview.close());
  if (options.metro) {
    registerCleanup(startMetroProcess(metroPort));
    await waitUntilReachable(`${getLoopbackUrl(metroPort)}/status`);
  }
  await waitUntilReachable(`${backend.apiUrl}/health`);

  printSummary();
  // Only a signal ends the command.
  await new Promise(() => {});
});
