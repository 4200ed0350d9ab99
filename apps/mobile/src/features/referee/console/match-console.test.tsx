import { createMatchFixture } from '@league/test-support/match-fixtures';
import {
  openConsole,
  openConsoleAfterGoal,
  openLiveConsole,
  recordEvent,
  sayPhrase,
  waitForServerMatch,
} from '@league/test-support/phone/match-console';
import { app, fillField, pressButton, restartApp } from '@league/test-support/phone/render-app';
import { startMatchEarlier } from '@league/test-support/referee-fixtures';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

const HOME_GOAL = 'Goal, Atlético Ribera';
const KICKOFF = { type: 'kickoff' };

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

test("announces a recorded event's type and team", async () => {
  await openLiveConsole();

  await recordEvent('Yellow, Unión Norte', 4);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/Yellow card · 4 Raúl Ortega · Unión Norte$/),
    ),
  );
});

test('replaces an edited event', async () => {
  const { match } = await openConsoleAfterGoal();

  await pressButton('Edit 5′ Goal · 9 Diego Salas · Atlético Ribera');
  await pressButton('Player');
  await pressButton('7, Hugo Nieto');
  await fillField('Minute', '3');
  await pressButton('Save');

  await waitForServerMatch(match, { events: [KICKOFF, { minute: 3, playerName: 'Hugo Nieto' }] });
});

test('restores a deleted event on Undo', async () => {
  const { match } = await openConsoleAfterGoal();
  await pressButton('Edit 5′ Goal · 9 Diego Salas · Atlético Ribera');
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
