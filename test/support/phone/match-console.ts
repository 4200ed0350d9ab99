import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPlayerEvent, createMatchFixture, getMatch } from '../match-fixtures';
import { startMatchEarlier } from '../referee-fixtures';
import { app, createDevice, pressButton, renderApp } from './render-app';

/** Opens the Match Console as the referee, and returns the Device. */
export async function openConsole(match, switches = {}) {
  const device = await createDevice({ user: match.league.referee });
  device.switches.setState(switches);
  await renderApp({ device, path: `/matches/${match.id}/console` });
  await screen.findByText('All sent');
  return device;
}

/** The console of a new match in its 11th minute. */
export async function openLiveConsole(switches) {
  const match = await createMatchFixture(app);
  await startMatchEarlier(match, 10);
  return { match, device: await openConsole(match, switches) };
}

/** The same, after a goal by the home team's number 9 in the 5th minute. */
export async function openConsoleAfterGoal() {
  const match = await createMatchFixture(app);
  await startMatchEarlier(match, 10, [buildPlayerEvent('goal', match.home, 9, { minute: 5 })]);
  return { match, device: await openConsole(match) };
}

/** Presses an event button such as "Goal, Atlético Ribera", then each number. */
export async function recordEvent(buttonName, ...shirtNumbers) {
  await pressButton(buttonName);
  for (const shirtNumber of shirtNumbers) await pressButton(new RegExp(`^${shirtNumber}(,|$)`));
  await waitFor(() => expect(screen.queryAllByText('Cancel').length).toBe(0));
}

export async function sayPhrase(device, transcript) {
  await pressButton('Voice');
  await act(async () => device.speech.sayPhrase(transcript));
}

export function waitForServerMatch(match, expectedFields) {
  return waitFor(async () => expect(await getMatch(match)).toMatchObject(expectedFields));
}
