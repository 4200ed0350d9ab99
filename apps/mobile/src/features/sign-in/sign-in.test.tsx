import { signOutEndpoint } from '@league/api';
import { addLeagueRole, createLeagueFixture } from '@league/test-support/league-fixtures';
import {
  app,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '@league/test-support/phone/render-app';
import { createEmail, createUserFixture } from '@league/test-support/user-fixtures';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { formatEmail } from './format-email';

async function requestCode(email) {
  await fillField('Email', email);
  await pressButton('Send code');
}

test('signs a new user in with a pasted code and a name', async () => {
  const email = createEmail();
  await renderApp();
  await requestCode(email);
  await screen.findByText('Check your email');

  await fillField('6-digit code', (await app.readSignInCode(email)).replace(/^\d{3}/, '$& '));
  await fillField('Your name', 'Nico Vargas');
  await pressButton('Continue');

  await pressButton('Settings', 'tab');
  expect(await screen.findByText('Nico Vargas')).toBeOnTheScreen();
});

test('offers a new referee the name that the organizer typed', async () => {
  const email = createEmail();
  await addLeagueRole(await createLeagueFixture(app), { email, displayName: 'Ana Gil' }, 'referee');
  await renderApp();
  await requestCode(email);
  await screen.findByText('Check your email');

  await fillField('6-digit code', await app.readSignInCode(email));

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Ana Gil');
});

test('says that sign-in is unavailable without a connection', async () => {
  const device = await renderApp();
  device.setAirplaneMode(true);

  await requestCode(createEmail());

  expect(await screen.findByText('Sign-in unavailable, retry')).toBeOnTheScreen();
});

test("shows the first screen in the phone's language", async () => {
  await renderApp({ languageTag: 'es-MX' });

  expect(await screen.findByText('Tu liga, en directo')).toBeOnTheScreen();
});

test("follows the phone's language on a return to the foreground", async () => {
  AppState.addEventListener.mockClear();
  const device = await renderApp();
  await screen.findByText('Your league, live');
  device.getLanguageTags = () => ['es-ES'];

  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText('Tu liga, en directo')).toBeOnTheScreen();
});

test('applies the language that is chosen in Settings', async () => {
  await renderApp({ path: '/settings' });

  await pressButton('Español', 'radio');

  expect(await screen.findByText('Idioma de la app')).toBeOnTheScreen();
});

test('takes an invite code on the first screen', async () => {
  await renderApp();

  await pressButton('Join with an invite');

  expect(await screen.findByLabelText('Invite code or link')).toBeOnTheScreen();
});

test('lets an email address wrap at its separators', () => {
  expect(formatEmail('ana.gil@example.com').split('\u200B')).toEqual([
    'ana',
    '.gil',
    '@example',
    '.com',
  ]);
});

test('stays signed in after a restart without a connection', async () => {
  const user = await createUserFixture(app);
  const device = await renderApp({ user, path: '/settings' });
  await screen.findByText('Test User');
  device.setAirplaneMode(true);

  await restartApp(device, '/settings');

  expect(await screen.findByText('Test User')).toBeOnTheScreen();
});

test('returns to sign-in when the server has revoked the session', async () => {
  const user = await createUserFixture(app);
  await user.api.request(signOutEndpoint, { body: user.tokens });

  await renderApp({ user });

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
