import { createLeagueEndpoint } from '@league/api';
import { createLeagueFixture } from '../support/league-fixtures';
import { createMatchFixture, enterAndConfirmResult } from '../support/match-fixtures';
import { createLeagueWithTeams } from '../support/schedule-fixtures';
import { createUserFixture } from '../support/user-fixtures';
import { captureWeb } from './support/capture-screen';
import { describeDemoPage } from './support/console-pages';

const WITH_VARIANTS = { hasVariants: true };
const clickButton = (page, name) => page.getByRole('button', { name }).click();

function describeFirstRun(act) {
  return async ({ app }) => ({
    user: await createUserFixture(app),
    path: '/console',
    timezoneId: 'Europe/Madrid',
    act,
  });
}

function describeSetupStep(step, act) {
  return async ({ app }) => {
    const league = await createLeagueWithTeams(app, 6);
    return { user: league.organizer, path: `/console/setup/${league.id}?step=${step}`, act };
  };
}

function describeEmptyLeaguePage(name) {
  return async ({ app }) => {
    const user = await createUserFixture(app);
    const { id } = await user.api.request(createLeagueEndpoint, {
      body: {
        name: 'Liga de Veteranos de San Sebastián de los Reyes',
        city: 'Madrid',
        season: '2027',
        timeZone: 'Europe/Madrid',
        isPublic: false,
      },
    });
    return { user, path: `/console/leagues/${id}/${name}` };
  };
}

async function selectOption(page, label, text) {
  await page.getByRole('combobox', { name: label }).fill(text);
  await page.getByRole('option', { name: text }).click();
}

async function submitInvalidRules(page) {
  await selectOption(page, 'Time zone', 'Atlantic/Canary');
  await selectOption(page, 'Currency', 'GBP');
  await page.getByLabel('Minutes in each half').fill('90');
  await page.getByLabel('goals for the absent team').fill('4');
  await clickButton(page, 'Save changes');
}

async function openNameDialog(page) {
  await clickButton(page, 'Account');
  await page.getByRole('menuitem', { name: 'Change your name' }).click();
}

async function leaveUnsavedRules(page) {
  await page.getByLabel('Points for a win').fill('2');
  await page.getByRole('link', { name: 'Teams' }).click();
}

captureWeb(
  'setup',
  'league',
  describeFirstRun((page) => page.getByRole('radio').first().waitFor()),
  WITH_VARIANTS,
);
captureWeb(
  'setup',
  'league invalid',
  describeFirstRun((page) => clickButton(page, 'Create league')),
);
captureWeb('setup', 'another league', describeDemoPage('', { path: '/console/new' }));
for (const step of ['teams', 'referees', 'schedule', 'captains']) {
  captureWeb('setup', step, describeSetupStep(step));
}
captureWeb(
  'setup',
  'invite links',
  describeSetupStep('captains', async (page) => {
    await clickButton(page, /^(Get invite links|Obtener los enlaces)$/);
    await page.getByRole('table').waitFor();
  }),
  WITH_VARIANTS,
);

captureWeb('league-list', 'loaded', describeDemoPage('', { path: '/console' }), WITH_VARIANTS);
captureWeb(
  'league-list',
  'change name',
  describeDemoPage('', { path: '/console', act: openNameDialog }),
);

captureWeb('overview', 'loaded', describeDemoPage(''), WITH_VARIANTS);
captureWeb(
  'overview',
  'phone menu',
  describeDemoPage('', {
    viewport: { width: 360, height: 740 },
    act: (page) => clickButton(page, 'Menu'),
  }),
);
captureWeb('overview', 'empty', describeEmptyLeaguePage(''));
captureWeb('overview', 'checklist', async ({ app }) => {
  const { league } = await createMatchFixture(app);
  return { user: league.organizer, path: `/console/leagues/${league.id}` };
});
captureWeb('overview', 'final', async ({ app }) => {
  const match = await createMatchFixture(app);
  await enterAndConfirmResult(match, 12, 10);
  return { user: match.league.organizer, path: `/console/leagues/${match.league.id}` };
});

captureWeb('rules', 'loaded', describeDemoPage('rules'), WITH_VARIANTS);
captureWeb('rules', 'invalid', describeDemoPage('rules', { act: submitInvalidRules }));
captureWeb('rules', 'unsaved', describeDemoPage('rules', { act: leaveUnsavedRules }));

captureWeb('league-settings', 'loaded', describeDemoPage('settings'), WITH_VARIANTS);
captureWeb('league-settings', 'empty', describeEmptyLeaguePage('settings'));
for (const name of ['add organizer', 'delete league']) {
  captureWeb(
    'league-settings',
    name,
    describeDemoPage('settings', { act: (page) => clickButton(page, name) }),
  );
}

captureWeb(
  'setup-import',
  'source',
  async ({ app }) => {
    const league = await createLeagueFixture(app);
    return { user: league.organizer, path: `/console/setup/${league.id}/import` };
  },
  WITH_VARIANTS,
);
captureWeb(
  'setup-import',
  'published matches',
  async ({ app }) => {
    const { league } = await createMatchFixture(app, {}, { refereeId: null });
    return { user: league.organizer, path: `/console/setup/${league.id}?step=schedule` };
  },
  WITH_VARIANTS,
);
