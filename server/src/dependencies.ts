import type { Logger } from 'pino';

import type { RateLimiters } from './auth/rateLimiters';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Mailer } from './mail/mailer';
import type { MediaStorage } from './media/storage';
import type { RealtimePublisher } from './realtime/publisher';
import type { Repositories } from './repositories/createRepositories';

/** Everything that routes, services and jobs use to reach the outside world. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  repositories: Repositories;
  /** Commits when `work` resolves and rolls back when it throws. */
  runTransaction: <Result>(work: (transaction: Repositories) => Promise<Result>) => Promise<Result>;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  realtime: RealtimePublisher;
  rateLimiters: RateLimiters;
  /** This process's copy of `account_revocations`, so that a write needs no query to check it. */
  revokedUserIds: Set<string>;
}
