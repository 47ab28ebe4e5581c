import { once } from 'node:events';

import { runCommand } from './cli/runCommand';
import { parseConfig, readEnvironment } from './config';
import { createDependencies } from './createDependencies';
import { startServer } from './startServer';

runCommand(async () => {
  const dependencies = createDependencies(parseConfig(readEnvironment()));
  const { config, logger } = dependencies;

  const server = await startServer(dependencies);
  logger.info({ host: config.host, port: server.port }, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Server stopping');
  await server.stop();
});
