import {
  getMatchInterval,
  LIMITS,
  MATCH_STATUSES,
  type MatchStatus,
  type TimeInterval,
} from '@league/domain';
import { sql, type Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Database, Transaction } from '../../database/database';
import type { Matches } from '../../database/generated-types';
import { lockMatches, type MatchUpdate } from '../matches/locked-match';
import { saveMatches } from '../matches/save-match';
import { enqueueUpdateSummaries } from '../notifications/causes/schedule-causes';

// One round of the largest league.
const MAX_INDIVIDUAL_UPDATES = LIMITS.teamsPerLeague / 2;

const SCHEDULE_COLUMNS = [
  'groupId',
  'round',
  'homeTeamId',
  'awayTeamId',
  'kickoffAt',
  'venueId',
  'refereeId',
  'status',
] as const;

type ScheduleFields = Pick<Selectable<Matches>, (typeof SCHEDULE_COLUMNS)[number]>;

export interface ScheduleMatch extends ScheduleFields, TimeInterval {
  id: string;
  leagueId: string;
  knockoutTieId: string | null;
  hasConflict: boolean;
  /** The venue's name. */
  venue: string | null;
}

export interface ScheduleUpdate {
  match: ScheduleMatch;
  fields: Partial<ScheduleFields>;
}

/** The league's matches with one of `statuses`, by round and kickoff. */
export async function listScheduleMatches(
  database: Database,
  leagueId: string,
  statuses: readonly MatchStatus[] = MATCH_STATUSES,
): Promise<ScheduleMatch[]> {
  const rows = await database
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .leftJoin('venues', 'venues.id', 'matches.venueId')
    .select(SCHEDULE_COLUMNS)
    .select([
      'matches.id',
      'matches.leagueId',
      'knockoutTieId',
      'hasConflict',
      'halfLengthMinutes',
      'venues.name as venue',
    ])
    .where('matches.leagueId', '=', leagueId)
    .where('status', 'in', statuses)
    .orderBy('round')
    .orderBy('kickoffAt')
    .orderBy('matches.id')
    .execute();
  return rows.map((row) => {
    const { startMs, endMs } = getMatchInterval(row.kickoffAt, row.halfLengthMinutes);
    return { startMs, endMs, ...row };
  });
}

/**
 * A referee's kickoff takes no league lock, so the rows are locked before they are read. The league
 * lock alone holds the schedule of a confirmed match.
 */
export async function lockUnconfirmedMatches(
  transaction: Transaction,
  leagueId: string,
): Promise<void> {
  await transaction
    .selectFrom('matches')
    .select('id')
    .where('leagueId', '=', leagueId)
    .where('status', '<>', 'confirmed')
    .forNoKeyUpdate()
    .execute();
}

export async function lockScheduleMatches(
  transaction: Transaction,
  leagueId: string,
  statuses: readonly MatchStatus[] = MATCH_STATUSES,
): Promise<ScheduleMatch[]> {
  await lockUnconfirmedMatches(transaction, leagueId);
  return listScheduleMatches(transaction, leagueId, statuses);
}

function hasChanges({ match, fields }: ScheduleUpdate): boolean {
  return SCHEDULE_COLUMNS.some((column) => column in fields && fields[column] !== match[column]);
}

/** Sets `version` and `organizer_version` as `saveMatches` does. */
async function updateInBulk(transaction: Transaction, updates: ScheduleUpdate[]): Promise<void> {
  const changes = updates.map(({ match, fields }) => ({
    previous: match,
    current: { ...match, ...fields },
  }));
  const rows = changes.map((change) => change.current);
  await sql`
    update matches set
      group_id = next."groupId",
      round = next.round,
      home_team_id = next."homeTeamId",
      away_team_id = next."awayTeamId",
      kickoff_at = next."kickoffAt",
      venue_id = next."venueId",
      referee_id = next."refereeId",
      status = next.status,
      version = version + 1,
      organizer_version = case
        when (matches.status, home_team_id, away_team_id)
          <> (next.status, next."homeTeamId", next."awayTeamId") then version + 1
        else organizer_version
      end
    from json_to_recordset(${JSON.stringify(rows)}) as next(
      id uuid, "groupId" uuid, round integer, "homeTeamId" uuid, "awayTeamId" uuid,
      "kickoffAt" timestamptz, "venueId" uuid, "refereeId" uuid, status match_status
    )
    where matches.id = next.id
  `.execute(transaction);
  await enqueueUpdateSummaries(transaction, changes);
}

/**
 * Saves the updates that change a match from `lockScheduleMatches`. A few go through `saveMatches`
 * and its change handlers; for many, a summary notice replaces the handlers.
 */
export async function saveScheduleUpdates(
  context: Context,
  transaction: Transaction,
  userId: string,
  updates: ScheduleUpdate[],
): Promise<void> {
  const changes = updates.filter(hasChanges);
  if (changes.length > MAX_INDIVIDUAL_UPDATES) return updateInBulk(transaction, changes);
  const fieldsByMatchId = new Map(changes.map(({ match, fields }) => [match.id, fields]));
  const matches = await lockMatches(
    transaction,
    changes.map((change) => change.match),
  );
  const matchUpdates = matches.map((previous): MatchUpdate => ({
    previous,
    next: { ...previous, ...fieldsByMatchId.get(previous.id) },
    actor: { userId, role: 'organizer' },
  }));
  await saveMatches(context, transaction, matchUpdates);
}
