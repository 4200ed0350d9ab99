import { groupBy } from '@league/domain';
import type { ExecuteSql } from '../device/device';
import type { OutboxItem, StoredMatch, StoredMatches } from './stored-match';

/** Stored with each item, so that a later app version can convert the payloads it finds. */
const PAYLOAD_VERSION = 1;

interface RowKey {
  userId: string;
  matchId: string;
}
type MatchRow = RowKey & { content: string; isInAgenda: number; draft: string };
type ItemRow = RowKey & Omit<OutboxItem, 'payload'> & { payload: string };

/** The stored matches of everyone who has refereed on this phone, by user id. */
export async function selectStoredMatches(
  execute: ExecuteSql,
): Promise<Map<string, StoredMatches>> {
  const matchRows = await execute<MatchRow>(
    `select user_id as userId, match_id as matchId, content, is_in_agenda as isInAgenda, draft
     from stored_matches`,
  );
  const itemRows = await execute<ItemRow>(
    `select user_id as userId, match_id as matchId, sequence, kind, payload, status,
       result_version as resultVersion, error_code as errorCode
     from outbox_items order by sequence`,
  );
  const getRowKey = ({ userId, matchId }: RowKey): string => `${userId} ${matchId}`;
  const itemRowsByKey = groupBy(itemRows, getRowKey);

  const matchesByUserId = new Map<string, StoredMatches>();
  for (const row of matchRows) {
    const stored: StoredMatch = {
      match: JSON.parse(row.content),
      isInAgenda: row.isInAgenda === 1,
      draft: JSON.parse(row.draft),
      items: (itemRowsByKey.get(getRowKey(row)) ?? []).map(parseItemRow),
    };
    matchesByUserId.set(row.userId, { ...matchesByUserId.get(row.userId), [row.matchId]: stored });
  }
  return matchesByUserId;
}

function parseItemRow(row: ItemRow): OutboxItem {
  const { sequence, kind, status, resultVersion, errorCode } = row;
  return { sequence, kind, status, resultVersion, errorCode, payload: JSON.parse(row.payload) };
}

/** Writes the rows in which `next` differs from `previous`, compared by reference. */
export async function saveStoredMatch(
  execute: ExecuteSql,
  userId: string,
  previous: StoredMatch | undefined,
  next: StoredMatch,
): Promise<void> {
  const { match, isInAgenda, draft, items } = next;
  const key = [userId, match.id];
  if (match !== previous?.match || isInAgenda !== previous.isInAgenda || draft !== previous.draft) {
    await execute(
      `insert or replace into stored_matches
         (user_id, match_id, kickoff_at, content, is_in_agenda, draft)
       values (?, ?, ?, ?, ?, ?)`,
      [...key, match.kickoffAt, JSON.stringify(match), Number(isInAgenda), JSON.stringify(draft)],
    );
  }

  const previousItems = previous?.items ?? [];
  for (const { sequence } of previousItems.filter((item) => !items.includes(item))) {
    await execute('delete from outbox_items where user_id = ? and match_id = ? and sequence = ?', [
      ...key,
      sequence,
    ]);
  }
  for (const item of items.filter((candidate) => !previousItems.includes(candidate))) {
    const { sequence, kind, status, resultVersion, errorCode } = item;
    const payload = JSON.stringify(item.payload);
    await execute(
      `insert into outbox_items (user_id, match_id, sequence, kind, payload, payload_version,
         status, result_version, error_code)
       values (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [...key, sequence, kind, payload, PAYLOAD_VERSION, status, resultVersion, errorCode],
    );
  }
}

/**
 * Deletes matches from before `kickoffAt` that have left the agenda, if the server holds all their
 * items. An item in review never settles once its referee has lost access to the league.
 */
export async function deleteObsoleteMatches(execute: ExecuteSql, kickoffAt: string): Promise<void> {
  await execute(
    `delete from stored_matches
     where not is_in_agenda and kickoff_at < ?
       and (user_id, match_id) not in (
         select user_id, match_id from outbox_items where status in ('pending', 'failed')
       )`,
    [kickoffAt],
  );
  await execute(
    `delete from outbox_items
     where (user_id, match_id) not in (select user_id, match_id from stored_matches)`,
  );
}

export async function deleteUserMatches(execute: ExecuteSql, userId: string): Promise<void> {
  await execute('delete from outbox_items where user_id = ?', [userId]);
  await execute('delete from stored_matches where user_id = ?', [userId]);
}
