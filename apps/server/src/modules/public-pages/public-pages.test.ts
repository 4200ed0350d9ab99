import { randomUUID } from 'node:crypto';
import { createInviteFixture } from '@league/test-support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  startMatch,
} from '@league/test-support/match-fixtures';
import { createTestApp } from '@league/test-support/test-app';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const site = {
  contactEmail: 'help@example.com',
  appId: 'com.example.app',
  appleTeamId: 'ABCDE12345',
};
const app = await createTestApp({ settings: { site } });

function fetchPath(path, headers = {}) {
  return fetch(app.baseUrl + path, { headers: { accept: 'text/html', ...headers } });
}

async function readMetaTags(path, headers) {
  const html = await (await fetchPath(path, headers)).text();
  const tags = html.matchAll(/<meta \w+="(.+?)" content="(.*?)" \/>/g);
  return Object.fromEntries([...tags].map(([, key, content]) => [key, content]));
}

test('puts the live score in the link preview of a match', async () => {
  const match = await createMatchFixture(app);
  await startMatch(match, [buildPlayerEvent('goal', match.home, 9)]);

  expect(await readMetaTags(`/matches/${match.id}?source=chat`)).toMatchObject({
    'og:title': 'Atlético Ribera 1–0 Unión Norte',
    'og:description': 'Live · Liga del Barrio · Round 1',
    'og:url': `http://league.test/matches/${match.id}`,
  });
});

test("names a private team in its invite's preview, in the reader's language", async () => {
  const { invite } = await createInviteFixture(app, {}, { isPublic: false });

  const tags = await readMetaTags(`/join/${invite.code}`, { 'accept-language': 'ca,es;q=0.9' });

  expect(tags).toMatchObject({ 'og:title': 'Únete a Atlético Ribera', robots: 'noindex' });
});

test('serves the preview image that a page names', async () => {
  const { league } = await createMatchFixture(app);
  const tags = await readMetaTags(`/leagues/${league.id}`);

  const response = await fetchPath(new URL(tags['og:image']).pathname);

  const metadata = await sharp(await response.arrayBuffer()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
});

test.each([
  ['"><script>', '&#34;&#62;&#60;script&#62;'],
  ["$& $' $`", "$&#38; $' $`"],
  ['El\r\nFaro', 'El Faro'],
])('writes the team name %j as %j', async (name, expectedContent) => {
  const team = await createTeamFixture(await createLeagueFixture(app), name);

  expect((await readMetaTags(`/teams/${team.id}`))['og:title']).toBe(expectedContent);
});

test.each([
  ['league page', (match) => `/leagues/${match.league.id}`],
  ['team page', (match) => `/teams/${match.home.id}`],
  ['match page', (match) => `/matches/${match.id}`],
  ['preview image', (match) => `/matches/${match.id}/preview.jpg`],
])('returns 404 without names for the %s of a private league', async (_, getPath) => {
  const match = await createMatchFixture(app, { isPublic: false });

  const response = await fetchPath(getPath(match));

  expect(response.status).toBe(404);
  expect(await response.text()).not.toMatch(/Ribera|Barrio/);
});

test.each([`/matches/${randomUUID()}`, '/teams/not-an-id', '/join/AAAAAAAA', '/unknown'])(
  'returns an HTML page with status 404 for an unknown path (%#)',
  async (path) => {
    const response = await fetchPath(path);

    expect(response.status).toBe(404);
    expect(response.headers.get('content-type')).toContain('text/html');
  },
);

test('serves the universal-link file as JSON', async () => {
  const response = await fetchPath('/.well-known/apple-app-site-association');

  expect(response.headers.get('content-type')).toContain('application/json');
  expect((await response.json()).applinks.details[0].appIDs).toEqual([
    'ABCDE12345.com.example.app',
  ]);
});
