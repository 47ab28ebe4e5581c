import type { Job } from './queue';

export const NOTIFICATION_JOBS: Job[] = [];
