import type { MatchSummary, TeamSummary } from '@league/api';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { DB, NotificationCauses } from '../../database/generated-types';
import { knockoutColumn } from '../matches/match-queries';
import { selectTeamSummary } from '../teams/team-queries';

interface CauseMatch extends Pick<MatchSummary, 'round' | 'knockout'> {
  homeTeamName: string;
  awayTeamName: string;
  venueName: string | null;
}

/** A cause with the current names of what it refers to. */
export interface CauseRow extends Selectable<NotificationCauses> {
  leagueName: string;
  timeZone: string;
  yellowsForSuspension: number;
  match: CauseMatch | null;
  team: TeamSummary | null;
  playerName: string | null;
}

const matchColumn = sql<CauseRow['match']>`(
  select json_build_object(
    'homeTeamName', (select name from teams where id = matches.home_team_id),
    'awayTeamName', (select name from teams where id = matches.away_team_id),
    'venueName', (select name from venues where id = matches.venue_id),
    'round', matches.round, 'knockout', ${knockoutColumn}
  )
  from matches where matches.id = notification_causes.match_id
)`;

const teamColumn = sql<CauseRow['team']>`(
  select ${selectTeamSummary('teams')} from teams where teams.id = notification_causes.team_id
)`;

const playerNameColumn = sql<string | null>`(
  select display_name from players where players.id = notification_causes.player_id
)`;

export function selectCauses(
  database: Database,
): SelectQueryBuilder<DB, 'notificationCauses' | 'leagues', CauseRow> {
  return database
    .selectFrom('notificationCauses')
    .innerJoin('leagues', 'leagues.id', 'notificationCauses.leagueId')
    .selectAll('notificationCauses')
    .select([
      'leagues.name as leagueName',
      'leagues.timeZone',
      'leagues.yellowsForSuspension',
      matchColumn.as('match'),
      teamColumn.as('team'),
      playerNameColumn.as('playerName'),
    ]);
}
