import { createEmail, createUserFixture } from '../support/user-fixtures';
import { capturePhone, captureWeb, failRequests, holdRequests } from './support/capture-screen';
import { createExtremeTeam } from './support/roster-states';

async function requestCode(page) {
  await page.getByRole('textbox').fill(createEmail());
  await page.keyboard.press('Enter');
}

async function enterWrongCode(page) {
  await requestCode(page);
  await page.getByLabel('6-digit code').fill('000 000');
  await page.getByText('That code isn’t right').waitFor();
}

capturePhone('sign-in', 'email', () => ({}), { hasVariants: true });
capturePhone('sign-in', 'sending', () => ({
  beforeOpen: holdRequests('**/api/auth/code'),
  act: requestCode,
  isLoading: true,
}));
capturePhone(
  'sign-in',
  'code',
  () => ({
    async act(page) {
      await requestCode(page);
      await page.getByLabel(/6-digit code|Código de 6 cifras/).waitFor();
    },
  }),
  { hasVariants: true },
);
capturePhone('sign-in', 'invite extremes', async ({ app }) => ({
  path: (await createExtremeTeam(app)).invite.url,
  language: 'es',
  viewport: { width: 320, height: 844 },
  act: (page) => page.getByRole('button', { name: 'Inicia sesión para unirte' }).click(),
}));
capturePhone('sign-in', 'wrong code', () => ({ act: enterWrongCode }));
capturePhone('sign-in', 'unavailable', () => ({
  beforeOpen: failRequests('**/api/auth/code'),
  async act(page) {
    await requestCode(page);
    await page.getByText('Sign-in unavailable, retry').waitFor();
  },
}));
capturePhone('sign-in', 'name', async ({ app }) => ({ user: await createUserFixture(app) }));

captureWeb('sign-in', 'email', () => ({ path: '/console' }), { hasVariants: true });
captureWeb('sign-in', 'wrong code', () => ({ path: '/console', act: enterWrongCode }));
captureWeb('sign-in', 'denied league', ({ demo }) => ({
  user: demo.users.fan,
  path: `/console/leagues/${demo.elevenASide.id}`,
}));
