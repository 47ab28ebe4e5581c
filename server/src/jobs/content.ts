import { purgeDeletedContent } from '../services/contentPurge';
import { FLAG_MAIL_JOB_NAME, mailFlag } from '../services/flagMail';
import type { Job } from './queue';

export const CONTENT_JOBS: Job[] = [
  { name: FLAG_MAIL_JOB_NAME, run: mailFlag },
  { name: 'purge-deleted-content', schedule: '10 2 * * *', run: purgeDeletedContent },
];
