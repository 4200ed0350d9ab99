import { expect, test } from '../support/browser/browser-test';
import { measureScriptBytes } from '../support/browser/script-bytes';
import { createInviteFixture } from '../support/invite-fixtures';
import { startNextSeason } from '../support/knockout-fixtures';
import { createLeagueFixture, createTeamFixture } from '../support/league-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  sendEvents,
  startMatch,
} from '../support/match-fixtures';

const MATCH_PAGE_SCRIPT_LIMIT_BYTES = 150_000;

test('shows a goal on the match page without a reload', async ({ app, openWeb }) => {
  const match = await createMatchFixture(app);
  await startMatch(match);
  const page = await openWeb({ path: `/matches/${match.id}` });
  await page.getByText('0–0', { exact: true }).waitFor();

  await sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]);

  await expect(page.getByText('Salas 10′')).toBeVisible();
  await expect(page).toHaveTitle('Atlético Ribera 1–0 Unión Norte · Matchday');
});

test('transfers at most 150 KB of JavaScript for the match page', async ({ demo, openWeb }) => {
  const page = await openWeb({ path: `/matches/${demo.elevenASide.featuredMatch.id}` });
  await page.getByRole('list', { name: 'Timeline' }).waitFor();

  const scriptBytes = await measureScriptBytes(page);

  expect(scriptBytes).toBeGreaterThan(0);
  expect(scriptBytes).toBeLessThanOrEqual(MATCH_PAGE_SCRIPT_LIMIT_BYTES);
});

test('leads from a search through the standings to a team', async ({ openWeb }) => {
  const page = await openWeb({ path: '/' });

  await page.getByRole('searchbox').fill('futbol aljarafe');
  await page.getByRole('link', { name: /Fútbol 7 Aljarafe/ }).click();
  await page.getByRole('button', { name: 'Standings' }).click();
  await page.getByRole('link', { name: 'Rayo Tomares' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Rayo Tomares');
});

test('shows a team name with markup as text', async ({ app, openWeb }) => {
  const name = '</title><script>alert(1)</script> $& "FC"';
  const team = await createTeamFixture(await createLeagueFixture(app), name);

  const page = await openWeb({ path: `/teams/${team.id}` });

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  await expect(page).toHaveTitle(`${name} · Matchday`);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', name);
});

test("links a team's page to the next season", async ({ app, openWeb }) => {
  const league = await createLeagueFixture(app);
  const team = await createTeamFixture(league, 'El Faro');
  const nextLeague = await startNextSeason(league);

  const page = await openWeb({ path: `/teams/${team.id}` });

  await expect(page.getByRole('link', { name: 'Next season' })).toHaveAttribute(
    'href',
    `/leagues/${nextLeague.id}`,
  );
});

test('links an invite to the app', async ({ app, openWeb }) => {
  const { invite } = await createInviteFixture(app, {}, { isPublic: false });

  const page = await openWeb({ path: `/join/${invite.code}` });

  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `matchday://join/${invite.code}`,
  );
});

test('keeps the selected language on the next page', async ({ openWeb }) => {
  const page = await openWeb({ path: '/terms' });

  await page.getByRole('button', { name: 'Español' }).click();
  await page.getByRole('link', { name: 'Privacidad' }).click();

  await expect(page.getByRole('heading', { name: 'Qué guardamos' })).toBeVisible();
});
