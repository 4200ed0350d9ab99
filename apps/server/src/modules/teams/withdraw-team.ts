import type { EndpointBody, withdrawTeamEndpoint } from '@league/api';
import { isMatchUpcoming } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { insertAuditEntry } from '../audit/audit-entries';
import { markSeedWithdrawn } from '../knockout/seeded-teams';
import {
  applyMatchAction,
  saveOrganizerChanges,
  type OrganizerChange,
} from '../match-results/organizer-change';
import type { LockedMatch } from '../matches/locked-match';
import { createAwardChange, isSettledInAdvance } from './awarded-matches';
import { lockTeamMatches } from './team-matches';
import { listWithdrawnTeamIds, requireTeamNotWithdrawn } from './team-queries';
import { changeTeamAsOrganizer } from './team-transaction';

type Withdrawal = EndpointBody<typeof withdrawTeamEndpoint>;

function createAnnulChange(reason: string): OrganizerChange {
  return {
    action: 'match_cancelled',
    reason,
    getNextMatch: (match) => applyMatchAction(match, 'annul'),
  };
}

function selectMatchChange(
  match: LockedMatch,
  { results, reason }: Withdrawal,
  withdrawnTeamIds: Set<string>,
  now: Date,
): OrganizerChange | null {
  if (match.status === 'cancelled') return null;
  // A knockout tie needs a winner, so its matches are never annulled or awarded again.
  if (match.knockoutTieId === null) {
    if (results === 'annul') return createAnnulChange(reason);
    // The opponent withdrew earlier, so the walkover becomes a double forfeit.
    if (match.isAwardedByWithdrawal && isSettledInAdvance(match, now)) {
      return createAwardChange(withdrawnTeamIds, reason);
    }
  }
  return isMatchUpcoming(match.status) ? createAwardChange(withdrawnTeamIds, reason) : null;
}

export async function markTeamWithdrawn(transaction: Transaction, teamId: string): Promise<void> {
  await transaction
    .updateTable('teams')
    .set({ isWithdrawn: true })
    .where('id', '=', teamId)
    .execute();
  await transaction
    .updateTable('invites')
    .set({ isRevoked: true })
    .where('teamId', '=', teamId)
    .execute();
}

export function withdrawTeam(
  context: Context,
  userId: string,
  teamId: string,
  withdrawal: Withdrawal,
): Promise<void> {
  return changeTeamAsOrganizer(context, userId, teamId, async (transaction, { leagueId }) => {
    await requireTeamNotWithdrawn(transaction, teamId);
    await markTeamWithdrawn(transaction, teamId);
    const now = context.clock.now();
    await markSeedWithdrawn(transaction, teamId, now);
    const withdrawnTeamIds = await listWithdrawnTeamIds(transaction, leagueId);
    const items = (await lockTeamMatches(transaction, teamId)).flatMap((match) => {
      const change = selectMatchChange(match, withdrawal, withdrawnTeamIds, now);
      return change ? { match, change } : [];
    });
    await saveOrganizerChanges(context, transaction, { userId, leagueId }, items);
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'team_withdrawn',
      teamId,
      reason: withdrawal.reason,
      details: { results: withdrawal.results },
    });
  });
}
