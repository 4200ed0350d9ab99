import {
  assignRefereesEndpoint,
  getSchedulePlanEndpoint,
  postponeMatchEndpoint,
  previewScheduleEndpoint,
  withdrawTeamEndpoint,
} from '@league/api';
import { changeMatch, getMatch, startMatch } from '@league/test-support/match-fixtures';
import {
  buildSchedulePlan,
  createLeagueWithTeams,
  listMatches,
  publishSchedule,
  requestAsOrganizer,
} from '@league/test-support/schedule-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();
const LATER_START = { startDate: '2047-06-01' };

function previewSchedule(league, planFields) {
  return requestAsOrganizer(league, previewScheduleEndpoint, {
    body: buildSchedulePlan(planFields),
  });
}

async function createRefereedSeason(planFields) {
  const league = await createLeagueWithTeams(app, 4);
  const [{ id }] = await publishSchedule(league, planFields);
  await requestAsOrganizer(league, assignRefereesEndpoint, { body: {} });
  return { league, firstMatch: { id, league } };
}

test('publishes exactly what the preview showed', async () => {
  const league = await createLeagueWithTeams(app, 5);
  const preview = await previewSchedule(league);

  const matches = await publishSchedule(league);

  expect(matches).toHaveLength(10);
  expect(matches).toMatchObject(
    preview.matches.map(({ homeTeamId, awayTeamId, venue, ...fields }) => ({
      ...fields,
      homeTeam: { id: homeTeamId },
      awayTeam: { id: awayTeamId },
      venue: { name: venue },
    })),
  );
});

test('stores nothing for a preview', async () => {
  const league = await createLeagueWithTeams(app, 2);

  await previewSchedule(league);

  expect(await listMatches(league)).toEqual([]);
});

test('previews how many slots are missing', async () => {
  const league = await createLeagueWithTeams(app, 6);

  expect(await previewSchedule(league, { slotCount: 1 })).toMatchObject({ missingSlotCount: 2 });
});

test.each([
  ['not_enough_slots', 6],
  ['nothing_to_schedule', 1],
])('refuses to publish with %s for %i teams on two slots', async (code, teamCount) => {
  const league = await createLeagueWithTeams(app, teamCount);

  await expect(publishSchedule(league)).rejects.toMatchObject({ status: 409, code });
});

test('returns 400 for a slot that is repeated in another spelling', async () => {
  const league = await createLeagueWithTeams(app, 2);
  const slots = ['Estación', 'estacion'].map((venue) => ({ weekday: 7, time: '10:00', venue }));

  await expect(publishSchedule(league, { slots })).rejects.toMatchObject({ status: 400 });
});

test('returns the plan that was last published', async () => {
  const league = await createLeagueWithTeams(app, 2);
  const planFields = { legCount: 3, blackoutDates: ['2047-03-10'] };
  await publishSchedule(league, planFields);

  const { plan } = await requestAsOrganizer(league, getSchedulePlanEndpoint);

  expect(plan).toEqual(buildSchedulePlan(planFields));
});

test('stores one season for two concurrent requests', async () => {
  const league = await createLeagueWithTeams(app, 4);

  await Promise.all([publishSchedule(league), publishSchedule(league)]);

  expect((await listMatches(league)).map((match) => match.version)).toEqual([0, 0, 0, 0, 0, 0]);
});

test.each([
  ['a few', 4],
  ['many', 13],
])(
  'keeps ids and increments versions when regenerating moves %s matches',
  async (_size, teamCount) => {
    const league = await createLeagueWithTeams(app, teamCount);
    const originals = await publishSchedule(league, { slotCount: 6 });

    const matches = await publishSchedule(league, { slotCount: 6, ...LATER_START });

    expect(new Map(matches.map(({ id, version }) => [id, version]))).toEqual(
      new Map(originals.map(({ id }) => [id, 1])),
    );
    expect(matches[0].kickoffAt).toBe('2047-06-02T08:00:00.000Z');
  },
);

test('neither changes nor repeats a started match', async () => {
  const { league, firstMatch } = await createRefereedSeason();
  await startMatch(firstMatch);
  const expectedMatch = await getMatch(firstMatch);

  const matches = await publishSchedule(league, LATER_START);

  expect(await getMatch(firstMatch)).toEqual(expectedMatch);
  expect(matches).toHaveLength(6);
});

test('does not change a match with pending sync items', async () => {
  const { league, firstMatch } = await createRefereedSeason();
  await changeMatch(firstMatch, postponeMatchEndpoint);
  await startMatch(firstMatch);
  const expectedMatch = await getMatch(firstMatch);

  await publishSchedule(league, LATER_START);

  expect(await getMatch(firstMatch)).toEqual(expectedMatch);
});

test('deletes a dropped match that never had a referee', async () => {
  const league = await createLeagueWithTeams(app, 4);
  await publishSchedule(league, { legCount: 2 });

  expect(await publishSchedule(league, { legCount: 1 })).toHaveLength(6);
});

test('cancels a dropped match that has a referee', async () => {
  const { league } = await createRefereedSeason({ legCount: 2 });

  const matches = await publishSchedule(league, { legCount: 1 });

  expect(matches.filter((match) => match.status === 'cancelled')).toHaveLength(6);
});

test("leaves out a withdrawn team and reuses its walkovers' slots", async () => {
  const league = await createLeagueWithTeams(app, 4);
  await publishSchedule(league);
  await league.organizer.api.request(withdrawTeamEndpoint, {
    params: { id: league.teams[0].id },
    body: { results: 'keep', reason: 'Folded' },
  });

  const matches = await publishSchedule(league, { slotCount: 1 });

  expect(matches.filter((match) => match.status === 'scheduled')).toMatchObject(
    ['03', '10', '17'].map((day) => ({ kickoffAt: `2047-03-${day}T09:00:00.000Z` })),
  );
});

test('schedules the teams of a group only against each other', async () => {
  const league = await createLeagueWithTeams(app, 4);
  const stageId = app.database.selectFrom('stages').select('id').where('leagueId', '=', league.id);
  const { id: groupId } = await app.database
    .insertInto('groups')
    .values({ stageId, name: 'A' })
    .returning('id')
    .executeTakeFirst();
  const teamIds = league.teams.slice(0, 2).map((team) => team.id);
  await app.database.updateTable('teams').set({ groupId }).where('id', 'in', teamIds).execute();

  const matches = await publishSchedule(league);

  expect(matches.map((match) => match.groupId).sort()).toEqual([groupId, null]);
});
