import { createCupFixture, listRoundMatches } from '@league/test-support/knockout-fixtures';
import { createTeamFixture } from '@league/test-support/league-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  enterAndConfirmResult,
  playAndConfirmMatch,
  scheduleMatch,
} from '@league/test-support/match-fixtures';
import { app, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { scheduleRematch } from '@league/test-support/standings-fixtures';
import { screen } from '@testing-library/react-native';

async function openLeague(league) {
  const device = await renderApp({ path: `/leagues/${league.id}` });
  // The suspensions are the last request of the first tab.
  await screen.findByText(/^(Nobody is suspended\.|1 match)$/);
  return device;
}

test('opens on the current round', async () => {
  const { league, home, away } = await createMatchFixture(
    app,
    {},
    { kickoffAt: '2020-01-05T10:00:00Z' },
  );
  await scheduleMatch(league, away, home, { round: 2 });

  await openLeague(league);

  expect(await screen.findByText('Round 2')).toBeOnTheScreen();
});

test('shows the bye of the selected round', async () => {
  const match = await createMatchFixture(app);
  const thirdTeam = await createTeamFixture(match.league, 'El Faro');
  await scheduleRematch({ ...match, away: thirdTeam }, 2);
  await openLeague(match.league);

  await pressButton('Next round');

  expect(await screen.findByRole('button', { name: /Bye/ })).toHaveTextContent(/Unión Norte/);
});

test('opens the round that is chosen in the grid', async () => {
  const match = await createMatchFixture(app);
  await scheduleRematch(match, 2);
  await openLeague(match.league);
  await pressButton(/^Round 1/);

  await pressButton('Round 2', 'radio');

  expect(await screen.findByRole('button', { name: /^Round 2/ })).toBeOnTheScreen();
});

test.each([
  ['tab=scorers', 'No goals yet'],
  ['round=2', 'Round 2'],
  ['tab=unknown&round=x', 'Round 1'],
])('opens a link with ?%s on "%s"', async (queryString, expectedText) => {
  const match = await createMatchFixture(app);
  await scheduleRematch(match, 2);

  await renderApp({ path: `/leagues/${match.league.id}?${queryString}` });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows a suspended player with the match that they miss', async () => {
  const match = await createMatchFixture(app);
  await playAndConfirmMatch(match, [buildPlayerEvent('red', match.home, 9)]);
  await scheduleRematch(match, 2);

  await openLeague(match.league);

  expect(await screen.findByText(/^Red card · misses Unión Norte/)).toBeOnTheScreen();
});

test('shows the full columns after one tap', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 12, 10);
  await openLeague(match.league);
  await pressButton('Standings', 'tab');

  await pressButton('Full', 'radio');

  expect(
    screen.getByLabelText(/^1\. Atlético Ribera.*Goals for 12, Goals against 10/),
  ).toBeOnTheScreen();
});

test('gives the reason for a tie-break', async () => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 1, 0);
  await enterAndConfirmResult(await scheduleRematch(match, 2), 0, 3);
  await openLeague(match.league);

  await pressButton('Standings', 'tab');

  expect(
    await screen.findByText('Unión Norte is above Atlético Ribera on goal difference.'),
  ).toBeOnTheScreen();
});

test("shares the league's public link", async () => {
  const { league } = await createMatchFixture(app);
  const device = await openLeague(league);

  await pressButton('Share');

  expect(device.calls.sharedTexts).toEqual([
    `Liga del Barrio\n${app.baseUrl}/leagues/${league.id}`,
  ]);
});

test('opens a knockout-only cup on its bracket, without a table', async () => {
  const { league } = await createCupFixture(app, ['El Faro', 'Real Molino']);
  const [final] = await listRoundMatches(league, 1);
  await enterAndConfirmResult(final, 1, 1, { homeShootoutScore: 3, awayShootoutScore: 4 });

  await renderApp({ path: `/leagues/${league.id}` });

  expect(await screen.findByText('4–3 on penalties')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Standings' })).toBeNull();
});
