import type { addLeagueRoleEndpoint, EndpointBody, StaffMember } from '@league/api';
import { UPCOMING_STATUSES, type LeagueRole } from '@league/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { createNotFoundError, RequestError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { insertAuditEntry } from '../audit/audit-entries';
import { upsertUser } from '../auth/users';
import { selectLeagueUserName } from './league-participants';
import { runLeagueTransaction } from './league-transaction';
import { enqueueRoleMail } from './role-mail';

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
        details: { role, subjectUserId: staffUser.id },
      });
      const addedRole = { leagueId, userId: staffUser.id, role, organizerId: userId };
      await enqueueRoleMail(transaction, addedRole, context.clock.now());
    }
    return { userId: staffUser.id };
  });
}

/** By name. Includes email addresses, which only the league's organizers may see. */
export function selectStaff(
  database: Database,
  leagueId: string,
  role?: LeagueRole,
): SelectQueryBuilder<
  DB,
  'leagueRoles' | 'users',
  Omit<StaffMember, 'matchCount' | 'unplayedMatchCount'>
> {
  const displayName = selectLeagueUserName(leagueId, sql.ref('users.id'));
  const query = database
    .selectFrom('leagueRoles')
    .innerJoin('users', 'users.id', 'leagueRoles.userId')
    .select([
      'leagueRoles.userId',
      'leagueRoles.role',
      'users.email',
      displayName.as('displayName'),
    ])
    .where('leagueRoles.leagueId', '=', leagueId)
    .orderBy(sql`lower(coalesce(${displayName}, users.email))`)
    .orderBy('leagueRoles.role');
  return role ? query.where('leagueRoles.role', '=', role) : query;
}

export function listStaff(
  database: Database,
  leagueId: string,
  role?: LeagueRole,
): Promise<StaffMember[]> {
  return selectStaff(database, leagueId, role)
    .select((eb) => {
      const matchCount = eb
        .selectFrom('matches')
        .select(eb.fn.countAll<number>().as('count'))
        .where('matches.leagueId', '=', leagueId)
        .whereRef('matches.refereeId', '=', 'users.id');
      return [
        matchCount.where('status', '<>', 'cancelled').$asScalar().as('matchCount'),
        matchCount.where('status', 'in', UPCOMING_STATUSES).$asScalar().as('unplayedMatchCount'),
      ];
    })
    .execute();
}

export async function requireRemainingOrganizer(
  database: Database,
  leagueId: string,
): Promise<void> {
  const organizers = await listStaff(database, leagueId, 'organizer');
  if (organizers.length === 0) {
    throw new RequestError('last_organizer', `league ${leagueId} must keep one organizer`);
  }
}

async function unassignUnplayedMatches(
  database: Database,
  leagueId: string,
  refereeId: string,
): Promise<void> {
  await database
    .updateTable('matches')
    .set((eb) => ({ refereeId: null, version: eb('version', '+', 1) }))
    .where((eb) => eb.and({ leagueId, refereeId }))
    .where('status', 'in', ['scheduled', 'postponed', 'cancelled'])
    .execute();
}

export async function removeLeagueRole(
  context: Context,
  userId: string,
  leagueId: string,
  staffRole: { userId: string; role: LeagueRole },
): Promise<void> {
  await requireOrganizer(context.database, userId, leagueId);
  const { role } = staffRole;
  await runLeagueTransaction(context.database, leagueId, async (transaction) => {
    await transaction
      .deleteFrom('leagueRoles')
      .where((eb) => eb.and({ leagueId, ...staffRole }))
      .returning('role')
      .executeTakeFirstOrThrow(createNotFoundError);
    if (role === 'organizer') await requireRemainingOrganizer(transaction, leagueId);
    else await unassignUnplayedMatches(transaction, leagueId, staffRole.userId);
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'role_removed',
      details: { role, subjectUserId: staffRole.userId },
    });
  });
}
