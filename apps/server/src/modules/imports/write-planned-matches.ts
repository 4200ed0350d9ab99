import { randomUUID } from 'node:crypto';
import { normalizeText, type ImportedMatchFields, type PlannedMatchRow } from '@league/domain';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { anyOfIds } from '../../database/any-of-ids';
import { insertRows } from '../../database/insert-rows';
import { reconcileMatchLedger } from '../finances/match-ledger';
import { getRoundRobinStageId } from '../leagues/get-league';
import type { ChangeScope } from '../match-results/organizer-change';
import { enqueueScheduleSummary } from '../notifications/causes/schedule-causes';
import { upsertVenues } from '../venues/upsert-venues';
import type { TeamLookup } from './import-steps';

export interface ImportScope extends ChangeScope {
  leagueId: string;
  reason: string;
  getTeam: TeamLookup;
}

interface MatchWrite extends ImportedMatchFields {
  id: string;
  venueId: string | null;
}

async function insertMatches(
  { transaction, leagueId, getTeam }: ImportScope,
  matches: MatchWrite[],
): Promise<void> {
  const stageId = await getRoundRobinStageId(transaction, leagueId);
  const rows = matches.map(({ homeTeamName, awayTeamName, venue: _venue, ...columns }) => {
    const { id: homeTeamId, groupId } = getTeam(homeTeamName);
    const { id: awayTeamId } = getTeam(awayTeamName);
    const hasScoreOverride = columns.status === 'confirmed';
    const eventColumns = { hasScoreOverride, eventCount: hasScoreOverride ? 1 : 0 };
    return { ...columns, ...eventColumns, leagueId, stageId, groupId, homeTeamId, awayTeamId };
  });
  await insertRows(transaction, 'matches', rows);
}

async function updateMatches({ transaction }: ImportScope, matches: MatchWrite[]): Promise<void> {
  await sql`
    update matches set
      round = changed.round,
      kickoff_at = changed."kickoffAt",
      venue_id = changed."venueId",
      status = changed.status,
      outcome = changed.outcome,
      home_score = changed."homeScore",
      away_score = changed."awayScore",
      has_score_override = (changed.status = 'confirmed'),
      event_count = event_count + (changed.status = 'confirmed')::integer,
      version = version + 1,
      organizer_version =
        case when matches.status = changed.status then organizer_version else version + 1 end
    from json_to_recordset(${JSON.stringify(matches)}) as changed (
      id uuid, round integer, "kickoffAt" timestamptz, "venueId" uuid,
      status match_status, outcome match_outcome, "homeScore" integer, "awayScore" integer
    )
    where matches.id = changed.id
  `.execute(transaction);
}

/** Backs each match's stored score with the event that `setScoreOverride` would append. */
async function insertScoreOverrides(
  { transaction, userId, now, reason }: ImportScope,
  matchIds: string[],
): Promise<void> {
  await sql`
    insert into match_events (
      id, match_id, sequence, type, period, minute, added_minute, home_score, away_score, reason,
      source, is_retroactive, is_deleted, recorded_by_user_id, device_id, created_at, occurred_at
    )
    select
      gen_random_uuid(), id, event_count, 'score_override', 2, 0, 0, home_score, away_score, ${reason},
      'organizer', true, false, ${userId}, '', ${now}, ${now}
    from matches where id = ${anyOfIds(matchIds)}
  `.execute(transaction);
}

async function announceUpcomingMatches(
  { transaction, leagueId, now }: ImportScope,
  matchIds: string[],
): Promise<void> {
  const matches = await transaction
    .selectFrom('matches')
    .select(['homeTeamId', 'awayTeamId', 'refereeId'])
    .where('id', '=', anyOfIds(matchIds))
    .where('kickoffAt', '>', now.toISOString())
    .execute();
  await enqueueScheduleSummary(transaction, leagueId, matches);
}

/**
 * The set-based equivalent of `saveMatch`, which would take minutes for 10,000 rows. The caller's
 * league lock already tells viewers to reload.
 */
export async function writePlannedMatches(
  context: Context,
  scope: ImportScope,
  rows: PlannedMatchRow[],
): Promise<void> {
  const { transaction, leagueId } = scope;
  const newMatches = rows
    .filter((row) => row.action === 'create')
    .map((row) => ({ ...row.match, id: randomUUID() }));
  const changedMatches = rows.filter((row) => row.action === 'update').map((row) => row.match);
  const matches = [...newMatches, ...changedMatches];

  const venueNames = matches.flatMap((match) => match.venue ?? []);
  const venueIds = await upsertVenues(transaction, leagueId, venueNames);
  const addVenueId = (match: (typeof matches)[number]): MatchWrite => ({
    ...match,
    venueId: match.venue === null ? null : (venueIds.get(normalizeText(match.venue)) ?? null),
  });
  await insertMatches(scope, newMatches.map(addVenueId));
  await updateMatches(scope, changedMatches.map(addVenueId));

  const confirmedIds = matches.filter(({ status }) => status === 'confirmed').map(({ id }) => id);
  await insertScoreOverrides(scope, confirmedIds);
  await reconcileMatchLedger(context, transaction, leagueId, confirmedIds);
  const matchIds = matches.map(({ id }) => id);
  await announceUpcomingMatches(scope, matchIds);
}
