import type { Database, Transaction } from '../../database/database';
import { enqueueJob } from '../../jobs/job';
import { requireRemainingOrganizer } from '../leagues/league-roles';
import { deleteAccountJob } from './delete-account';
import { lockUserLeagues } from '../leagues/lock-user-leagues';

/** Part of the request, so that two organizers who ask at once cannot leave a league with none. */
async function removeOrganizerRoles(transaction: Transaction, userId: string): Promise<void> {
  const roles = await transaction
    .deleteFrom('leagueRoles')
    .where((eb) => eb.and({ userId, role: 'organizer' }))
    .returning('leagueId')
    .execute();
  for (const { leagueId } of roles) await requireRemainingOrganizer(transaction, leagueId);
}

/** A later sign-in with the address creates a new account, even before the job has run. */
async function removeEmail(transaction: Transaction, userId: string): Promise<void> {
  const email = transaction.selectFrom('users').select('email').where('id', '=', userId);
  await transaction.deleteFrom('signInCodes').where('email', '=', email).execute();
  // The column is required and unique. This value is no address, so no code can be sent to it.
  await transaction
    .updateTable('users')
    .set({ email: `deleted-${userId}` })
    .where('id', '=', userId)
    .execute();
}

/** Makes the account unreachable, and queues the job that deletes its data. */
export function requestAccountDeletion(database: Database, userId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockUserLeagues(transaction, userId);
    await removeOrganizerRoles(transaction, userId);
    await removeEmail(transaction, userId);
    await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
    await enqueueJob(transaction, deleteAccountJob, { userId });
  });
}
