import { purgeDeletedContent } from '../services/contentPurge';
import type { Job } from './queue';

export const CONTENT_JOBS: Job[] = [
  { name: 'purge-deleted-content', schedule: '10 2 * * *', run: purgeDeletedContent },
];
