import { rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { migrateDatabase } from '../../server/src/database/migrate';
import { seedDatabase } from '../seed/seedDatabase';
import { dropDatabase, getDatabaseName } from './database';
import { startMailInbox } from './mailInbox';
import type { MailInbox } from './mailInbox';
import { getLoopbackUrl, LOOPBACK_HOST } from './ports';
import type { RegisterCleanup } from './runWithCleanup';

/** Everything that the API needs in order to start. */
export interface Backend {
  apiUrl: string;
  databaseUrl: string;
  inbox: MailInbox;
  environment: Record<string, string>;
}

/** Returns the directory of a database's files. Like the database, every checkout shares it. */
export function getBackendDirectory(databaseUrl: string): string {
  return path.join(os.homedir(), '.cache/nabura', getDatabaseName(databaseUrl));
}

export async function deleteBackendData(databaseUrl: string): Promise<void> {
  await dropDatabase(databaseUrl);
  await rm(getBackendDirectory(databaseUrl), { recursive: true, force: true });
}

/** Migrates and seeds the database, and starts the mail inbox. */
export async function prepareBackend(
  databaseUrl: string,
  apiPort: number,
  registerCleanup: RegisterCleanup,
): Promise<Backend> {
  await migrateDatabase(databaseUrl);

  const inbox = await startMailInbox();
  registerCleanup(inbox.stop);

  const apiUrl = getLoopbackUrl(apiPort);
  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '4',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Nabura <no-reply@example.org>',
    SUPPORT_EMAIL: 'support@example.org',
    JWT_SECRET: 'a-constant-so-that-sessions-survive-a-restart',
    MEDIA_DIRECTORY: path.join(getBackendDirectory(databaseUrl), 'media'),
    PUBLIC_URL: apiUrl,
    HOST: LOOPBACK_HOST,
    PORT: String(apiPort),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  };

  const backend = { apiUrl, databaseUrl, inbox, environment };
  await seedDatabase(backend);
  return backend;
}
