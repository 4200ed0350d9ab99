import { computeMatchState, isPlayerEventType, type WalkoverRules } from '@league/domain';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { anyOfIds } from '../../database/any-of-ids';
import { notifyChange } from '../../database/change-channel';
import type { Transaction } from '../../database/database';
import type { Matches } from '../../database/generated-types';
import { insertRows } from '../../database/insert-rows';
import { updateRows } from '../../database/update-rows';
import type {
  LockedMatch,
  MatchChange,
  MatchUpdate,
  SaveRelatedMatch,
  StoredEvent,
} from './locked-match';
import { MATCH_CHANGE_HANDLERS } from './match-change-handlers';
import { removeOutdatedShootout } from './outdated-shootout';

function subtractEvents(
  events: readonly StoredEvent[],
  others: readonly StoredEvent[],
): StoredEvent[] {
  const otherIds = new Set(others.map((event) => event.id));
  return events.filter((event) => !otherIds.has(event.id));
}

/** A knockout walkover keeps its score when the league's rule changes, because it decided a tie. */
function getWalkoverRules(match: LockedMatch): WalkoverRules {
  const { outcome, homeScore, awayScore } = match;
  const isWalkover = outcome === 'home_walkover' || outcome === 'away_walkover';
  if (match.knockoutTieId === null || !isWalkover || match.hasScoreOverride) return match;
  return {
    walkoverWinnerScore: Math.max(homeScore, awayScore),
    walkoverLoserScore: Math.min(homeScore, awayScore),
  };
}

function computeMatchChange({ previous, next, actor }: MatchUpdate): MatchChange {
  const addedEvents = subtractEvents(next.events, previous.events);
  const removedEvents = subtractEvents(previous.events, next.events);
  const changesRecord =
    next.status !== previous.status ||
    next.homeTeamId !== previous.homeTeamId ||
    next.awayTeamId !== previous.awayTeamId ||
    [...addedEvents, ...removedEvents].some((event) => isPlayerEventType(event.type));
  const version = previous.version + 1;
  const organizerVersion =
    actor.role === 'organizer' && changesRecord ? version : previous.organizerVersion;
  const { timeline, ...state } = computeMatchState(next, getWalkoverRules(previous));
  const current = { ...next, ...state, events: timeline, version, organizerVersion };
  return { previous, current, addedEvents, removedEvents, actor };
}

function toMatchRow(match: LockedMatch): Selectable<Matches> {
  const {
    events: _events,
    walkoverWinnerScore: _winnerScore,
    walkoverLoserScore: _loserScore,
    ...row
  } = match;
  return row;
}

async function writeEvents(transaction: Transaction, changes: MatchChange[]): Promise<void> {
  const addedEvents = changes.flatMap((change) => change.addedEvents);
  await insertRows(transaction, 'matchEvents', addedEvents);
  const removedIds = changes.flatMap((change) => change.removedEvents).map((event) => event.id);
  if (removedIds.length === 0) return;
  await transaction
    .updateTable('matchEvents')
    .set({ isDeleted: true })
    .where('id', '=', anyOfIds(removedIds))
    .execute();
}

/**
 * The one way to change locked matches, which are distinct and of one league. Stores added events,
 * marks removed ones as deleted, recomputes scores, increments versions, tells viewers and runs
 * every change handler. Returns the saved matches in the order of `updates`.
 */
export async function saveMatches(
  context: Context,
  transaction: Transaction,
  updates: MatchUpdate[],
): Promise<LockedMatch[]> {
  if (updates.length === 0) return [];
  const changes: MatchChange[] = [];
  for (const update of updates) {
    const next = await removeOutdatedShootout(transaction, update.next);
    changes.push(computeMatchChange({ ...update, next }));
  }
  const matches = changes.map((change) => change.current);
  await writeEvents(transaction, changes);
  await updateRows(transaction, 'matches', matches.map(toMatchRow));
  await notifyChange(transaction, 'match_changed', ...matches.map((match) => match.id));
  const saveRelatedMatch: SaveRelatedMatch = (update) => saveMatch(context, transaction, update);
  for (const handleChanges of MATCH_CHANGE_HANDLERS)
    await handleChanges(context, transaction, changes, saveRelatedMatch);
  return matches;
}

export async function saveMatch(
  context: Context,
  transaction: Transaction,
  update: MatchUpdate,
): Promise<LockedMatch> {
  const [saved] = await saveMatches(context, transaction, [update]);
  return saved as LockedMatch;
}
