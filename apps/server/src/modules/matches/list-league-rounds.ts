import type { EndpointResponse, League, LeagueRound, listLeagueRoundsEndpoint } from '@league/api';
import { findCurrentRound, groupBy, type MatchStatus } from '@league/domain';
import type { Context } from '../../context';
import { requireLeagueVisible } from '../access/league-access';
import { listTeams } from '../teams/team-queries';

interface MatchRow {
  kickoffAt: string;
  status: MatchStatus;
  homeTeamId: string;
  awayTeamId: string;
  leg: number;
  legCount: number | null;
  teamCount: number | null;
  isThirdPlace: boolean | null;
}

/** `matches` is sorted by kickoff and not empty. */
function summarizeRound(round: number, matches: MatchRow[], teams: League['teams']): LeagueRound {
  const [{ kickoffAt, teamCount, isThirdPlace, leg, legCount }] = matches as [MatchRow];
  const knockout =
    teamCount && legCount
      ? { teamCount, isThirdPlace: isThirdPlace === true, leg, legCount }
      : null;
  const playingTeamIds = new Set(matches.flatMap((match) => [match.homeTeamId, match.awayTeamId]));
  const idleTeams = teams.filter((team) => !team.isWithdrawn && !playingTeamIds.has(team.id));
  return {
    round,
    knockout,
    firstKickoffAt: kickoffAt,
    lastKickoffAt: matches.at(-1)?.kickoffAt ?? kickoffAt,
    matchCount: matches.filter((match) => match.status !== 'cancelled').length,
    confirmedCount: matches.filter((match) => match.status === 'confirmed').length,
    byeTeamIds: knockout ? [] : idleTeams.map((team) => team.id),
  };
}

export async function listLeagueRounds(
  { database, clock }: Context,
  userId: string | null,
  leagueId: string,
): Promise<EndpointResponse<typeof listLeagueRoundsEndpoint>> {
  await requireLeagueVisible(database, userId, leagueId);
  const [teams, matches] = await Promise.all([
    listTeams(database, leagueId),
    database
      .selectFrom('matches')
      .leftJoin('knockoutTies', 'knockoutTies.id', 'matches.knockoutTieId')
      .select([
        'matches.round',
        'matches.kickoffAt',
        'matches.status',
        'matches.homeTeamId',
        'matches.awayTeamId',
        'matches.leg',
        'knockoutTies.legCount',
        'knockoutTies.teamCount',
        'knockoutTies.isThirdPlace',
      ])
      .where('matches.leagueId', '=', leagueId)
      .orderBy('matches.round')
      .orderBy('matches.kickoffAt')
      .execute(),
  ]);
  const matchesByRound = [...groupBy(matches, (match) => match.round)];
  return {
    rounds: matchesByRound.map(([round, roundMatches]) =>
      summarizeRound(round, roundMatches, teams),
    ),
    currentRound: findCurrentRound(matches, clock.now().getTime()),
  };
}
