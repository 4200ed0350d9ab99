import {
  listAuditEntriesEndpoint,
  requestAllPages,
  updateLeagueEndpoint,
  updateProfileEndpoint,
} from '@league/api';
import { createPost } from '@league/test-support/community-fixtures';
import { createLeagueFixture } from '@league/test-support/league-fixtures';
import { createMatchFixture, enterAndConfirmResult } from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { expect, test } from 'vitest';
import { insertAuditEntry } from './audit-entries';

const app = await createTestApp();

function listEntries(league, user = league.organizer) {
  return requestAllPages(user.api, listAuditEntriesEndpoint, { params: { id: league.id } });
}

test('names who changed which match and why, newest first', async () => {
  const match = await createMatchFixture(app);

  await enterAndConfirmResult(match, 2, 1);

  expect((await listEntries(match.league)).slice(0, 2)).toMatchObject([
    { action: 'match_confirmed' },
    {
      action: 'result_entered',
      userName: 'Olga Prado',
      homeTeamName: 'Atlético Ribera',
      awayTeamName: 'Unión Norte',
      reason: 'Committee decision',
    },
  ]);
});

test('records both values of changed settings only', async () => {
  const league = await createLeagueFixture(app);
  const body = { pointsWin: 2, pointsDraw: 1, tieBreakers: ['goal_difference', 'goals_for'] };

  await league.organizer.api.request(updateLeagueEndpoint, { params: { id: league.id }, body });

  const entries = (await listEntries(league)).filter(({ action }) => action === 'league_updated');
  expect(entries).toMatchObject([
    { details: { setting: 'pointsWin', previousValue: 3, value: 2 } },
  ]);
});

test('shows the current name of a renamed user', async () => {
  const league = await createLeagueFixture(app);
  await createPost(league.referee, league);

  await league.referee.api.request(updateProfileEndpoint, { body: { displayName: 'Marta Ruiz' } });

  expect(await listEntries(league)).toMatchObject([
    { action: 'role_added', subjectUserName: 'Marta Ruiz' },
  ]);
});

test('shows no name for a deleted user', async () => {
  const league = await createLeagueFixture(app);

  await app.context.database.deleteFrom('users').where('id', '=', league.referee.id).execute();

  expect(await listEntries(league)).toMatchObject([
    { action: 'role_added', subjectUserName: null },
  ]);
});

test('returns each entry once across pages', async () => {
  const league = await createLeagueFixture(app);
  const entry = { leagueId: league.id, userId: league.organizer.id, action: 'prices_changed' };
  await Promise.all(
    Array.from({ length: 60 }, () => insertAuditEntry(app.context.database, entry)),
  );

  const ids = (await listEntries(league)).map(({ id }) => id);

  expect(ids).toHaveLength(61);
  expect(new Set(ids).size).toBe(61);
});

test('returns 403 to a referee', async () => {
  const league = await createLeagueFixture(app);

  await expect(listEntries(league, league.referee)).rejects.toMatchObject({ code: 'forbidden' });
});
