import { deleteOldNotifications } from '../services/notifications';
import type { Job } from './queue';

export const NOTIFICATION_JOBS: Job[] = [
  { name: 'delete-old-notifications', schedule: '20 2 * * *', run: deleteOldNotifications },
];
