import type { Job } from './queue';

export const CONTENT_JOBS: Job[] = [];
