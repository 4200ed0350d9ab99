import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { createNotFoundError } from '../../http/request-error';

export interface PlayerRecord {
  id: string;
  leagueId: string;
  userId: string | null;
  displayName: string | null;
  photoUrl: string | null;
  /** The team of the active membership; null after the player left or was removed. */
  teamId: string | null;
}

export function selectPlayerRecords(
  database: Database,
): SelectQueryBuilder<DB, 'players', PlayerRecord> {
  return database
    .selectFrom('players')
    .select(['id', 'leagueId', 'userId', 'displayName', 'photoUrl'])
    .select((eb) =>
      eb
        .selectFrom('memberships')
        .select('teamId')
        .whereRef('playerId', '=', 'players.id')
        .where('endedAt', 'is', null)
        .as('teamId'),
    );
}

export function getPlayerRecord(database: Database, playerId: string): Promise<PlayerRecord> {
  return selectPlayerRecords(database)
    .where('id', '=', playerId)
    .executeTakeFirstOrThrow(createNotFoundError);
}
