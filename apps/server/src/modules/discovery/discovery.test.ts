import { searchLeaguesEndpoint } from '@league/api';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import { createAnonymousClient } from '@league/test-support/user-fixtures';
import { expect, test } from 'vitest';

const app = await createTestApp();

function searchLeagues(search, cursor) {
  return createAnonymousClient(app).request(searchLeaguesEndpoint, { query: { search, cursor } });
}

test.each(['PEÑAS', 'penas', 'alcala', 'guadaíra fút', "d'hivern", '  7 '])(
  'finds a league by the search %j',
  async (search) => {
    const fields = { name: 'Peñas Fútbol-7 d’Hivern', city: 'Alcalá de Guadaíra' };
    const league = await createLeagueFixture(app, fields);

    const { items } = await searchLeagues(search);

    expect(items[0].id).toBe(league.id);
  },
);

test('requires every word of the search', async () => {
  await createLeagueFixture(app, { name: 'Liga Norte', city: 'Bilbao' });

  expect((await searchLeagues('norte cadiz')).items).toEqual([]);
});

test('omits private leagues', async () => {
  await createLeagueFixture(app, { city: 'Teruel', isPublic: false });

  expect((await searchLeagues('teruel')).items).toEqual([]);
});

test('returns the season and the team count', async () => {
  const league = await createLeagueFixture(app, { city: 'Soria' });
  await createTeamFixture(league, 'El Faro');
  await createTeamFixture(league, 'Real Molino');

  const { items } = await searchLeagues('soria');

  expect(items).toMatchObject([{ season: '2026/27', teamCount: 2 }]);
});

test.each(['%', "'", '\\', 'zz:* | !(', '<->', '⚽'])(
  'treats the search %j as text',
  async (search) => {
    expect((await searchLeagues(search)).items).toEqual([]);
  },
);

test('lists each league once across pages', async () => {
  const { organizer, referee } = await createLeagueFixture(app);
  const fields = { organizer, referee, city: 'Lugo' };
  await Promise.all(Array.from({ length: 25 }, () => createLeagueFixture(app, fields)));

  const firstPage = await searchLeagues('lugo');
  const secondPage = await searchLeagues('lugo', firstPage.nextCursor);

  const ids = [...firstPage.items, ...secondPage.items].map((league) => league.id);
  expect([ids.length, new Set(ids).size, secondPage.nextCursor]).toEqual([25, 25, null]);
});
