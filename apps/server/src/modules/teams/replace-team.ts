import { randomUUID } from 'node:crypto';
import type { EndpointBody, replaceTeamEndpoint } from '@league/api';
import { getAwardedScore } from '@league/domain';
import type { Context } from '../../context';
import { insertAuditEntry } from '../audit/audit-entries';
import { requireTeamNotSeeded } from '../knockout/seeded-teams';
import { applyMatchAction } from '../match-results/organizer-change';
import { removeScoreOverride } from '../match-results/score-changes';
import type { LockedMatch } from '../matches/locked-match';
import { saveMatch } from '../matches/save-match';
import { insertTeams } from './create-teams';
import { isMatchPending, lockTeamMatches } from './team-matches';
import { listTeams } from './team-queries';
import { changeTeamAsOrganizer, type TeamRow } from './team-transaction';
import { markTeamWithdrawn } from './withdraw-team';

/** Includes the future matches that an earlier withdrawal of `team` awarded or cancelled. */
function isMatchRemaining(
  match: LockedMatch,
  team: TeamRow,
  activeTeamIds: Set<string>,
  now: Date,
): boolean {
  if (isMatchPending(match)) return true;
  const isFuture = new Date(match.kickoffAt) > now;
  if (!team.isWithdrawn || !isFuture) return false;
  const hasOpponent = activeTeamIds.has(match.homeTeamId) || activeTeamIds.has(match.awayTeamId);
  const isAwarded = getAwardedScore(match.outcome, match) !== null;
  const isUnplayed = match.events.every((event) => event.type === 'score_override');
  return hasOpponent && isUnplayed && (isAwarded || match.status === 'cancelled');
}

function restoreMatch(match: LockedMatch): LockedMatch {
  if (isMatchPending(match)) return match;
  const cancelled = applyMatchAction(removeScoreOverride(match), 'annul');
  return applyMatchAction(cancelled, 'reschedule');
}

/** The new team starts without points or players, in the group of the team that it replaces. */
export function replaceTeam(
  context: Context,
  userId: string,
  teamId: string,
  { name, reason }: EndpointBody<typeof replaceTeamEndpoint>,
): Promise<{ id: string }> {
  return changeTeamAsOrganizer(context, userId, teamId, async (transaction, team) => {
    await requireTeamNotSeeded(transaction, teamId);
    const { leagueId, groupId } = team;
    const now = context.clock.now();
    const id = randomUUID();
    await insertTeams(transaction, leagueId, [{ id, name }], now);
    await transaction.updateTable('teams').set({ groupId }).where('id', '=', id).execute();
    await markTeamWithdrawn(transaction, teamId);

    const teams = await listTeams(transaction, leagueId);
    const activeTeamIds = new Set(teams.filter((row) => !row.isWithdrawn).map((row) => row.id));
    for (const match of await lockTeamMatches(transaction, teamId)) {
      if (!isMatchRemaining(match, team, activeTeamIds, now)) continue;
      const teamColumn = match.homeTeamId === teamId ? 'homeTeamId' : 'awayTeamId';
      await saveMatch(context, transaction, {
        previous: match,
        next: { ...restoreMatch(match), [teamColumn]: id },
        actor: { userId, role: 'organizer' },
      });
    }
    await insertAuditEntry(transaction, {
      leagueId,
      userId,
      action: 'team_replaced',
      teamId,
      reason,
      details: { replacementName: name },
    });
    return { id };
  });
}
