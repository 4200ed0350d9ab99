import { enterResultEndpoint, postponeMatchEndpoint } from '@league/api';
import { createLeagueFixture, createTeamFixture } from '../support/league-fixtures';
import {
  createMatchFixture,
  playAndConfirmMatch,
  scheduleMatch,
  changeMatch,
} from '../support/match-fixtures';
import {
  createAbandonedMatchFixture,
  createConflictFixture,
  createFlaggedReportFixture,
} from '../support/review-fixtures';
import { capturePhone, captureWeb, failRequests, holdRequests } from './support/capture-screen';

const OVERVIEW_URL = '**/round-overview*';
const LONG_TEAM_NAME = 'Club Deportivo Veteranos de San Sebastián de los Reyes';
const WITH_VARIANTS = { hasVariants: true };

/** A conflict, a 12-10 with a long name, and a missing report of an earlier round. */
async function createBusyLeague(app) {
  const { league, home } = await createConflictFixture(app, { round: 2 });
  const longNameTeam = await createTeamFixture(league, LONG_TEAM_NAME);
  const match = await scheduleMatch(
    league,
    longNameTeam,
    await createTeamFixture(league, 'El Faro'),
    { round: 2 },
  );
  await changeMatch(match, enterResultEndpoint, { homeScore: 12, awayScore: 10 });
  await scheduleMatch(league, home, longNameTeam, { kickoffAt: '2026-10-03T10:00:00Z' });
  return league;
}

async function createPostponedMatch(app) {
  const match = await createMatchFixture(app);
  await changeMatch(match, postponeMatchEndpoint);
  return match;
}

const clickButton = (name) => (page) => page.getByRole('button', { name }).first().click();

const describeRound = (user, options) => ({ user, path: '/round', ...options });
const describeReview = (match, act) => ({
  user: match.league.organizer,
  path: `/matches/${match.id}/review`,
  act,
});

capturePhone('round', 'loaded', ({ demo }) => describeRound(demo.users.organizer), WITH_VARIANTS);
capturePhone('round', 'extremes', async ({ app }) =>
  describeRound((await createBusyLeague(app)).organizer),
);
capturePhone('round', 'picker', ({ demo }) =>
  describeRound(demo.users.organizer, { act: clickButton(/^Liga del Barrio ·/) }),
);
capturePhone('round', 'empty', async ({ app }) =>
  describeRound((await createLeagueFixture(app)).organizer),
);
capturePhone('round', 'loading', ({ demo }) =>
  describeRound(demo.users.organizer, {
    beforeOpen: holdRequests(OVERVIEW_URL),
    isLoading: true,
    act: (page) => page.getByRole('progressbar').waitFor(),
  }),
);
capturePhone('round', 'error', ({ demo }) =>
  describeRound(demo.users.organizer, { beforeOpen: failRequests(OVERVIEW_URL) }),
);

capturePhone(
  'match-review',
  'reported',
  async ({ app }) => describeReview(await createFlaggedReportFixture(app)),
  WITH_VARIANTS,
);
capturePhone('match-review', 'reported end', async ({ app }) =>
  describeReview(await createFlaggedReportFixture(app), (page) =>
    page.getByText('Reopen match report').scrollIntoViewIfNeeded(),
  ),
);
capturePhone(
  'match-review',
  'conflict',
  async ({ app }) => describeReview(await createConflictFixture(app)),
  WITH_VARIANTS,
);
capturePhone('match-review', 'loading', async ({ app }) => ({
  ...describeReview(await createMatchFixture(app)),
  beforeOpen: holdRequests('**/api/matches/*/review'),
  isLoading: true,
}));
capturePhone('match-review', 'denied', async ({ app, demo }) => ({
  ...describeReview(await createMatchFixture(app)),
  user: demo.users.fan,
}));
capturePhone('match-review', 'scheduled', async ({ app }) =>
  describeReview(await createMatchFixture(app)),
);

capturePhone(
  'match-actions',
  'enter result',
  async ({ app }) =>
    describeReview(await createMatchFixture(app), clickButton(/walkover|incomparecencia/)),
  WITH_VARIANTS,
);
capturePhone('match-actions', 'edit confirmed score', async ({ app }) => {
  const match = await createMatchFixture(app, { pointsShootoutWin: 1 });
  await playAndConfirmMatch(match);
  return describeReview(match, async (page) => {
    await clickButton('Edit score')(page);
    await clickButton('Save')(page);
  });
});
capturePhone('match-actions', 'postpone', async ({ app }) =>
  describeReview(await createMatchFixture(app), clickButton('Postpone match')),
);
capturePhone(
  'match-actions',
  'postpone abandoned',
  async ({ app }) =>
    describeReview(await createAbandonedMatchFixture(app), clickButton(/Postpone match|Aplazar/)),
  WITH_VARIANTS,
);
capturePhone(
  'match-actions',
  'result of postponed',
  async ({ app }) =>
    describeReview(await createPostponedMatch(app), clickButton(/walkover|incomparecencia/)),
  WITH_VARIANTS,
);
capturePhone('match-actions', 'reported', async ({ app }) =>
  describeReview(await createAbandonedMatchFixture(app), (page) =>
    page.getByRole('button', { name: 'Cancel match' }).scrollIntoViewIfNeeded(),
  ),
);
capturePhone('match-actions', 'referee', async ({ app }) =>
  describeReview(await createMatchFixture(app), clickButton('Change referee')),
);
capturePhone('match-actions', 'assign number', async ({ app }) =>
  describeReview(await createFlaggedReportFixture(app), clickButton('Assign')),
);

const describeConsole = (user, league, path, options) => ({
  user,
  path: `/console/leagues/${league.id}/${path}`,
  ...options,
});
const describeDemoPage = (demo, path, options) =>
  describeConsole(demo.users.organizer, demo.elevenASide, path, options);
const describeMatchPage = ({ id, league }, act, suffix = '') =>
  describeConsole(league.organizer, league, `matches/${id}${suffix}`, { act });

captureWeb('results', 'loaded', ({ demo }) => describeDemoPage(demo, 'results'), WITH_VARIANTS);
captureWeb('results', 'extremes', async ({ app }) => {
  const league = await createBusyLeague(app);
  return describeConsole(league.organizer, league, 'results', {
    viewport: { width: 1100, height: 860 },
  });
});
captureWeb('results', 'empty', async ({ app }) => {
  const league = await createLeagueFixture(app);
  return describeConsole(league.organizer, league, 'results');
});

captureWeb(
  'result-match',
  'reported',
  async ({ app }) => describeMatchPage(await createFlaggedReportFixture(app)),
  WITH_VARIANTS,
);
captureWeb('result-match', 'paper sheet', async ({ app }) =>
  describeMatchPage(await createFlaggedReportFixture(app), async (page) => {
    await clickButton('Delete Red card')(page);
    await page.getByLabel('Minute').fill('45+2');
    await page.getByLabel('Number', { exact: true }).fill('7');
    await page.keyboard.press('Enter');
    await page.getByLabel('Event').selectOption('sub');
    await page.getByLabel('Number off').fill('9');
    await page.keyboard.press('Enter');
  }),
);
captureWeb(
  'result-match',
  'enter result',
  async ({ app }) =>
    describeMatchPage(
      await createMatchFixture(app, { pointsShootoutWin: 1 }),
      clickButton(/walkover|incomparecencia/),
    ),
  WITH_VARIANTS,
);
captureWeb(
  'result-match',
  'postpone abandoned',
  async ({ app }) =>
    describeMatchPage(await createAbandonedMatchFixture(app), async (page) => {
      await clickButton(/^(More|Más)$/)(page);
      await page.getByRole('menuitem', { name: /Postpone match|Aplazar/ }).click();
    }),
  WITH_VARIANTS,
);
captureWeb(
  'result-match',
  'result of postponed',
  async ({ app }) =>
    describeMatchPage(await createPostponedMatch(app), clickButton(/walkover|incomparecencia/)),
  WITH_VARIANTS,
);
captureWeb(
  'result-conflict',
  'open',
  async ({ app }) => describeMatchPage(await createConflictFixture(app)),
  WITH_VARIANTS,
);

captureWeb('result-print', 'sheet', ({ demo }) =>
  describeDemoPage(demo, `matches/${demo.elevenASide.featuredMatch.id}/sheet`),
);
captureWeb('result-print', 'empty', ({ demo }) => describeDemoPage(demo, 'results/sheets?round=1'));
captureWeb('result-print', 'report', async ({ app }) => ({
  ...describeMatchPage(await createFlaggedReportFixture(app), undefined, '/report'),
  colorScheme: 'dark',
  language: 'es',
}));

capturePhone(
  'postponement',
  'form',
  async ({ app }) =>
    describeReview(await createMatchFixture(app), clickButton(/^(Postpone|Aplazar)/)),
  WITH_VARIANTS,
);
captureWeb(
  'postponement',
  'match',
  async ({ app }) => {
    const match = await createMatchFixture(app);
    await changeMatch(match, postponeMatchEndpoint);
    return {
      user: match.league.organizer,
      path: `/console/leagues/${match.league.id}/matches/${match.id}`,
    };
  },
  WITH_VARIANTS,
);
