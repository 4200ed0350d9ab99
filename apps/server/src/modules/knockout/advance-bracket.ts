import { randomUUID } from 'node:crypto';
import { findTiePairing, getLegSides, getTeamIds, hasMatchStarted } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import { RequestError } from '../../http/request-error';
import {
  lockMatch,
  type LockedMatch,
  type MatchChange,
  type SaveRelatedMatch,
} from '../matches/locked-match';
import { createKnockoutCause } from '../notifications/causes/schedule-causes';
import { enqueueNotifications } from '../notifications/enqueue-notification';
import { loadBracket, type StoredTie } from './load-bracket';

/** Creates the matches of each tie that has both its teams for the first time. */
export async function insertTieMatches(
  transaction: Transaction,
  { leagueId, stageId }: { leagueId: string; stageId: string },
  ties: StoredTie[],
): Promise<void> {
  const rows = ties.flatMap((tie) => {
    const pairing = findTiePairing(tie);
    if (!pairing || tie.matches.length > 0) return [];
    return tie.legs.map(({ tieId, ...schedule }) => ({
      id: randomUUID(),
      version: 0,
      leagueId,
      stageId,
      knockoutTieId: tieId,
      ...schedule,
      ...getLegSides(pairing, schedule.leg, tie.legCount),
    }));
  });
  await insertRows(transaction, 'matches', rows);
  await enqueueNotifications(transaction, rows.map(createKnockoutCause));
}

/**
 * A match is cancelled while its tie lacks a team, and gets its status back once it has both. It is
 * never deleted, so it keeps its id, kickoff and referee, and an offline referee's events arrive.
 */
function alignMatchWithTie(match: LockedMatch, tie: StoredTie): LockedMatch {
  if (hasMatchStarted(match.status)) {
    throw new RequestError(
      'next_match_started',
      `match ${match.id} depends on this result and has started`,
    );
  }
  const pairing = findTiePairing(tie);
  if (!pairing) return { ...match, status: 'cancelled' };
  const hasSameTeams = pairing.every(({ teamId }) => getTeamIds(match).includes(teamId));
  const sides = hasSameTeams ? {} : getLegSides(pairing, match.leg, tie.legCount);
  return { ...match, ...sides, status: match.wasPostponed ? 'postponed' : 'scheduled' };
}

function listOutdatedMatches(tie: StoredTie): StoredTie['matches'] {
  return findTiePairing(tie)
    ? tie.matches.filter((match) => !tie.countedMatches.includes(match))
    : tie.matches.filter((match) => match.status !== 'cancelled');
}

function requireValidStatus({ id, status }: LockedMatch, tie: StoredTie): void {
  const hasPairing = findTiePairing(tie) !== null;
  if (hasPairing && status === 'cancelled') {
    throw new RequestError('tie_needs_winner', `knockout match ${id} cannot be cancelled`);
  }
  if (!hasPairing && status !== 'cancelled') {
    throw new RequestError('tie_lacks_teams', `the tie of match ${id} does not have two teams`);
  }
  if (tie.decidedBy === null && tie.matches.every((match) => match.status === 'confirmed')) {
    throw new RequestError(
      'shootout_required',
      `the tie of match ${id} is level, and its last leg has no shoot-out score`,
    );
  }
}

/** Only organizers, who hold the league lock, make these changes. */
function affectsBracket({ previous, current, addedEvents, removedEvents }: MatchChange): boolean {
  if (current.knockoutTieId === null) return false;
  if (previous.status === current.status)
    return current.status === 'confirmed' && addedEvents.length + removedEvents.length > 0;
  return [previous, current].some(({ status }) => status === 'confirmed' || status === 'cancelled');
}

/** Advances the winner of a confirmed tie, and withdraws that when one of its legs is reopened. */
export async function updateBracketOnMatchChange(
  _context: Context,
  transaction: Transaction,
  change: MatchChange,
  saveRelatedMatch: SaveRelatedMatch,
): Promise<void> {
  if (!affectsBracket(change)) return;
  const { previous, current, actor } = change;
  const ties = await loadBracket(transaction, current.stageId);
  const changedTie = ties.find((tie) => tie.id === current.knockoutTieId);
  if (changedTie) requireValidStatus(current, changedTie);
  if (previous.status !== 'confirmed' && current.status !== 'confirmed') return;

  await insertTieMatches(transaction, current, ties);
  for (const tie of ties) {
    for (const { id } of listOutdatedMatches(tie)) {
      const match = await lockMatch(transaction, id);
      await saveRelatedMatch({ previous: match, next: alignMatchWithTie(match, tie), actor });
    }
  }
}
