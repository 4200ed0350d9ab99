import { sendPreviewCommand } from '../support/browser/browser-test';
import { createLeagueFixture, createTeamFixture } from '../support/league-fixtures';
import { createMatchFixture, scheduleMatch, startMatch } from '../support/match-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';
import { rewindToDemoStart } from './support/demo-clock';
import {
  advancePastRefereeTimeout,
  createExtremeMatch,
  MATCH_STATES,
} from './support/match-states';

const ALL_VARIANTS = { hasVariants: true };

function describeLiveMatch(options) {
  return ({ app, demo }) => ({
    path: `/matches/${demo.elevenASide.featuredMatch.id}`,
    beforeOpen: rewindToDemoStart({ app, demo }),
    ...options,
  });
}

function selectTab(index) {
  return (page) => page.getByRole('tab').nth(index).click();
}

async function scrollTable(page) {
  await selectTab(2)(page);
  await page.getByText('El Faro').waitFor();
  await page.mouse.wheel(0, 400);
}

capturePhone('match-live', 'timeline', describeLiveMatch(), ALL_VARIANTS);
capturePhone('match-live', 'rosters', describeLiveMatch({ act: selectTab(1) }), ALL_VARIANTS);
capturePhone('match-live', 'table scrolled', describeLiveMatch({ act: scrollTable }), ALL_VARIANTS);
capturePhone(
  'match-live',
  'extremes',
  async ({ app }) => ({
    path: `/matches/${(await createExtremeMatch(app)).id}`,
  }),
  ALL_VARIANTS,
);

for (const [state, createMatch] of Object.entries(MATCH_STATES)) {
  capturePhone('match-states', state, async (fixtures) => ({
    path: `/matches/${(await createMatch(fixtures)).id}`,
  }));
}
capturePhone(
  'match-states',
  'rosters loading',
  describeLiveMatch({ beforeOpen: holdRequests('**/rosters'), act: selectTab(1), isLoading: true }),
);
capturePhone(
  'match-states',
  'rosters error',
  describeLiveMatch({ beforeOpen: failRequests('**/rosters'), act: selectTab(1) }),
);
capturePhone('match-states', 'rosters empty', async ({ app }) => {
  const league = await createLeagueFixture(app);
  const home = await createTeamFixture(league, 'El Faro');
  const away = await createTeamFixture(league, 'Real Molino');
  return { path: `/matches/${(await scheduleMatch(league, home, away)).id}`, act: selectTab(1) };
});
capturePhone(
  'match-states',
  'stale referee',
  async ({ app }) => {
    const match = await createMatchFixture(app);
    await startMatch(match);
    return { path: `/matches/${match.id}`, beforeOpen: advancePastRefereeTimeout };
  },
  ALL_VARIANTS,
);
capturePhone(
  'match-states',
  'stale and scrolled',
  describeLiveMatch({ beforeOpen: advancePastRefereeTimeout, act: scrollTable }),
);
capturePhone(
  'match-states',
  'offline',
  describeLiveMatch({
    async act(page) {
      await page.getByText('Timeline').waitFor();
      await sendPreviewCommand(page, { type: 'setSwitches', switches: { isAirplaneMode: true } });
      await page.getByText(/^Last updated/).waitFor();
    },
  }),
);

function describePrivateMatch(options) {
  return ({ demo }) => ({ path: `/matches/${demo.privateLeague.featuredMatch.id}`, ...options });
}

capturePhone('match-states', 'private', describePrivateMatch());
capturePhone(
  'match-states',
  'loading',
  describePrivateMatch({ beforeOpen: holdRequests('**/api/matches/*'), isLoading: true }),
);
capturePhone(
  'match-states',
  'error',
  describePrivateMatch({ beforeOpen: failRequests('**/api/matches/*') }),
);
