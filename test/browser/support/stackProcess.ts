// Runs outside Jest, whose module loader cannot load Vite or the migration runner.
import { once } from 'node:events';

import { runWithCleanup } from '../../../dev/stack/runWithCleanup';
import { startTemporaryStack } from '../../../dev/stack/temporaryStack';

void runWithCleanup(async registerCleanup => {
  const disconnection = once(process, 'disconnect');
  process.send(await startTemporaryStack(registerCleanup));
  await disconnection;
});
