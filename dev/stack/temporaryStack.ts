import { parseConfig } from '../../server/src/config';
import { createDependencies } from '../../server/src/createDependencies';
import { startServer } from '../../server/src/startServer';
import { deleteBackendData, prepareBackend } from './backend';
import { createDatabaseIfAbsent, readDatabaseUrl, replaceDatabaseName } from './database';
import { findFreePort, getLoopbackUrl } from './ports';
import { startBundledPreview } from './previewServer';
import type { RegisterCleanup } from './runWithCleanup';

/** Starts the API and the preview on a throwaway database. Resolves with the preview's origin. */
export async function startTemporaryStack(registerCleanup: RegisterCleanup): Promise<string> {
  const databaseName = `nabura_temporary_${crypto.randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(readDatabaseUrl(), databaseName);
  await createDatabaseIfAbsent(databaseUrl);
  registerCleanup(() => deleteBackendData(databaseUrl));

  const backend = await prepareBackend(databaseUrl, await findFreePort(), registerCleanup);
  const api = await startServer(createDependencies(parseConfig(backend.environment)));
  registerCleanup(api.stop);

  const previewPort = await findFreePort();
  const preview = await startBundledPreview(backend, previewPort);
  registerCleanup(() => preview.close());

  return getLoopbackUrl(previewPort);
}
