import { parseDatabaseUrl, readEnvironment } from '../config';
import { migrateDatabase } from '../database/migrate';
import { runCommand } from './runCommand';

runCommand(async () => {
  const migrationNames = await migrateDatabase(parseDatabaseUrl(readEnvironment()));

  migrationNames.forEach(name => console.log(`Applied ${name}`));
  console.log('The database is up to date.');
});
