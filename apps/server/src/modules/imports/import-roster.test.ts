import { getPlayerCardEndpoint, getTeamEndpoint, importRosterEndpoint } from '@league/api';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';

const app = await createTestApp();

const playerRow = { teamName: 'Ribera', displayName: 'Muñoz', shirtNumber: 9 };

function importRows(league, rows) {
  return league.organizer.api.request(importRosterEndpoint, {
    params: { id: league.id },
    body: { rows, reason: 'Imported from roster.csv' },
  });
}

async function listPlayers(league, team) {
  return (await league.organizer.api.request(getTeamEndpoint, { params: { id: team.id } })).roster;
}

test('creates players and their teams', async () => {
  const league = await createLeagueFixture(app);

  const counts = await importRows(league, [playerRow, { ...playerRow, teamName: 'Norte' }]);

  expect(counts).toEqual({ createdCount: 2, updatedCount: 0, newTeamCount: 2 });
});

test('adds no player on a second import', async () => {
  const league = await createLeagueFixture(app);
  await importRows(league, [playerRow]);

  const counts = await importRows(league, [playerRow]);

  expect(counts).toEqual({ createdCount: 0, updatedCount: 0, newTeamCount: 0 });
});

test('changes the shirt number of a known player', async () => {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, 'Ribera', { 4: 'Muñoz' });

  await importRows(league, [playerRow]);

  const params = { id: team.playerIds[4] };
  const card = await league.organizer.api.request(getPlayerCardEndpoint, { params });
  expect(card.shirtNumber).toBe(9);
});

test('stores nothing when one shirt number is taken', async () => {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, 'Ribera', { 9: 'Salas' });
  const rows = [{ ...playerRow, displayName: 'Rey', shirtNumber: 4 }, playerRow];

  await expect(importRows(league, rows)).rejects.toMatchObject({ code: 'import_row_rejected' });
  expect(await listPlayers(league, team)).toHaveLength(1);
});

test('keeps one record when an imported player joins by invite', async () => {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, 'Ribera');
  await importRows(league, [playerRow]);
  const [{ playerId }] = await listPlayers(league, team);

  await createMemberFixture(app, league, team, { playerId });

  expect(await listPlayers(league, team)).toMatchObject([{ playerId, shirtNumber: 9 }]);
});
