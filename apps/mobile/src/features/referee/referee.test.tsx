import { getMatchRostersEndpoint, reopenMatchEndpoint } from '@league/api';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  finishMatch,
  scheduleMatch,
  submitReport,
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
import { getInstantInMinutes, startMatchEarlier } from '@league/test-support/referee-fixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from '../../ui/content/Text';

// Nearly every component renders a Text, so its calls show which components have rendered.
jest.mock('../../ui/content/Text', () => ({
  Text: jest.fn(jest.requireActual('../../ui/content/Text').Text),
}));

const HOME_GOAL = 'Goal, Atlético Ribera';
const KICKOFF = { type: 'kickoff' };

async function openConsoleAfterGoal() {
  const match = await createMatchFixture(app);
  await startMatchEarlier(match, 10, [buildPlayerEvent('goal', match.home, 9, { minute: 5 })]);
  return { match, device: await openConsole(match) };
}

function openReport(match) {
  return renderApp({ user: match.league.referee, path: `/matches/${match.id}/report` });
}

describe('Match Console', () => {
  test('records a double tap on a number once', async () => {
    const { device } = await openLiveConsole();
    device.setAirplaneMode(true);
    await pressButton(HOME_GOAL);
    const numberButton = screen.getByLabelText('9, Diego Salas');

    await act(async () => {
      fireEvent.press(numberButton);
      fireEvent.press(numberButton);
    });

    expect(screen.getByText('1 saved on this phone')).toBeOnTheScreen();
  });

  test("counts an opponent's own goal for the team that was tapped", async () => {
    const { match } = await openLiveConsole();

    await pressButton(HOME_GOAL);
    await pressButton('Own goal', 'switch');
    await pressButton('4, Raúl Ortega');

    await waitForServerMatch(match, {
      homeScore: 1,
      events: [KICKOFF, { type: 'own_goal', playerName: 'Raúl Ortega' }],
    });
  });

  test('records a number outside the roster with a warning', async () => {
    await openLiveConsole();

    await pressButton(HOME_GOAL);
    await recordEvent('Other', 23);

    expect(await screen.findByText('Number 23 isn’t in the squad')).toBeOnTheScreen();
  });

  test("takes the minute from the clock, with added time by the league's half length", async () => {
    const match = await createMatchFixture(app, { halfLengthMinutes: 25 });
    await startMatchEarlier(match, 26);
    await openConsole(match);

    await pressButton(HOME_GOAL);
    await pressButton('Unknown');

    await waitForServerMatch(match, { events: [KICKOFF, { minute: 25, addedMinute: 2 }] });
  });

  test('shows the dismissal after a second yellow', async () => {
    await openLiveConsole();

    await recordEvent('Yellow, Unión Norte', 4);
    await recordEvent('Yellow, Unión Norte', 4);

    expect(await screen.findByText('Second yellow: sent off')).toBeOnTheScreen();
  });

  test('replaces an edited event', async () => {
    const { match } = await openConsoleAfterGoal();

    await pressButton('Edit 5′ Goal · 9 Diego Salas');
    await pressButton('Player');
    await pressButton('7, Hugo Nieto');
    await fillField('Minute', '3');
    await pressButton('Save');

    await waitForServerMatch(match, { events: [KICKOFF, { minute: 3, playerName: 'Hugo Nieto' }] });
  });

  test('restores a deleted event on Undo', async () => {
    const { match } = await openConsoleAfterGoal();
    await pressButton('Edit 5′ Goal · 9 Diego Salas');
    await pressButton('Delete');
    await waitForServerMatch(match, { homeScore: 0 });

    await pressButton('Undo');

    await waitForServerMatch(match, { events: [KICKOFF, { minute: 5, shirtNumber: 9 }] });
  });

  test('resumes the first half on Undo after Half-time', async () => {
    const { match } = await openLiveConsole();
    await pressButton('Half-time');
    await waitForServerMatch(match, { status: 'halftime' });

    await pressButton('Undo');

    await waitForServerMatch(match, { status: 'live', period: 1 });
  });

  test('offers Retry after a failed write', async () => {
    const { match, device } = await openLiveConsole();
    await pressButton(HOME_GOAL);
    jest.spyOn(device.database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));

    fireEvent.press(screen.getByLabelText('9, Diego Salas'));

    await waitForServerMatch(match, { homeScore: 1 });
    expect(device.calls.dialogs).toMatchObject([{ title: 'Not saved', confirmLabel: 'Retry' }]);
  });

  test('enters a played match with typed minutes', async () => {
    const match = await createMatchFixture(app);
    await openConsole(match);
    await pressButton('More');
    await pressButton('Enter a match already played');

    await pressButton(HOME_GOAL);
    await fillField('Minute', '45');
    await fillField('Added time', '2');
    await pressButton('9, Diego Salas');

    const expectedGoal = { type: 'goal', period: 1, minute: 45, addedMinute: 2 };
    await waitForServerMatch(match, {
      events: [KICKOFF, expectedGoal, { type: 'halftime' }, { type: 'second_half' }],
    });
  });

  test('saves a spoken event when the referee leaves during the countdown', async () => {
    const { match, device } = await openLiveConsole();
    await sayPhrase(device, 'goal number 9 home');

    await pressButton('Back');

    await waitForServerMatch(match, { events: [KICKOFF, { type: 'goal', source: 'voice' }] });
  });

  test('warns about unsent events before signing out', async () => {
    const { device } = await openLiveConsole();
    device.setAirplaneMode(true);
    await recordEvent(HOME_GOAL, 9);
    device.answers.isConfirmed = false;

    await restartApp(device, '/settings');
    await pressButton('Sign out');

    expect(device.calls.dialogs[0].message).toMatch(/^1 match entry hasn’t reached the league/);
  });
});

describe('render counts', () => {
  let dateNowSpy;
  let rejectRequests;
  afterEach(() => {
    dateNowSpy.mockRestore();
    rejectRequests(new TypeError('the test has ended'));
  });

  /** A console whose requests get no answer and whose clock stands still. */
  async function openIdleConsole() {
    const { match, device } = await openConsoleAfterGoal();
    const pendingResponse = new Promise((_, reject) => (rejectRequests = reject));
    device.network.fetch = () => pendingResponse;
    const nowMs = Date.now();
    dateNowSpy = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
    await restartApp(device, `/matches/${match.id}/console`);
    await screen.findByText(/^10:/);
    // The navigators have finished their own first renders by the first tick.
    dateNowSpy.mockReturnValue(nowMs + 60_000);
    await screen.findByText(/^11:/);
  }

  async function listRenderedTexts(action) {
    Text.mockClear();
    await act(async () => action());
    await waitFor(() => expect(Text).toHaveBeenCalled());
    return [...new Set(Text.mock.calls.map(([props]) => props.children))];
  }

  test('a clock tick renders only the clock', async () => {
    await openIdleConsole();

    const texts = await listRenderedTexts(() => dateNowSpy.mockReturnValue(Date.now() + 1000));

    expect(texts).toEqual([expect.stringMatching(/^11:\d\d$/), 'First half']);
  });

  test('changing the minute renders no number of the grid', async () => {
    await openIdleConsole();
    await pressButton(HOME_GOAL);
    const minusButton = screen.getByLabelText('Decrease Minute');

    const texts = await listRenderedTexts(() => fireEvent.press(minusButton));

    expect(texts).toContain('11′');
    expect(texts).not.toContain('Nieto');
  });

  test('a new event renders the score, then only the pending counter and its row', async () => {
    await openIdleConsole();
    await pressButton(HOME_GOAL);
    const numberButton = screen.getByLabelText('7, Hugo Nieto');

    const texts = await listRenderedTexts(() => fireEvent.press(numberButton));

    expect(texts).toEqual([2, '1 saved on this phone', '12′ · 7 Hugo Nieto', 'Undo']);
  });
});

describe('Agenda', () => {
  test('opens at launch on the day of a stored match', async () => {
    const device = await openConsole(await createMatchFixture(app));

    await restartApp(device);

    expect(await screen.findByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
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
});

describe('Match Report', () => {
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
});
