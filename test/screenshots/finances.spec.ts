import { createPricedMatchFixture } from '../support/finance-fixtures';
import { startNextSeason } from '../support/knockout-fixtures';
import { createMatchFixture, enterAndConfirmResult } from '../support/match-fixtures';
import { capturePhone, captureWeb, failRequests, holdRequests } from './support/capture-screen';

const WITH_VARIANTS = { hasVariants: true };

function describeFinances(demo, pathSuffix = '', league = demo.elevenASide) {
  return {
    user: demo.users.organizer,
    path: `/console/leagues/${league.id}/finances${pathSuffix}`,
  };
}

function describeStatement(demo) {
  return describeFinances(demo, `/${demo.elevenASide.teams[0].id}`);
}

function describeTeamStatement(demo, league = demo.elevenASide) {
  return { user: demo.users.organizer, path: `/teams/${league.teams[0].id}/statement` };
}

async function openPayment(page) {
  await page.getByRole('button', { name: /^(Record payment|Anotar pago)$/ }).click();
  await page.getByLabel(/^(Team|Equipo)$/).selectOption('Atlético Ribera');
}

captureWeb('finances', 'teams', ({ demo }) => describeFinances(demo), WITH_VARIANTS);
captureWeb(
  'finances',
  'ledger',
  ({ demo }) => describeFinances(demo, '?tab=ledger'),
  WITH_VARIANTS,
);
captureWeb('finances', 'referees', ({ demo }) => describeFinances(demo, '?tab=referees'));
captureWeb('finances', 'nothing paid', ({ demo }) => ({
  ...describeFinances(demo, '', demo.sevenASide),
  viewport: { width: 360, height: 860 },
}));
captureWeb('finances', 'empty', async ({ app }) => {
  const { league } = await createMatchFixture(app);
  return { user: league.organizer, path: `/console/leagues/${league.id}/finances` };
});
captureWeb(
  'finances',
  'unsettled season',
  async ({ app }) => {
    const match = await createPricedMatchFixture(app);
    await enterAndConfirmResult(match, 2, 1);
    const league = await startNextSeason(match.league);
    return { user: league.organizer, path: `/console/leagues/${league.id}/finances` };
  },
  WITH_VARIANTS,
);

captureWeb(
  'finance-forms',
  'prices set late',
  async ({ app }) => {
    const match = await createMatchFixture(app);
    await enterAndConfirmResult(match, 2, 1);
    return {
      user: match.league.organizer,
      path: `/console/leagues/${match.league.id}/finances`,
      async act(page) {
        await page.getByRole('button', { name: /Set prices|Poner tarifas/ }).click();
        await page.getByLabel(/Match fee|Cuota de partido/).fill('35');
        await page.getByRole('checkbox').check();
      },
    };
  },
  WITH_VARIANTS,
);
captureWeb(
  'finance-forms',
  'payment',
  ({ demo }) => ({ ...describeFinances(demo), act: openPayment }),
  WITH_VARIANTS,
);
captureWeb('finance-forms', 'invalid pitch payment', ({ demo }) => ({
  ...describeFinances(demo),
  async act(page) {
    await openPayment(page);
    await page.getByLabel('Kind of entry').selectOption('pitch_payment');
    await page.getByLabel('Amount').fill('1.250');
    await page.keyboard.press('Enter');
  },
}));
captureWeb(
  'finance-forms',
  'prices',
  ({ demo }) => ({
    ...describeFinances(demo),
    act: (page) => page.getByRole('button', { name: /Prices|Tarifas/ }).click(),
  }),
  WITH_VARIANTS,
);

captureWeb('statement', 'team', ({ demo }) => describeStatement(demo), WITH_VARIANTS);
captureWeb('statement', 'empty', async ({ app }) => {
  const { league, home } = await createMatchFixture(app);
  return { user: league.organizer, path: `/console/leagues/${league.id}/finances/${home.id}` };
});
captureWeb('statement', 'print', ({ demo }) => ({
  ...describeStatement(demo),
  viewport: { width: 718, height: 1040 },
  colorScheme: 'dark',
  async act(page) {
    await page.getByRole('table').waitFor();
    await page.emulateMedia({ media: 'print' });
  },
}));

capturePhone('team-statement', 'loaded', ({ demo }) => describeTeamStatement(demo), WITH_VARIANTS);
capturePhone('team-statement', 'long name', ({ demo }) =>
  describeTeamStatement(demo, demo.sevenASide),
);
capturePhone('team-statement', 'empty', async ({ app }) => {
  const { league, home } = await createMatchFixture(app);
  return { user: league.organizer, path: `/teams/${home.id}/statement` };
});
capturePhone('team-statement', 'loading', ({ demo }) => ({
  ...describeTeamStatement(demo),
  beforeOpen: holdRequests('**/api/teams/*/balance'),
  isLoading: true,
}));
capturePhone('team-statement', 'error', ({ demo }) => ({
  ...describeTeamStatement(demo),
  beforeOpen: failRequests('**/api/teams/*/balance'),
}));
capturePhone('team-statement', 'denied', ({ demo }) => ({
  ...describeTeamStatement(demo),
  user: demo.users.fan,
}));

capturePhone(
  'referee-pay',
  'leagues',
  ({ demo }) => ({ user: demo.users.referee, path: '/pay' }),
  WITH_VARIANTS,
);
capturePhone('referee-pay', 'statement', ({ demo }) => ({
  user: demo.users.referee,
  path: '/pay',
  act: (page) => page.getByRole('button', { name: /Liga del Barrio.*Still to receive/ }).click(),
}));
capturePhone('referee-pay', 'empty', ({ demo }) => ({ user: demo.users.newcomer, path: '/pay' }));
