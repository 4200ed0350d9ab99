import type { Job } from '../jobs/job';
import { deleteAccountJob } from './account-deletion/delete-account';
import { deleteExpiredCredentialsJob } from './auth/delete-expired-credentials';
import { deleteUnusedPostImagesJob } from './community/post-images';
import { sendReportMailJob } from './community/report-mail';
import { deleteOldInviteAttemptsJob } from './invites/invite-lookup';
import { expireLeagueCacheJob } from './leagues/league-participants';
import { sendRoleMailJob } from './leagues/role-mail';
import { deleteImagesJob } from './media/stored-images';
import { enqueueKickoffRemindersJob } from './notifications/causes/kickoff-reminders';
import { SEND_PUSH_JOBS } from './notifications/send-pushes';
import { deleteOldNotificationsJob } from './notifications/user-notifications';
import { writeNotificationsJob } from './notifications/write-notifications';

export const MODULE_JOBS: Job<unknown>[] = [
  deleteAccountJob,
  deleteExpiredCredentialsJob,
  deleteImagesJob,
  deleteOldInviteAttemptsJob,
  deleteOldNotificationsJob,
  deleteUnusedPostImagesJob,
  enqueueKickoffRemindersJob,
  expireLeagueCacheJob,
  SEND_PUSH_JOBS.android,
  SEND_PUSH_JOBS.ios,
  sendReportMailJob,
  sendRoleMailJob,
  writeNotificationsJob,
];
