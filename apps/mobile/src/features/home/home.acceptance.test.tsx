import { randomUUID } from 'node:crypto';
import { createMatchFixture } from '@league/test-support/match-fixtures';
import { app, fillField, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { screen } from '@testing-library/react-native';

test('check 1: shows the empty state with Discover and Join when nothing is followed', async () => {
  await renderApp({ user: await createUserFixture(app) });

  expect(await screen.findByText('Follow a league or use an invite')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Discover' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeOnTheScreen();
});

test('adds a league that is followed in Discover to Home', async () => {
  const { league } = await createMatchFixture(app, { name: `Liga ${randomUUID()}` });
  await renderApp({ user: await createUserFixture(app) });
  await pressButton('Discover');
  await fillField('Find a league', league.name);

  await pressButton(`Follow ${league.name}`);

  await pressButton('Home', 'tab');
  expect(await screen.findByText('Atlético Ribera')).toBeOnTheScreen();
});
