import { ACCOUNT_JOBS } from './accounts';
import { CONTENT_JOBS } from './content';
import { NOTIFICATION_JOBS } from './notifications';
import type { Job } from './queue';

export const JOBS: Job[] = [...ACCOUNT_JOBS, ...CONTENT_JOBS, ...NOTIFICATION_JOBS];
