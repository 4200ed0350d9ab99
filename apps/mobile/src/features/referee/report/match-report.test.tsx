import { getMatchRostersEndpoint, reopenMatchEndpoint } from '@league/api';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  finishMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { openConsole, waitForServerMatch } from '@league/test-support/phone/match-console';
import {
  app,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '@league/test-support/phone/render-app';
import { startMatchEarlier } from '@league/test-support/referee-fixtures';
import { act, screen } from '@testing-library/react-native';

function openReport(match) {
  return renderApp({ user: match.league.referee, path: `/matches/${match.id}/report` });
}

test('reports a no-show with the players who were present', async () => {
  const match = await createMatchFixture(app);
  await openConsole(match);
  await pressButton('Pablo Rey', 'checkbox');

  await pressButton('More');
  await pressButton('Report a no-show');
  await pressButton(/Unión Norte/, 'radio');
  await pressButton('Submit report');

  await waitForServerMatch(match, { outcome: 'home_walkover', homeScore: 3 });
  const { api } = match.league.organizer;
  const rosters = await act(() => api.request(getMatchRostersEndpoint, { params: match }));
  expect(rosters.home.filter((player) => player.isPresent)).toMatchObject([{ shirtNumber: 4 }]);
});

test('skips the closed console on Back after submitting', async () => {
  const match = await createMatchFixture(app);
  await startMatchEarlier(match, 10);
  const device = await renderApp({ user: match.league.referee, path: '/agenda' });
  await pressButton('Back to the match');
  await pressButton('Abandon the match');
  await pressButton('Submit report');
  await screen.findByText('Report sent');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
  expect(device.calls.dialogs).toMatchObject([{ title: 'Submit the report?' }]);
});

test('confirms on the Agenda that a queued report was sent', async () => {
  const match = await createMatchFixture(app);
  await startMatchEarlier(match, 10);
  const device = await renderApp({ user: match.league.referee, path: '/agenda' });
  await pressButton('Back to the match');
  act(() => device.setAirplaneMode(true));
  await pressButton('Abandon the match');
  await pressButton('Submit report');
  await screen.findByText('Report saved on this phone');
  await pressButton('Back');

  act(() => device.setAirplaneMode(false));

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
});

test('keeps the notes as a draft after a restart', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  const device = await openReport(match);
  await fillField('Notes', 'A floodlight failed');

  await restartApp(device, `/matches/${match.id}/report`);

  expect(await screen.findByDisplayValue('A floodlight failed')).toBeOnTheScreen();
});

test('requires a shoot-out winner for a draw in a league with shoot-outs', async () => {
  const match = await createMatchFixture(app, { pointsShootoutWin: 1 });
  await finishMatch(match);
  await openReport(match);
  await pressButton('Submit report');
  await screen.findByRole('alert');

  await pressButton(/^Increase .*Unión Norte/);
  await pressButton('Submit report');

  await waitForServerMatch(match, { homeShootoutScore: 0, awayShootoutScore: 1 });
});

test("shows the organizer's reason for reopening", async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match);
  await submitReport(match);
  await changeMatch(match, reopenMatchEndpoint, { reason: 'A goal is missing' });

  await openReport(match);

  expect(await screen.findByText('A goal is missing')).toBeOnTheScreen();
});

test('shares the report as text', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);
  const device = await openReport(match);

  await pressButton('Share as text');

  expect(device.calls.sharedTexts[0]).toContain(
    'Atlético Ribera 1–0 Unión Norte\n\n10′ Goal · 9 Diego Salas (Atlético Ribera)',
  );
});
