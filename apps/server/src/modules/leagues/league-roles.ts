import type { addLeagueRoleEndpoint, EndpointBody } from '@league/api';
import type { Context } from '../../context';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { upsertUser } from '../auth/users';
import { runLeagueTransaction } from './league-transaction';

export async function addLeagueRole(
  context: Context,
  userId: string,
  leagueId: string,
  { email, role, displayName }: EndpointBody<typeof addLeagueRoleEndpoint>,
): Promise<{ userId: string }> {
  await requireOrganizer(context.database, userId, leagueId);
  return runLeagueTransaction(context.database, leagueId, async (transaction) => {
    const staffUser = await upsertUser(transaction, email);
    const insertedRole = await transaction
      .insertInto('leagueRoles')
      .values({ leagueId, userId: staffUser.id, role, displayName })
      .onConflict((conflict) => conflict.doNothing())
      .returning('role')
      .executeTakeFirst();
    if (insertedRole) {
      await insertAuditEntry(transaction, {
        leagueId,
        userId,
        action: 'role_added',
        details: { role },
      });
    }
    return { userId: staffUser.id };
  });
}
