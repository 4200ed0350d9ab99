import {
  buildPlayerEvent,
  createMatchFixture,
  finishMatch,
  submitReport,
} from '@league/test-support/match-fixtures';
import { app, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { act, screen } from '@testing-library/react-native';

function findWinnerRow(points) {
  return screen.findByLabelText(new RegExp(`Atlético Ribera.*Points ${points}`));
}

test('check 8: a reported result enters the standings when it is confirmed', async () => {
  const match = await createMatchFixture(app);
  await finishMatch(match, [buildPlayerEvent('goal', match.home, 9)]);
  await submitReport(match);
  const leaguePath = `/leagues/${match.league.id}`;
  const device = await renderApp({ user: match.league.organizer, path: leaguePath });
  await pressButton('Standings', 'tab');
  expect(await findWinnerRow(0)).toBeOnTheScreen();

  act(() => device.openLink('/round'));
  await pressButton('Confirm');
  await screen.findByText('1 of 1 confirmed');

  act(() => device.openLink(leaguePath));
  await pressButton('Standings', 'tab');
  expect(await findWinnerRow(3)).toBeOnTheScreen();
});
