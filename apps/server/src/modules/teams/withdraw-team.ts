import type { EndpointBody, withdrawTeamEndpoint } from '@league/api';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { insertAuditEntry } from '../audit/audit-entries';
import { markSeedWithdrawn } from '../knockout/seeded-teams';
import {
  applyMatchAction,
  saveOrganizerChange,
  type OrganizerChange,
} from '../match-results/organizer-change';
import { createResultChange } from '../match-results/score-changes';
import type { LockedMatch } from '../matches/locked-match';
import { isMatchPending, lockTeamMatches } from './team-matches';
import { requireTeamNotWithdrawn } from './team-queries';
import { changeTeamAsOrganizer } from './team-transaction';

type Withdrawal = EndpointBody<typeof withdrawTeamEndpoint>;

function createWalkoverChange(withdrawnTeamId: string, reason: string): OrganizerChange {
  return {
    action: 'result_entered',
    reason,
    async getNextMatch(match, scope) {
      const outcome = match.homeTeamId === withdrawnTeamId ? 'away_walkover' : 'home_walkover';
      // 0-0 selects the league's walkover score.
      const result = createResultChange({ outcome, homeScore: 0, awayScore: 0, reason });
      const reported = await result.getNextMatch(match, scope);
      return reported.hasConflict ? reported : applyMatchAction(reported, 'confirm');
    },
  };
}

function createAnnulChange(reason: string): OrganizerChange {
  return {
    action: 'match_cancelled',
    reason,
    getNextMatch: (match) => applyMatchAction(match, 'annul'),
  };
}

function selectMatchChange(
  match: LockedMatch,
  teamId: string,
  { results, reason }: Withdrawal,
): OrganizerChange | null {
  if (match.status === 'cancelled') return null;
  // A knockout tie needs a winner, so its matches are never annulled.
  if (results === 'annul' && match.knockoutTieId === null) return createAnnulChange(reason);
  return isMatchPending(match) ? createWalkoverChange(teamId, reason) : null;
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
    await markSeedWithdrawn(transaction, teamId, context.clock.now());
    for (const match of await lockTeamMatches(transaction, teamId)) {
      const change = selectMatchChange(match, teamId, withdrawal);
      if (!change) continue;
      await saveOrganizerChange(context, transaction, { userId, matchId: match.id }, change);
    }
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
