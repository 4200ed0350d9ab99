import {
  createKnockoutEndpoint,
  getPlayoffsEndpoint,
  listLeagueMatchesEndpoint,
  startNextSeasonEndpoint,
} from '@league/api';
import { DAY_MS, listRoundSizes } from '@league/domain';
import { createLeagueFixture, createTeamFixture } from './league-fixtures';
import { requestAsOrganizer } from './schedule-fixtures';
import { readLeagueResource } from './standings-fixtures';

function buildLeg(dayCount) {
  return {
    kickoffAt: new Date(Date.now() + dayCount * DAY_MS).toISOString(),
    venue: 'La Estación',
  };
}

/** Seeds `teams` in their order. `legCount` and `levelTieRule` apply to every round. */
export function buildKnockoutPlan(
  teams,
  { legCount = 1, levelTieRule = 'shootout', hasThirdPlace = false, ...fields } = {},
) {
  const rounds = listRoundSizes(teams.length).map((_, index) => ({
    legs: [buildLeg(14 * index + 1), buildLeg(14 * index + 8)].slice(0, legCount),
    isReseeded: false,
    levelTieRule,
  }));
  return {
    teamCount: teams.length,
    teamIds: teams.map((team) => team.id),
    rounds,
    thirdPlace: hasThirdPlace ? buildLeg(14 * (rounds.length - 1)) : null,
    resetsYellowsForKnockout: false,
    minKnockoutAppearances: 0,
    ...fields,
  };
}

/** Calls one of the `/leagues/:id/...` endpoints as the league's organizer. */
export function changeLeague(league, endpoint, body) {
  return requestAsOrganizer(league, endpoint, { body });
}

export async function createLeagueWithNamedTeams(app, teamNames, leagueOptions) {
  const league = await createLeagueFixture(app, leagueOptions);
  const teams = [];
  for (const name of teamNames) teams.push(await createTeamFixture(league, name));
  return { league, teams };
}

/** A knockout-only cup whose seed order is that of `teamNames`. */
export async function createCupFixture(app, teamNames, planOptions) {
  const { league, teams } = await createLeagueWithNamedTeams(app, teamNames);
  await changeLeague(league, createKnockoutEndpoint, buildKnockoutPlan(teams, planOptions));
  return { league, teams };
}

export async function getBracket(league) {
  return (await readLeagueResource(league, getPlayoffsEndpoint)).bracket;
}

/** The matches of `round` by kickoff, as the match fixture functions take them. */
export async function listRoundMatches(league, round) {
  const { items } = await league.organizer.api.request(listLeagueMatchesEndpoint, {
    params: { id: league.id },
    query: { round },
  });
  return items.map((match) => ({
    ...match,
    league,
    name: `${match.homeTeam.name} v ${match.awayTeam.name}`,
  }));
}

export async function startNextSeason(league) {
  return {
    ...league,
    ...(await changeLeague(league, startNextSeasonEndpoint, { season: '2027/28' })),
  };
}
