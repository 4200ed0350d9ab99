import type { EndpointResponse, KnockoutPlan, League, previewKnockoutEndpoint } from '@league/api';
import {
  computeBracket,
  LIMITS,
  planTies,
  seedFromTables,
  type Entrant,
  type PlannedTie,
} from '@league/domain';
import type { Context } from '../../context';
import type { Database } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireOrganizer } from '../access/league-access';
import { getLeague } from '../leagues/get-league';
import { listStandingsTables } from '../standings/list-standings-tables';
import { serializeBracket } from './serialize-bracket';

interface PlannedKnockout {
  entrants: Entrant[];
  ties: PlannedTie[];
  firstRound: number;
  unconfirmedMatchCount: number;
}

async function listSeededTeamIds(
  database: Database,
  league: League,
  { teamIds, teamCount }: KnockoutPlan,
): Promise<string[]> {
  const activeIds = league.teams.filter((team) => !team.isWithdrawn).map((team) => team.id);
  const unknownId = teamIds?.find((teamId) => !activeIds.includes(teamId));
  if (unknownId) {
    const message = `teamIds holds ${unknownId}, which is not an active team of league ${league.id}`;
    throw new RequestError('team_not_in_league', message);
  }
  if (teamCount > activeIds.length) {
    const message = `teamCount is ${teamCount}, and the league has ${activeIds.length} active teams`;
    throw new RequestError('invalid_input', message);
  }
  return teamIds ?? seedFromTables(await listStandingsTables(database, league.id), teamCount);
}

export async function planKnockout(
  database: Database,
  league: League,
  plan: KnockoutPlan,
): Promise<PlannedKnockout> {
  const teamIds = await listSeededTeamIds(database, league, plan);
  const { lastRound, unconfirmedMatchCount } = await database
    .selectFrom('matches')
    .select(({ fn }) => [
      fn.max<number | null>('round').as('lastRound'),
      fn
        .countAll<number>()
        .filterWhere('status', 'not in', ['confirmed', 'cancelled'])
        .as('unconfirmedMatchCount'),
    ])
    .where('leagueId', '=', league.id)
    .where('knockoutTieId', 'is', null)
    .executeTakeFirstOrThrow();
  const firstRound = (lastRound ?? 0) + 1;
  const { halfLengthMinutes } = league;
  const ties = planTies({ ...plan, entrantCount: teamIds.length, firstRound, halfLengthMinutes });
  if (ties.some((tie) => tie.legs.some((leg) => leg.round > LIMITS.round))) {
    throw new RequestError('invalid_input', `rounds would pass round number ${LIMITS.round}`);
  }
  const entrants = teamIds.map((teamId, index) => ({ teamId, seed: index + 1, withdrawnAt: null }));
  return { entrants, ties, firstRound, unconfirmedMatchCount };
}

export async function previewKnockout(
  { database }: Context,
  userId: string,
  leagueId: string,
  plan: KnockoutPlan,
): Promise<EndpointResponse<typeof previewKnockoutEndpoint>> {
  await requireOrganizer(database, userId, leagueId);
  const league = await getLeague(database, leagueId);
  const { entrants, ties, unconfirmedMatchCount } = await planKnockout(database, league, plan);
  const unplayedTies = ties.map((tie) => ({ ...tie, matches: [] }));
  const bracket = serializeBracket(computeBracket(entrants, unplayedTies), league.teams);
  return { bracket, unconfirmedMatchCount };
}
