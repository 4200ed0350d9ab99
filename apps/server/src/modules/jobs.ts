import type { Job } from '../jobs/job';
import { deleteExpiredCredentialsJob } from './auth/delete-expired-credentials';
import { deleteOldInviteAttemptsJob } from './invites/invite-lookup';
import { deleteImagesJob } from './media/stored-images';

export const MODULE_JOBS: Job<unknown>[] = [
  // One line per job.
  deleteExpiredCredentialsJob,
  deleteImagesJob,
  deleteOldInviteAttemptsJob,
];
