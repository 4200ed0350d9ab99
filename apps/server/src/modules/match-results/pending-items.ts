import type { ReportInput } from '@league/api';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { StoredEvent } from '../matches/locked-match';

interface PendingEventItem {
  event: StoredEvent;
  playerName: string | null;
  incomingPlayerName: string | null;
}

export interface PendingItems {
  eventItems: PendingEventItem[];
  deletedEventIds: string[];
  latestReport: ReportInput | undefined;
}

/** A match's unresolved items. An event whose player was deleted since keeps only the number. */
export async function listPendingItems(database: Database, matchId: string): Promise<PendingItems> {
  const rows = await database
    .selectFrom('pendingSyncItems as items')
    .leftJoin('players', (join) => join.on('players.id', '=', sql`(event->>'playerId')::uuid`))
    .leftJoin('players as incoming', (join) =>
      join.on('incoming.id', '=', sql`(event->>'incomingPlayerId')::uuid`),
    )
    .leftJoin('matchEvents as stored', 'stored.id', 'items.itemId')
    .select([
      'items.itemId',
      'items.kind',
      'items.event',
      'items.report',
      'items.userId as recordedByUserId',
      'items.deviceId',
      'players.id as playerId',
      'players.displayName as playerName',
      'incoming.id as incomingPlayerId',
      'incoming.displayName as incomingPlayerName',
      'stored.id as storedEventId',
    ])
    .where('items.matchId', '=', matchId)
    .where('items.resolvedAt', 'is', null)
    .orderBy('items.id')
    .execute();

  const items: PendingItems = { eventItems: [], deletedEventIds: [], latestReport: undefined };
  for (const { playerId, incomingPlayerId, recordedByUserId, deviceId, ...row } of rows) {
    if (row.report) items.latestReport = row.report;
    else if (row.kind === 'tombstone') items.deletedEventIds.push(row.itemId);
    // A pending id that is also stored was deleted by an accepted tombstone, which is permanent.
    else if (row.event && !row.storedEventId) {
      items.eventItems.push({
        event: {
          ...row.event,
          playerId,
          incomingPlayerId,
          recordedByUserId,
          deviceId,
          isDeleted: false,
        },
        playerName: row.playerName,
        incomingPlayerName: row.incomingPlayerName,
      });
    }
  }
  return items;
}
