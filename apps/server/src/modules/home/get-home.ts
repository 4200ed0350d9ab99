import type { Home, HomePlayer } from '@league/api';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { addPlayerDiscipline } from '../discipline/player-discipline';
import { selectLeagueListings } from '../discovery/league-listings';
import { selectVisibleFollows } from '../follows/follows';
import { countUnreadNotifications } from '../notifications/user-notifications';
import { selectLeaguePlayers } from '../players/league-players';
import { isSeasonCurrent } from '../seasons/season-queries';
import { countGoalsByPlayerId } from '../standings/goal-counts';
import { selectTeamSummary } from '../teams/team-queries';
import { listLatestResults, listLiveMatches, listNextMatches } from './home-matches';

async function listFollowedTeams(database: Database, userId: string): Promise<Home['teams']> {
  const rows = await selectVisibleFollows(database, userId)
    .innerJoin('teams', 'teams.id', 'follows.teamId')
    .select([selectTeamSummary('teams').as('summary'), 'leagues.name as leagueName', 'season'])
    .where(isSeasonCurrent)
    .orderBy('leagues.createdAt', 'desc')
    .orderBy('teams.normalizedName')
    .execute();
  return rows.map(({ summary, ...league }) => ({ ...summary, ...league }));
}

function listFollowedLeagues(database: Database, userId: string): Promise<Home['leagues']> {
  return selectLeagueListings(database)
    .where('id', 'in', selectVisibleFollows(database, userId).select('targetId'))
    .where(isSeasonCurrent)
    .orderBy('createdAt', 'desc')
    .execute();
}

async function listOwnPlayers(database: Database, userId: string): Promise<HomePlayer[]> {
  const rows = await selectLeaguePlayers(database)
    .innerJoin('leagues', 'leagues.id', 'players.leagueId')
    .select(['leagues.timeZone', 'leagues.yellowsForSuspension'])
    .where('players.userId', '=', userId)
    .where('memberships.endedAt', 'is', null)
    .where(isSeasonCurrent)
    .orderBy('leagues.createdAt', 'desc')
    .execute();
  if (rows.length === 0) return [];
  const playerIds = rows.map((row) => row.playerId);
  const [players, goalCounts] = await Promise.all([
    addPlayerDiscipline(database, rows),
    countGoalsByPlayerId(database, playerIds),
  ]);
  return players.map(({ timeZone, yellowsForSuspension, ...player }) => ({
    ...player,
    goalCount: goalCounts.get(player.playerId) ?? 0,
    league: { timeZone, yellowsForSuspension },
  }));
}

/** A new season has no results yet, and its followers still expect those that ended the last. */
async function listPreviousSeasonResults(
  context: Context,
  userId: string,
): Promise<Home['latestResults']> {
  const follows = selectVisibleFollows(context.database, userId);
  const rows = await follows
    .select(['follows.leagueId', 'follows.teamId'])
    .where('follows.leagueId', 'in', follows.select('previousSeasonId').where(isSeasonCurrent))
    .execute();
  if (rows.length === 0) return [];
  return listLatestResults(context, {
    teamIds: rows.flatMap((row) => row.teamId ?? []),
    leagueIds: rows.map((row) => row.leagueId),
  });
}

async function getFollowedContent(
  context: Context,
  userId: string,
): Promise<Omit<Home, 'players' | 'unreadNotificationCount'>> {
  const [teams, leagues] = await Promise.all([
    listFollowedTeams(context.database, userId),
    listFollowedLeagues(context.database, userId),
  ]);
  const followed = {
    teamIds: teams.map((team) => team.id),
    leagueIds: leagues.map((league) => league.id),
  };
  const [liveMatches, nextMatches, currentResults] = await Promise.all([
    listLiveMatches(context, followed),
    listNextMatches(context, followed),
    listLatestResults(context, followed),
  ]);
  const latestResults =
    currentResults.length > 0 ? currentResults : await listPreviousSeasonResults(context, userId);
  return { liveMatches, nextMatches, latestResults, teams, leagues };
}

export async function getHome(context: Context, userId: string): Promise<Home> {
  const [followedContent, players, unreadNotificationCount] = await Promise.all([
    getFollowedContent(context, userId),
    listOwnPlayers(context.database, userId),
    countUnreadNotifications(context.database, userId),
  ]);
  return { ...followedContent, players, unreadNotificationCount };
}
