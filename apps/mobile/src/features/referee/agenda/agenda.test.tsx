import {
  createMatchFixture,
  finishMatch,
  scheduleMatch,
} from '@league/test-support/match-fixtures';
import { openConsole } from '@league/test-support/phone/match-console';
import { app, renderApp, restartApp } from '@league/test-support/phone/render-app';
import { getInstantInMinutes, startMatchEarlier } from '@league/test-support/referee-fixtures';
import { screen } from '@testing-library/react-native';

test('opens at launch on the day of a stored match', async () => {
  // It is about noon in this time zone, so the date does not change during the test.
  const offsetHours = new Date().getUTCHours() - 12;
  const timeZone = `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
  const device = await openConsole(await createMatchFixture(app, { timeZone }));

  await restartApp(device);

  expect(await screen.findByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
});

describe('a launch by link during a match', () => {
  /** The app has started at the link `/agenda`, and has stored the match in play. */
  async function launchDuringMatch() {
    const match = await createMatchFixture(app);
    await startMatchEarlier(match, 10);
    const device = await renderApp({ user: match.league.referee, path: '/agenda' });
    await screen.findByText('Back to the match');
    return device;
  }

  test('reopens the match when Android repeats the link of the last launch', async () => {
    await restartApp(await launchDuringMatch(), '/agenda');

    expect(await screen.findByRole('button', { name: 'Half-time' })).toBeOnTheScreen();
  });

  test('opens a new link', async () => {
    await restartApp(await launchDuringMatch(), '/settings');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});

test("lists a missing report above a later day's match", async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  const nextRound = { round: 2, kickoffAt: getInstantInMinutes(3 * 24 * 60) };
  await scheduleMatch(match.league, match.away, match.home, nextRound);

  await renderApp({ user: match.league.referee, path: '/agenda' });

  await screen.findByText('Open match');
  expect(screen.getAllByText(/^(Needs you|Open match)$/)[0]).toHaveTextContent('Needs you');
});
