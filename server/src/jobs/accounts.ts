import type { Job } from './queue';

export const ACCOUNT_JOBS: Job[] = [];
