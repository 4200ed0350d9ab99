import { listLeagueMatchesEndpoint, publishScheduleEndpoint } from '@league/api';
import { createLeagueFixture, createTeamFixture } from './league-fixtures';
import { scheduleMatch } from './match-fixtures';

/** A league whose `teams` are named Team 1, Team 2 and so on. It has no matches. */
export async function createLeagueWithTeams(app, teamCount, leagueOptions = {}) {
  const league = await createLeagueFixture(app, leagueOptions);
  const teams = [];
  for (let number = 1; number <= teamCount; number++) {
    teams.push(await createTeamFixture(league, `Team ${number}`));
  }
  return { ...league, teams };
}

/** One leg on Sundays from 3 March 2047, with `slotCount` slots at 10:00 and 12:00. */
export function buildSchedulePlan({ slotCount = 2, ...fields } = {}) {
  const slots = Array.from({ length: slotCount }, (_, index) => ({
    weekday: 7,
    time: index % 2 === 0 ? '10:00' : '12:00',
    venue: `Campo ${Math.floor(index / 2) + 1}`,
  }));
  return { legCount: 1, startDate: '2047-03-01', slots, blackoutDates: [], ...fields };
}

/** Calls a `/leagues/:id/...` endpoint as the league's organizer. */
export function requestAsOrganizer(league, endpoint, { params, ...request } = {}) {
  return league.organizer.api.request(endpoint, {
    params: { id: league.id, ...params },
    ...request,
  });
}

export async function listMatches(league) {
  const { items } = await requestAsOrganizer(league, listLeagueMatchesEndpoint);
  return items;
}

/** Publishes a plan and returns the league's matches by kickoff. */
export async function publishSchedule(league, planFields = {}) {
  await requestAsOrganizer(league, publishScheduleEndpoint, {
    body: buildSchedulePlan(planFields),
  });
  return listMatches(league);
}

/** Sunday 3 March 2047 on one venue: Team 1 v Team 2 at 10:00, then Team 3 v Team 4 at 12:00. */
export async function createRoundFixture(app, secondMatchFields = {}) {
  const league = await createLeagueWithTeams(app, 5);
  const [first, second, third, fourth] = league.teams;
  await scheduleMatch(league, first, second, { kickoffAt: '2047-03-03T09:00:00Z' });
  await scheduleMatch(league, third, fourth, {
    kickoffAt: '2047-03-03T11:00:00Z',
    ...secondMatchFields,
  });
  return league;
}
