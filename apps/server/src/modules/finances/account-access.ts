import type { AccountKind } from '@league/domain';
import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/request-error';
import { hasLeagueRole, requireLeagueVisible, requireOrganizer } from '../access/league-access';
import { requireCaptainOrOrganizer } from '../access/team-access';

/** A team's or a referee's part of one league's ledger. */
export interface Account {
  kind: AccountKind;
  id: string;
  leagueId: string;
}

export type AccountReference =
  { kind: 'team'; id: string } | { kind: 'referee'; id: string; leagueId: string };

/** True for a current referee, and for a former one who has entries and may still be owed. */
export async function hasRefereeAccount(
  database: Database,
  leagueId: string,
  refereeId: string,
): Promise<boolean> {
  if (await hasLeagueRole(database, refereeId, leagueId, 'referee')) return true;
  const entry = await database
    .selectFrom('ledgerEntries')
    .select('id')
    .where((eb) => eb.and({ leagueId, refereeId }))
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

/** Organizers read every account, a captain their team's and a referee their own. */
export async function requireAccountAccess(
  database: Database,
  userId: string,
  reference: AccountReference,
): Promise<Account> {
  if (reference.kind === 'team') {
    const { leagueId } = await requireCaptainOrOrganizer(database, userId, reference.id);
    return { ...reference, leagueId };
  }
  const { id: refereeId, leagueId } = reference;
  if (refereeId === userId) await requireLeagueVisible(database, userId, leagueId);
  else await requireOrganizer(database, userId, leagueId);
  if (!(await hasRefereeAccount(database, leagueId, refereeId))) throw createNotFoundError();
  return reference;
}
