import { getTeamIds } from '@league/domain';
import dayjs from 'dayjs';
import type { Job } from '../../../jobs/job';
import { enqueueNotifications } from '../enqueue-notification';
import { createMatchCause, listRefereeIds } from '../notification-cause';

/** It reads the schedule as it is now, so no way of moving a match can leave a stale reminder. */
export const enqueueKickoffRemindersJob: Job<unknown> = {
  name: 'enqueue_kickoff_reminders',
  schedule: '* * * * *',
  run: ({ database, clock }) =>
    database.transaction().execute(async (transaction) => {
      const now = dayjs(clock.now());
      const matches = await transaction
        .selectFrom('matches')
        .select(['id', 'leagueId', 'version', 'homeTeamId', 'awayTeamId', 'refereeId', 'kickoffAt'])
        .where('status', '=', 'scheduled')
        .where('kickoffAt', '>', now.toISOString())
        .where('kickoffAt', '<=', now.add(1, 'hour').toISOString())
        .execute();
      const causes = matches.map(({ kickoffAt, ...match }) => {
        const audience = { teamIds: getTeamIds(match), userIds: listRefereeIds(match) };
        return {
          ...createMatchCause('kickoff', match, audience, { kickoffAt }),
          causeKey: `${match.id} ${kickoffAt}`,
          pushExpiresAt: kickoffAt,
        };
      });
      await enqueueNotifications(transaction, causes);
    }),
};
