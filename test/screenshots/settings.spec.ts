import { randomInt } from 'node:crypto';
import { createUserFixture } from '../support/user-fixtures';
import { capturePhone } from './support/capture-screen';

capturePhone(
  'settings',
  'loaded',
  ({ demo }) => ({ user: demo.users.referee, path: '/settings' }),
  { hasVariants: true },
);
capturePhone(
  'settings',
  'extremes',
  async ({ app }) => ({
    user: await createUserFixture(app, {
      displayName: 'Francisco Javier Fernández de Córdoba',
      email: `francisco.fernandez.${randomInt(1_000_000)}@veteranos.example`,
    }),
    path: '/settings',
  }),
  { hasVariants: true },
);
capturePhone('settings', 'scrolled', ({ demo }) => ({
  user: demo.users.referee,
  path: '/settings',
  act: (page) => page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded(),
}));
capturePhone('settings', 'signed out', () => ({ path: '/settings' }));
capturePhone('settings', 'name sheet', ({ demo }) => ({
  user: demo.users.fan,
  path: '/settings',
  act: (page) => page.getByText('Lucía Navarro').click(),
}));
