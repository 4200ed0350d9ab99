import type { MatchDetail, MatchEvent, MatchSummary } from '@league/api';
import { AWARDED_OUTCOMES, sortTimeline } from '@league/domain';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/generated-types';
import { createNotFoundError } from '../../http/request-error';
import { selectLeagueUserName } from '../leagues/league-participants';
import { selectTeamSummary } from '../teams/team-queries';

type MatchQuery<Row> = SelectQueryBuilder<DB, 'matches' | 'leagues', Row>;

const leagueColumn = sql<MatchSummary['league']>`json_build_object(
  'id', leagues.id,
  'name', leagues.name,
  'isPublic', leagues.is_public,
  'timeZone', leagues.time_zone,
  'halfLengthMinutes', leagues.half_length_minutes,
  'walkoverWinnerScore', leagues.walkover_winner_score,
  'walkoverLoserScore', leagues.walkover_loser_score
)`;

const venueColumn = sql<MatchSummary['venue']>`(
  select json_build_object('id', id, 'name', name, 'address', address)
  from venues where venues.id = matches.venue_id
)`;

/** Selects the referee of a row of `tableName`, under the name that its league knows. */
export function selectRefereeSummary(
  tableName: 'matches' | 'ledgerEntries',
): RawBuilder<MatchSummary['referee']> {
  const id = sql.ref<string>(`${tableName}.refereeId`);
  const displayName = selectLeagueUserName(sql.ref(`${tableName}.leagueId`), id);
  return sql`case when ${id} is not null
    then json_build_object('id', ${id}, 'displayName', ${displayName})
  end`;
}

export const knockoutColumn = sql<MatchSummary['knockout']>`(
  select json_build_object(
    'teamCount', team_count, 'isThirdPlace', is_third_place,
    'leg', matches.leg, 'legCount', leg_count, 'levelTieRule', level_tie_rule
  )
  from knockout_ties where knockout_ties.id = matches.knockout_tie_id
)`;

// Part of the match's own statement, so that score and events come from one snapshot.
const eventsColumn = sql<MatchEvent[]>`(
  select coalesce(json_agg(event), '[]') from (
    select
      id, type, period, minute, added_minute, sequence, team_id, shirt_number, shirt_number_in,
      player_id, incoming_player_id, home_score, away_score, reason, source, created_at, occurred_at,
      (select display_name from players where players.id = player_id) as player_name,
      (select display_name from players where players.id = incoming_player_id) as incoming_player_name
    from match_events where match_id = matches.id and not is_deleted
  ) as event
)`;

function selectTeamColumn(
  idColumn: 'matches.homeTeamId' | 'matches.awayTeamId',
): RawBuilder<MatchSummary['homeTeam']> {
  return sql`(select ${selectTeamSummary('teams')} from teams where teams.id = ${sql.ref(idColumn)})`;
}

/** An SQL condition on a `matches` row: false for a walkover whose kickoff is after `now`. */
export function isResultDue(now: Date): RawBuilder<boolean> {
  return sql`(matches.outcome <> all(${AWARDED_OUTCOMES}) or matches.kickoff_at <= ${now})`;
}

/** Every list of matches starts from this query and adds its own filter and order. */
export function selectMatchSummaries(database: Database): MatchQuery<MatchSummary> {
  return database
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'matches.leagueId')
    .select([
      'matches.id',
      'matches.stageId',
      'matches.groupId',
      'matches.round',
      'matches.kickoffAt',
      'matches.status',
      'matches.outcome',
      'matches.homeScore',
      'matches.awayScore',
      'matches.homeShootoutScore',
      'matches.awayShootoutScore',
      'matches.hasScoreOverride',
      'matches.period',
      'matches.periodStartedAt',
      'matches.lastRefereeContactAt',
      'matches.hasConflict',
      'matches.version',
      selectTeamColumn('matches.homeTeamId').as('homeTeam'),
      selectTeamColumn('matches.awayTeamId').as('awayTeam'),
      leagueColumn.as('league'),
      venueColumn.as('venue'),
      selectRefereeSummary('matches').as('referee'),
      knockoutColumn.as('knockout'),
    ]);
}

// Instants inside a JSON column arrive with the session's UTC offset instead of `Z`.
function normalizeInstants(event: MatchEvent): MatchEvent {
  return {
    ...event,
    createdAt: new Date(event.createdAt).toISOString(),
    occurredAt: new Date(event.occurredAt).toISOString(),
  };
}

/** Runs a `selectMatchSummaries` query and adds each match's timeline. */
export async function listMatchDetails(query: MatchQuery<MatchSummary>): Promise<MatchDetail[]> {
  const matches = await query.select(eventsColumn.as('events')).execute();
  return matches.map((match) => ({
    ...match,
    events: sortTimeline(match.events.map(normalizeInstants)),
  }));
}

export async function findMatchDetail(
  database: Database,
  matchId: string,
): Promise<MatchDetail | undefined> {
  const [match] = await listMatchDetails(
    selectMatchSummaries(database).where('matches.id', '=', matchId),
  );
  return match;
}

export async function getMatchDetail(database: Database, matchId: string): Promise<MatchDetail> {
  const match = await findMatchDetail(database, matchId);
  if (!match) throw createNotFoundError();
  return match;
}
