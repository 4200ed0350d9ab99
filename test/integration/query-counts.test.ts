import * as api from '@league/api';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import {
  createLeagueWithTeams,
  publishSchedule,
  requestAsOrganizer,
} from '../support/schedule-fixtures';
import { createTestApp } from '../support/test-app';

const app = await createTestApp();
const reason = 'Committee decision';

function withdrawTeam(league, results) {
  const params = { id: league.teams[0].id };
  return requestAsOrganizer(league, api.withdrawTeamEndpoint, {
    params,
    body: { results, reason },
  });
}

const BULK_WRITES = [
  {
    name: 'shifting every round',
    write: (league) =>
      requestAsOrganizer(league, api.shiftRoundEndpoint, {
        params: { round: 1 },
        body: { dayCount: 7, includesLaterRounds: true },
      }),
  },
  {
    name: 'postponing a day',
    write: (league) =>
      requestAsOrganizer(league, api.postponeMatchEndpoint, {
        params: { id: league.matches[0].id },
        body: { reason, includesSameDay: true },
      }),
  },
  {
    name: 'assigning referees',
    write: (league) => requestAsOrganizer(league, api.assignRefereesEndpoint, { body: {} }),
  },
  {
    name: 'inviting every captain',
    write: (league) => requestAsOrganizer(league, api.createCaptainInvitesEndpoint),
  },
  {
    name: 'setting groups',
    write(league) {
      const groups = Array.from({ length: league.teams.length / 2 }, (_, index) => ({
        name: `Group ${index}`,
        teamIds: league.teams.slice(2 * index, 2 * index + 2).map((team) => team.id),
      }));
      return requestAsOrganizer(league, api.setGroupsEndpoint, { body: { groups } });
    },
  },
  { name: 'a withdrawal that awards matches', write: (league) => withdrawTeam(league, 'keep') },
  { name: 'a withdrawal that annuls matches', write: (league) => withdrawTeam(league, 'annul') },
  {
    name: 'replacing a team',
    write: (league) =>
      requestAsOrganizer(league, api.replaceTeamEndpoint, {
        params: { id: league.teams[0].id },
        body: { name: 'Replacement', reason },
      }),
  },
  {
    name: 'changing the walkover score',
    prepare: (league) => withdrawTeam(league, 'keep'),
    write: (league) =>
      requestAsOrganizer(league, api.updateLeagueEndpoint, { body: { walkoverWinnerScore: 5 } }),
  },
];

async function countQueries(teamCount, { prepare, write }) {
  const league = await createLeagueWithTeams(app, teamCount);
  league.matches = await publishSchedule(league, { slotCount: teamCount / 2 });
  await prepare?.(league);
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  await write(league);
  // A new connection starts with SET statements, and a timer probes the LISTEN connection.
  const queries = querySpy.mock.calls.filter(([text]) => !/^\s*set |^select 1$/.test(text));
  querySpy.mockRestore();
  return queries.length;
}

test.each(BULK_WRITES)('$name runs as many queries for 8 teams as for 4', async (bulkWrite) => {
  const expectedCount = await countQueries(4, bulkWrite);

  expect(expectedCount).toBeGreaterThan(0);
  expect(await countQueries(8, bulkWrite)).toBe(expectedCount);
});
