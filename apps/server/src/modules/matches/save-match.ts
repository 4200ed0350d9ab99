import { computeMatchState, isPlayerEventType } from '@league/domain';
import type { Context } from '../../context';
import { notifyChange } from '../../database/change-channel';
import type { Transaction } from '../../database/database';
import { insertRows } from '../../database/insert-rows';
import type { LockedMatch, MatchChange, SaveRelatedMatch, StoredEvent } from './locked-match';
import { MATCH_CHANGE_HANDLERS } from './match-change-handlers';
import { removeOutdatedShootout } from './outdated-shootout';

interface MatchUpdate {
  previous: LockedMatch;
  /** `previous` with another status, outcome, schedule or list of events. */
  next: LockedMatch;
  actor: MatchChange['actor'];
}

function subtractEvents(
  events: readonly StoredEvent[],
  others: readonly StoredEvent[],
): StoredEvent[] {
  const otherIds = new Set(others.map((event) => event.id));
  return events.filter((event) => !otherIds.has(event.id));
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
  const { timeline, ...state } = computeMatchState(next, next);
  const current = { ...next, ...state, events: timeline, version, organizerVersion };
  return { previous, current, addedEvents, removedEvents, actor };
}

async function updateMatchRow(transaction: Transaction, match: LockedMatch): Promise<void> {
  const {
    id,
    events: _events,
    walkoverWinnerScore: _winnerScore,
    walkoverLoserScore: _loserScore,
    ...columns
  } = match;
  await transaction.updateTable('matches').set(columns).where('id', '=', id).execute();
}

/**
 * The one way to change a locked match. Stores added events, marks removed ones as deleted,
 * recomputes the score, increments the version, tells viewers and runs every change handler.
 */
export async function saveMatch(
  context: Context,
  transaction: Transaction,
  update: MatchUpdate,
): Promise<LockedMatch> {
  const change = computeMatchChange({
    ...update,
    next: await removeOutdatedShootout(transaction, update.next),
  });
  await insertRows(transaction, 'matchEvents', change.addedEvents);
  if (change.removedEvents.length > 0) {
    const removedIds = change.removedEvents.map((event) => event.id);
    await transaction
      .updateTable('matchEvents')
      .set({ isDeleted: true })
      .where('id', 'in', removedIds)
      .execute();
  }
  await updateMatchRow(transaction, change.current);
  await notifyChange(transaction, 'match_changed', change.current.id);
  const saveRelatedMatch: SaveRelatedMatch = (previous, next) =>
    saveMatch(context, transaction, { previous, next, actor: update.actor });
  for (const handleChange of MATCH_CHANGE_HANDLERS)
    await handleChange(context, transaction, change, saveRelatedMatch);
  return change.current;
}
