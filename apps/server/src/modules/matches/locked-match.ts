import { groupBy, type WalkoverRules } from '@league/domain';
import type { Selectable } from 'kysely';
import { anyOfIds } from '../../database/any-of-ids';
import type { Transaction } from '../../database/database';
import type { Matches, MatchEvents } from '../../database/generated-types';
import { createNotFoundError } from '../../http/request-error';

export type StoredEvent = Selectable<MatchEvents>;

/** A match row that the transaction has locked, with the events that count. */
export interface LockedMatch extends Selectable<Matches>, WalkoverRules {
  events: readonly StoredEvent[];
}

/** One saved change of a match. `current` holds the new version and the recomputed score. */
export interface MatchChange {
  previous: LockedMatch;
  current: LockedMatch;
  addedEvents: StoredEvent[];
  removedEvents: StoredEvent[];
  actor: { userId: string; role: 'referee' | 'organizer' };
}

export interface MatchUpdate {
  previous: LockedMatch;
  /** `previous` with another status, outcome, schedule or list of events. */
  next: LockedMatch;
  actor: MatchChange['actor'];
}

/** Saves another match as a consequence of a change, in the same transaction. */
export type SaveRelatedMatch = (update: MatchUpdate) => Promise<LockedMatch>;

/** Locks those of `rows` that exist, and returns them by kickoff. */
export async function lockMatches(
  transaction: Transaction,
  rows: readonly { id: string }[],
): Promise<LockedMatch[]> {
  if (rows.length === 0) return [];
  const anyMatchId = anyOfIds(rows.map((row) => row.id));
  const matches = await transaction
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .selectAll('matches')
    .select(['leagues.walkoverWinnerScore', 'leagues.walkoverLoserScore'])
    .where('matches.id', '=', anyMatchId)
    .orderBy('matches.kickoffAt')
    .forNoKeyUpdate('matches')
    .execute();
  // A second statement, because only a snapshot taken after the lock sees its last holder's events.
  const events = await transaction
    .selectFrom('matchEvents')
    .selectAll()
    .where('matchId', '=', anyMatchId)
    .where('isDeleted', '=', false)
    .orderBy('sequence')
    .execute();
  const eventsByMatchId = groupBy(events, (event) => event.matchId);
  return matches.map((match) => ({ events: eventsByMatchId.get(match.id) ?? [], ...match }));
}

export async function lockMatch(transaction: Transaction, id: string): Promise<LockedMatch> {
  const [match] = await lockMatches(transaction, [{ id }]);
  if (!match) throw createNotFoundError();
  return match;
}

/** False for a match that has no event, or only a score that an organizer entered. */
export function hasRecordedPlay(match: LockedMatch): boolean {
  return match.events.some((event) => event.type !== 'score_override');
}
