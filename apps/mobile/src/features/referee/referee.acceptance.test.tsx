import {
  buildPlayerEvent,
  createMatchFixture,
  playAndConfirmMatch,
  scheduleMatch,
  startMatch,
} from '@league/test-support/match-fixtures';
import {
  openConsole,
  openLiveConsole,
  recordEvent,
  sayPhrase,
  waitForServerMatch,
} from '@league/test-support/phone/match-console';
import {
  app,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '@league/test-support/phone/render-app';
import { getInstantInMinutes } from '@league/test-support/referee-fixtures';
import { act, screen } from '@testing-library/react-native';

afterEach(() => jest.useRealTimers());

test('check 4: the Agenda lists the matches of two leagues by kickoff', async () => {
  const { league } = await createMatchFixture(
    app,
    { name: 'Later League' },
    { kickoffAt: getInstantInMinutes(300) },
  );
  await createMatchFixture(
    app,
    { name: 'Earlier League', referee: league.referee },
    { kickoffAt: getInstantInMinutes(60) },
  );

  await renderApp({ user: league.referee, path: '/agenda' });

  await screen.findByText(/^Later League/);
  expect(screen.getAllByText(/League · Round 1$/).map((text) => text.props.children)).toEqual([
    'Earlier League · Round 1',
    'Later League · Round 1',
  ]);
});

test('check 5: events recorded in airplane mode are counted, and sent on reconnection', async () => {
  const { match, device } = await openLiveConsole();
  device.setAirplaneMode(true);
  await recordEvent('Goal, Atlético Ribera', 9);
  await recordEvent('Goal, Atlético Ribera', 7);
  await recordEvent('Yellow, Unión Norte', 4);
  expect(await screen.findByText('3 saved on this phone')).toBeOnTheScreen();

  act(() => device.setAirplaneMode(false));

  expect(await screen.findByText('All sent')).toBeOnTheScreen();
  await waitForServerMatch(match, { homeScore: 2, awayScore: 0 });
});

test('check 6: a goal spoken offline is confirmed, and saved after 5 s', async () => {
  const { device } = await openLiveConsole();
  device.setAirplaneMode(true);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'performance', 'queueMicrotask', 'setImmediate'] });

  await sayPhrase(device, 'gol del 9 local');
  await act(() => jest.advanceTimersByTimeAsync(4900));
  expect(screen.getByText('Goal · Diego Salas')).toBeOnTheScreen();
  expect(screen.getByLabelText('Atlético Ribera: 0')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.getByLabelText('Atlético Ribera: 1')).toBeOnTheScreen();
});

test('check 7: without the microphone permission a banner replaces Voice, and taps record', async () => {
  const { match } = await openLiveConsole({ isMicrophoneAllowed: false });

  await recordEvent('Goal, Unión Norte', 10);

  expect(screen.getByText('Voice is off: the microphone isn’t allowed.')).toBeOnTheScreen();
  expect(screen.queryByText('Voice')).toBeNull();
  await waitForServerMatch(match, { awayScore: 1 });
});

test('check 9: a fifth confirmed yellow warns in the console and shows on the player card', async () => {
  const nextMatch = await createMatchFixture(app, {}, { round: 6 });
  const { league, home, away } = nextMatch;
  for (let round = 1; round <= 5; round++) {
    const kickoffAt = getInstantInMinutes((round - 6) * 24 * 60);
    const match = await scheduleMatch(league, home, away, { round, kickoffAt });
    await playAndConfirmMatch(match, [buildPlayerEvent('yellow', home, 4)]);
  }
  await startMatch(nextMatch);
  const device = await openConsole(nextMatch);

  await recordEvent('Goal, Atlético Ribera', 4);
  expect(await screen.findByText('Number 4 is suspended')).toBeOnTheScreen();

  act(() => device.openLink(`/players/${home.playerIds[4]}`));
  expect(await screen.findByText('Suspended for 1 match')).toBeOnTheScreen();
});

test('a match never opened online is recorded and reported offline from a cold start', async () => {
  const match = await createMatchFixture(app);
  const device = await renderApp({ user: match.league.referee, path: '/agenda' });
  await screen.findByText('Ready offline');
  device.setAirplaneMode(true);

  await restartApp(device);
  await pressButton('Agenda', 'tab');
  await pressButton('Open match');
  await pressButton('Start');
  await recordEvent('Goal, Atlético Ribera', 9);
  await pressButton('Half-time');
  await screen.findByText('HT');
  await restartApp(device);
  await pressButton('Second half');
  await recordEvent('Sub, Atlético Ribera', 7, 14);
  await pressButton('End');
  await fillField('Notes', 'No incidents');
  await pressButton('Submit report');
  await screen.findByText('Report saved on this phone');
  act(() => device.setAirplaneMode(false));

  expect(await screen.findByText('Report sent')).toBeOnTheScreen();
  const expectedTypes = ['kickoff', 'goal', 'halftime', 'second_half', 'sub', 'fulltime'];
  await waitForServerMatch(match, {
    status: 'reported',
    events: expectedTypes.map((type) => ({ type })),
  });
});
