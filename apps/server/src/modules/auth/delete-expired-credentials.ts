import dayjs from 'dayjs';
import type { Job } from '../../jobs/job';

export const deleteExpiredCredentialsJob: Job<unknown> = {
  name: 'delete_expired_credentials',
  schedule: '17 * * * *',
  async run({ database, clock }) {
    const now = dayjs(clock.now());
    // A code outlives its validity because the hourly limit counts it.
    const hourAgo = now.subtract(1, 'hour').toISOString();
    await database.deleteFrom('signInCodes').where('createdAt', '<', hourAgo).execute();
    await database.deleteFrom('sessions').where('expiresAt', '<', now.toISOString()).execute();
  },
};
