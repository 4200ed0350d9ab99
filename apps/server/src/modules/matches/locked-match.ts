import type { WalkoverRules } from '@league/domain';
import type { Selectable } from 'kysely';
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

/** Saves another match as a consequence of a change, with the same transaction and actor. */
export type SaveRelatedMatch = (previous: LockedMatch, next: LockedMatch) => Promise<LockedMatch>;

export async function lockMatch(transaction: Transaction, matchId: string): Promise<LockedMatch> {
  const match = await transaction
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .selectAll('matches')
    .select(['leagues.walkoverWinnerScore', 'leagues.walkoverLoserScore'])
    .where('matches.id', '=', matchId)
    .forNoKeyUpdate('matches')
    .executeTakeFirstOrThrow(createNotFoundError);
  // A second statement, because only a snapshot taken after the lock sees its last holder's events.
  const events = await transaction
    .selectFrom('matchEvents')
    .selectAll()
    .where('matchId', '=', matchId)
    .where('isDeleted', '=', false)
    .orderBy('sequence')
    .execute();
  return { ...match, events };
}
