import { capturePhone } from './support/capture-screen';

capturePhone(
  'settings',
  'loaded',
  ({ demo }) => ({ user: demo.users.referee, path: '/settings' }),
  { hasVariants: true },
);
capturePhone('settings', 'signed out', () => ({ path: '/settings' }));
capturePhone('settings', 'name sheet', ({ demo }) => ({
  user: demo.users.fan,
  path: '/settings',
  act: (page) => page.getByText('Lucía Navarro').click(),
}));
