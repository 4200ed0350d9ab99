import type { Home } from '@league/api';
import { ENDED_STATUSES, IN_PLAY_STATUSES } from '@league/domain';
import dayjs from 'dayjs';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { anyOfIds } from '../../database/any-of-ids';
import { isResultDue, listMatchDetails, selectMatchSummaries } from '../matches/match-queries';

const LIVE_MATCH_LIMIT = 8;
const NEXT_MATCH_LIMIT = 5;
const RESULT_LIMIT = 5;
// A match stays in play when its referee never ends it.
const LIVE_TIMEOUT_HOURS = 12;
// A match stays scheduled while its referee records it offline.
const KICKOFF_GRACE_HOURS = 3;

interface FollowedIds {
  teamIds: string[];
  leagueIds: string[];
}

function isTeamMatch({ teamIds }: FollowedIds): Expression<SqlBool> {
  return sql`(home_team_id = ${anyOfIds(teamIds)} or away_team_id = ${anyOfIds(teamIds)})`;
}

function isLeagueMatch({ leagueIds }: FollowedIds): Expression<SqlBool> {
  return sql`matches.league_id = ${anyOfIds(leagueIds)}`;
}

export function listLiveMatches(
  { database, clock }: Context,
  followed: FollowedIds,
): Promise<Home['liveMatches']> {
  const activeSince = dayjs(clock.now()).subtract(LIVE_TIMEOUT_HOURS, 'hour').toISOString();
  return listMatchDetails(
    selectMatchSummaries(database)
      .where('status', 'in', IN_PLAY_STATUSES)
      .where((eb) => eb.or([isTeamMatch(followed), isLeagueMatch(followed)]))
      .where(sql`greatest(kickoff_at, last_referee_contact_at)`, '>', activeSince)
      .orderBy(isTeamMatch(followed), 'desc')
      .orderBy('matches.kickoffAt')
      .orderBy('matches.id')
      .limit(LIVE_MATCH_LIMIT),
  );
}

export function listNextMatches(
  { database, clock }: Context,
  followed: FollowedIds,
): Promise<Home['nextMatches']> {
  const earliestKickoffAt = dayjs(clock.now()).subtract(KICKOFF_GRACE_HOURS, 'hour').toISOString();
  const isUpcoming = sql<SqlBool>`status in ('scheduled', 'postponed') and kickoff_at > ${earliestKickoffAt}`;
  const isNextOfTeam = sql<SqlBool>`matches.id = any(array(
    select (
      select id from matches
      where (home_team_id = team_id or away_team_id = team_id) and ${isUpcoming}
        and status = 'scheduled'
      order by kickoff_at limit 1
    )
    from unnest(${followed.teamIds}::uuid[]) as team_id
  ))`;
  // Listed until its original kickoff, so that a player who missed the notification sees it.
  const isPostponedOfTeam = sql`status = 'postponed' and ${isTeamMatch(followed)}`;
  const isListedForTeam = sql<SqlBool>`(${isNextOfTeam} or ${isPostponedOfTeam})`;
  return selectMatchSummaries(database)
    .where(isUpcoming)
    .where(followed.teamIds.length > 0 ? isListedForTeam : isLeagueMatch(followed))
    .orderBy('matches.kickoffAt')
    .orderBy('matches.id')
    .limit(NEXT_MATCH_LIMIT)
    .execute();
}

export function listLatestResults(
  { database, clock }: Context,
  followed: FollowedIds,
): Promise<Home['latestResults']> {
  return selectMatchSummaries(database)
    .where('status', 'in', ENDED_STATUSES)
    .where(isResultDue(clock.now()))
    .where(followed.teamIds.length > 0 ? isTeamMatch(followed) : isLeagueMatch(followed))
    .orderBy('matches.kickoffAt', 'desc')
    .orderBy('matches.id')
    .limit(RESULT_LIMIT)
    .execute();
}
