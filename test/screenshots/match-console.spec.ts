import { postponeMatchEndpoint } from '@league/api';
import { sendPreviewCommand } from '../support/browser/browser-test';
import { clickButton, getConsoleOptions, recordEvent } from '../support/browser/match-console';
import { changeMatch, createMatchFixture, finishMatch } from '../support/match-fixtures';
import { createExtremeMatchFixture } from '../support/referee-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';

const WITH_VARIANTS = { hasVariants: true };
const HOME_GOAL = /^(Goal|Gol), Atlético Ribera/;

/** The demo's match in play. Its batches never reach the server, so the seed stays unchanged. */
function describeLiveConsole(act, options = {}) {
  return ({ demo }) => ({
    user: demo.users.referee,
    beforeOpen: (page) => page.route('**/api/events/batch', (route) => route.abort()),
    async act(page) {
      await page.getByRole('timer').waitFor();
      await act?.(page);
    },
    ...options,
  });
}

function describeNewMatch(act, prepareMatch?) {
  return async ({ app }) => {
    const match = await createMatchFixture(app);
    await prepareMatch?.(match);
    return { ...getConsoleOptions(match), act };
  };
}

function describePhrase(transcript) {
  return describeLiveConsole(async (page) => {
    await clickButton(page, /^(Voice|Voz)$/);
    await sendPreviewCommand(page, { type: 'sayPhrase', transcript });
    await page.getByText(transcript).first().waitFor();
  });
}

async function openPendingItems(page) {
  await recordEvent(page, HOME_GOAL, 10);
  await recordEvent(page, 'Sub, Unión Norte', 9, 11);
  await clickButton(page, /^2 (saved on this phone|not accepted)/);
}

capturePhone('console', 'in play', describeLiveConsole(), WITH_VARIANTS);
capturePhone(
  'console',
  'second yellow',
  describeLiveConsole((page) => recordEvent(page, /^(Yellow|Amarilla), Atlético/, 4)),
  WITH_VARIANTS,
);
capturePhone(
  'console',
  'small phone in sun',
  describeLiveConsole((page) => recordEvent(page, HOME_GOAL, 10), {
    language: 'es',
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 0 },
    preferences: { isSunMode: true },
  }),
);
capturePhone(
  'console',
  'half-time',
  describeNewMatch(async (page) => {
    await clickButton(page, 'Start');
    await clickButton(page, 'Half-time');
  }),
);
capturePhone('console', 'full time', describeNewMatch(undefined, finishMatch));
capturePhone('console', 'extremes', async ({ app }) =>
  getConsoleOptions(await createExtremeMatchFixture(app)),
);

capturePhone(
  'console-start',
  'squads',
  ({ demo }) => ({
    user: demo.users.referee,
    path: `/matches/${demo.sevenASide.featuredMatch.id}/console`,
    act: (page) => clickButton(page, /^(Tick all|Marcar todos)$/),
  }),
  WITH_VARIANTS,
);
capturePhone(
  'console-start',
  'other cases',
  describeNewMatch((page) => clickButton(page, 'More')),
);
capturePhone(
  'console-start',
  'postponed',
  describeNewMatch(undefined, (match) => changeMatch(match, postponeMatchEndpoint)),
);
capturePhone('console-start', 'loading', async ({ app }) => ({
  ...getConsoleOptions(await createMatchFixture(app)),
  beforeOpen: holdRequests(/agenda|referee-view/),
  isLoading: true,
}));
capturePhone('console-start', 'denied', async ({ app, demo }) => ({
  ...getConsoleOptions(await createMatchFixture(app)),
  user: demo.users.fan,
}));

capturePhone(
  'console-sheets',
  'goal',
  describeLiveConsole((page) => clickButton(page, HOME_GOAL)),
  WITH_VARIANTS,
);
capturePhone('console-sheets', 'large squad', async ({ app }) => ({
  ...getConsoleOptions(await createExtremeMatchFixture(app)),
  async act(page) {
    await clickButton(page, /^Sub, Club/);
    await clickButton(page, /^7,/);
  },
}));
capturePhone(
  'console-sheets',
  'edit',
  describeLiveConsole((page) => clickButton(page, /^Edit(ar)? 64′/)),
  WITH_VARIANTS,
);
capturePhone(
  'console-sheets',
  'undo period',
  describeLiveConsole((page) => clickButton(page, /Second half$/)),
);
capturePhone(
  'console-sheets',
  'typed minute',
  describeNewMatch(async (page) => {
    await clickButton(page, 'More');
    await clickButton(page, /^Enter a match already played/);
    await clickButton(page, HOME_GOAL);
    await clickButton(page, /^9,/);
  }),
);
capturePhone('console-sheets', 'pending items', describeLiveConsole(openPendingItems));
capturePhone(
  'console-sheets',
  'failed items',
  describeLiveConsole(openPendingItems, {
    beforeOpen: failRequests('**/api/events/batch', 'forbidden', 403),
  }),
);

capturePhone('console-voice', 'confirmation', describePhrase('gol del 9 local'), WITH_VARIANTS);
capturePhone('console-voice', 'substitution', describePhrase('sub 7 off 17 on home'));
capturePhone('console-voice', 'card', describePhrase('yellow card 4 away'));
capturePhone('console-voice', 'which team', describePhrase('goal number ten'));
capturePhone('console-voice', 'not understood', describePhrase('come on ref'));
capturePhone(
  'console-voice',
  'listening',
  describeLiveConsole((page) => clickButton(page, 'Voice')),
);
capturePhone(
  'console-voice',
  'missing pack',
  describeLiveConsole((page) => clickButton(page, 'Voice'), {
    switches: { isVoicePackInstalled: false },
  }),
);
capturePhone(
  'console-voice',
  'microphone denied',
  describeLiveConsole(undefined, { switches: { isMicrophoneAllowed: false } }),
);
