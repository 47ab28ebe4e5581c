import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export function getDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runMaintenanceQuery(text, values = []) {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the new database's name. It is unique, so concurrent test runs can share a server. */
export async function createDatabase(namePrefix, templateName) {
  const databaseName = `${namePrefix}_${randomBytes(4).toString('hex')}`;
  await runMaintenanceQuery(
    `CREATE DATABASE ${databaseName} TEMPLATE ${templateName} ENCODING 'UTF8'`,
  );
  return databaseName;
}

export async function dropDatabases(namePrefix) {
  const rows = await runMaintenanceQuery(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [namePrefix],
  );
  for (const { datname } of rows) {
    await runMaintenanceQuery(`DROP DATABASE ${datname} WITH (FORCE)`);
  }
}
