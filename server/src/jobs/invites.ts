import { deleteExpiredInvites } from '../services/invites';
import type { Job } from './queue';

export const INVITE_JOBS: Job[] = [
  { name: 'delete-expired-invites', schedule: '50 2 * * *', run: deleteExpiredInvites },
];
