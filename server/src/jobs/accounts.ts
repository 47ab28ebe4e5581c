import { eraseAccounts, ERASURE_JOB_NAME } from '../services/accountDeletion';
import { deleteUnattachedPhotos } from '../services/photoCleanUp';
import { deleteExpiredCredentials } from '../services/sessions';
import { mailSupportMessage, SUPPORT_MAIL_JOB_NAME } from '../services/supportMessages';
import type { Job } from './queue';

export const ACCOUNT_JOBS: Job[] = [
  { name: SUPPORT_MAIL_JOB_NAME, run: mailSupportMessage },
  { name: ERASURE_JOB_NAME, schedule: '0 2 * * *', run: eraseAccounts },
  { name: 'delete-expired-credentials', schedule: '15 * * * *', run: deleteExpiredCredentials },
  { name: 'delete-unattached-photos', schedule: '0 4 * * *', run: deleteUnattachedPhotos },
];
