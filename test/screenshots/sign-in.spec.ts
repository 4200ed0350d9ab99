import { createEmail, createUserFixture } from '../support/user-fixtures';
import { capturePhone, captureWeb, failRequests } from './support/capture-screen';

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
