import { openConsoleAfterGoal } from '@league/test-support/phone/match-console';
import { pressButton, restartApp } from '@league/test-support/phone/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from '../../../ui/content/Text';

// Nearly every component renders a Text, so its calls show which components have rendered.
jest.mock('../../../ui/content/Text', () => ({
  Text: jest.fn(jest.requireActual('../../../ui/content/Text').Text),
}));

const HOME_GOAL = 'Goal, Atlético Ribera';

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
