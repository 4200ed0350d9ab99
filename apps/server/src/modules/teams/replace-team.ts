import { randomUUID } from 'node:crypto';
import type { EndpointBody, replaceTeamEndpoint } from '@league/api';
import { isMatchUpcoming, listAbsentTeamIds } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { insertAuditEntry } from '../audit/audit-entries';
import { requireTeamNotSeeded } from '../knockout/seeded-teams';
import { applyMatchAction, saveOrganizerChanges } from '../match-results/organizer-change';
import { removeScoreOverride } from '../match-results/score-changes';
import type { LockedMatch, MatchUpdate } from '../matches/locked-match';
import { saveMatches } from '../matches/save-match';
import { createAwardChange, isSettledInAdvance } from './awarded-matches';
import { insertTeams } from './create-teams';
import { lockTeamMatches } from './team-matches';
import { listWithdrawnTeamIds } from './team-queries';
import { changeTeamAsOrganizer, type TeamRow } from './team-transaction';
import { markTeamWithdrawn } from './withdraw-team';

function getOpponentId(match: LockedMatch, teamId: string): string {
  return match.homeTeamId === teamId ? match.awayTeamId : match.homeTeamId;
}

/** Includes the future matches that were awarded, or that the withdrawal of `team` cancelled. */
function isMatchRemaining(
  match: LockedMatch,
  team: TeamRow,
  withdrawnTeamIds: Set<string>,
  now: Date,
): boolean {
  // A referee's items in review suggest that `team` played this match.
  if (match.hasConflict) return false;
  if (isMatchUpcoming(match.status)) return true;
  if (!isSettledInAdvance(match, now)) return false;
  if (match.status !== 'cancelled') return true;
  if (!team.isWithdrawn) return false;
  const opponentId = getOpponentId(match, team.id);
  return !withdrawnTeamIds.has(opponentId) || listAbsentTeamIds(match).includes(opponentId);
}

function restoreMatch(match: LockedMatch): LockedMatch {
  if (isMatchUpcoming(match.status)) return match;
  const cancelled = applyMatchAction(removeScoreOverride(match), 'annul');
  const scheduled = { ...applyMatchAction(cancelled, 'reschedule'), isAwardedByWithdrawal: false };
  return match.wasPostponed ? applyMatchAction(scheduled, 'postpone') : scheduled;
}

/** Returns the id of the new team, which joins the group of `team`. */
async function insertReplacement(
  transaction: Transaction,
  team: TeamRow,
  name: string,
  now: Date,
): Promise<string> {
  const { leagueId, groupId } = team;
  const id = randomUUID();
  await insertTeams(transaction, leagueId, [{ id, name }], now);
  await transaction.updateTable('teams').set({ groupId }).where('id', '=', id).execute();
  await transaction
    .updateTable('teams')
    .set({ replacementTeamId: id })
    .where('id', '=', team.id)
    .execute();
  return id;
}

/** The new team starts without points or players. */
export function replaceTeam(
  context: Context,
  userId: string,
  teamId: string,
  { name, reason }: EndpointBody<typeof replaceTeamEndpoint>,
): Promise<{ id: string }> {
  return changeTeamAsOrganizer(context, userId, teamId, async (transaction, team) => {
    if (team.replacementTeamId) {
      const message = `team ${teamId} was replaced by team ${team.replacementTeamId}`;
      throw new RequestError('team_already_replaced', message);
    }
    await requireTeamNotSeeded(transaction, teamId);
    const { leagueId } = team;
    const now = context.clock.now();
    const id = await insertReplacement(transaction, team, name, now);
    await markTeamWithdrawn(transaction, teamId);

    const withdrawnTeamIds = await listWithdrawnTeamIds(transaction, leagueId);
    const updates = (await lockTeamMatches(transaction, teamId))
      .filter((match) => isMatchRemaining(match, team, withdrawnTeamIds, now))
      .map((match): MatchUpdate => {
        const teamColumn = match.homeTeamId === teamId ? 'homeTeamId' : 'awayTeamId';
        const next = { ...restoreMatch(match), [teamColumn]: id };
        return { previous: match, next, actor: { userId, role: 'organizer' } };
      });
    const awards = (await saveMatches(context, transaction, updates))
      .filter((match) => withdrawnTeamIds.has(getOpponentId(match, id)))
      .map((match) => ({ match, change: createAwardChange(withdrawnTeamIds, reason) }));
    await saveOrganizerChanges(context, transaction, { userId, leagueId }, awards);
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
