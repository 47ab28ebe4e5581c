import path from 'node:path';

import { importDirectory } from '../importDirectory';
import type { Backend } from '../stack/backend';
import { runQuery } from '../stack/database';
import { startSeedServer } from './seedContext';
import type { SeedContext } from './seedContext';

interface SeedStepExports {
  runSeedStep: (context: SeedContext) => Promise<void>;
}

async function listPendingSteps(databaseUrl: string) {
  await runQuery(databaseUrl, 'CREATE TABLE IF NOT EXISTS seed_steps (name text PRIMARY KEY)');
  const completedSteps = await runQuery(databaseUrl, 'SELECT name FROM seed_steps');

  const steps = await importDirectory<SeedStepExports>(path.join(__dirname, 'steps'));
  return steps.filter(step => !completedSteps.some(({ name }) => name === step.name));
}

/** Runs each file in `steps/` that has not yet run on this database, ordered by file name. */
export async function seedDatabase(backend: Backend): Promise<void> {
  const pendingSteps = await listPendingSteps(backend.databaseUrl);
  const { context, stop } = await startSeedServer(backend);

  try {
    for (const { name, exports } of pendingSteps) {
      console.time(`Seeded ${name}`);
      context.setDaysAgo(0);
      await exports.runSeedStep(context);
      await runQuery(backend.databaseUrl, 'INSERT INTO seed_steps VALUES ($1)', [name]);
      console.timeEnd(`Seeded ${name}`);
    }
  } catch (cause) {
    throw new Error('A seed step failed; `npm run dev -- --reset` starts from an empty database', {
      cause,
    });
  } finally {
    await stop();
  }
  backend.inbox.mails.length = 0;
}
