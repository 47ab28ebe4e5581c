import { dropDatabases } from './databases';

/** Drops the template and any copy that a failed test file left. */
export default async function runGlobalTeardown() {
  await dropDatabases(process.env.TEST_TEMPLATE_DATABASE);
}
