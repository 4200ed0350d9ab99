import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/database';
import { enqueueJob, type Job } from '../../jobs/job';
import type { MatchChange } from '../matches/locked-match';
import { lockLeague } from './league-transaction';

/**
 * Selects the name under which a league knows a user. Anyone can add any email address as staff,
 * so until the user has acted in the league it is the name that the organizer typed, or null.
 */
export function selectLeagueUserName(
  leagueId: string | Expression<string>,
  userId: Expression<string>,
): RawBuilder<string | null> {
  return sql`(
    select coalesce(
      (
        select account.display_name from league_participants as participant
        where participant.league_id = ${leagueId} and participant.user_id = account.id
      ),
      (
        select max(staff.display_name) from league_roles as staff
        where staff.league_id = ${leagueId} and staff.user_id = account.id
      )
    )
    from users as account where account.id = ${userId}
  )`;
}

/** A job, because a referee's transaction holds a match lock and must not lock the league. */
export const expireLeagueCacheJob: Job<{ leagueId: string }> = {
  name: 'expire_league_cache',
  run: ({ database }, { leagueId }) =>
    database.transaction().execute(async (transaction) => {
      const league = await transaction
        .selectFrom('leagues')
        .select('id')
        .where('id', '=', leagueId)
        .executeTakeFirst();
      if (league) await lockLeague(transaction, league.id);
    }),
};

/** Records that `userId` has acted in the league, which then shows the name of their account. */
export async function addLeagueParticipant(
  database: Database,
  userId: string,
  leagueId: string,
): Promise<void> {
  const inserted = await database
    .insertInto('leagueParticipants')
    .values({ leagueId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('leagueId')
    .executeTakeFirst();
  if (inserted) await enqueueJob(database, expireLeagueCacheJob, inserted);
}

/** Only for a period event or a report, so that a goal costs no further query. */
export async function addParticipantOnMatchChange(
  _context: Context,
  transaction: Transaction,
  { previous, current, actor }: MatchChange,
): Promise<void> {
  if (actor.role !== 'referee' || current.status === previous.status) return;
  await addLeagueParticipant(transaction, actor.userId, current.leagueId);
}
