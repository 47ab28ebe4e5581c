import { once } from 'node:events';

import { runCommand } from './cli/runCommand';
import { parseConfig, readEnvironment } from './config';
import { createDependencies } from './createDependencies';
import { isDatabaseUnavailable } from './database/failures';
import { startServer } from './startServer';

runCommand(async () => {
  const dependencies = createDependencies(parseConfig(readEnvironment()));
  const { config, logger } = dependencies;

  // pg-boss does not await the query that records a job's result. The job runs again later.
  process.on('unhandledRejection', (error: Error) => {
    if (!isDatabaseUnavailable(error)) {
      throw error;
    }
    logger.warn({ error }, 'Recording the result of a job failed');
  });

  const server = await startServer(dependencies);
  logger.info({ host: config.host, port: server.port }, 'Server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Server stopping');
  await server.stop();
});
