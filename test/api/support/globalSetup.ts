import { execFileSync } from 'node:child_process';

import { createDatabase, dropDatabases, getDatabaseUrl } from './databases';

/** Migrates the template that each test file copies. Workers inherit its name. */
export default async function runGlobalSetup(_globalConfig, { rootDir }) {
  const templateName = await createDatabase('nabura_test', 'template0');
  process.env.TEST_TEMPLATE_DATABASE = templateName;

  try {
    // node-pg-migrate is an ES module, which Jest cannot load.
    execFileSync(process.execPath, ['--import', 'tsx', 'server/src/cli/migrate.ts'], {
      cwd: rootDir,
      env: { ...process.env, DATABASE_URL: getDatabaseUrl(templateName) },
    });
  } catch (error) {
    await dropDatabases(templateName);
    throw error;
  }
}
