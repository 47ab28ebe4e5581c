import { ACCOUNT_JOBS } from './accounts';
import { CONTENT_JOBS } from './content';
import { INVITE_JOBS } from './invites';
import { NOTIFICATION_JOBS } from './notifications';
import type { Job } from './queue';

export const JOBS: Job[] = [...ACCOUNT_JOBS, ...CONTENT_JOBS, ...INVITE_JOBS, ...NOTIFICATION_JOBS];
