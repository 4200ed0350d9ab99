import { acceptInvite, createInviteFixture } from '@league/test-support/invite-fixtures';
import { app, fillField, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { act, screen } from '@testing-library/react-native';

async function enterCode(text) {
  await fillField('Invite code or link', text);
  await pressButton('Continue');
}

async function joinWithNumber(shirtNumber) {
  await pressButton('I’m new', 'radio');
  await fillField('Number', shirtNumber);
  await pressButton('Join team');
}

test('check 2: joining with a code and number 10 puts the team on Home', async () => {
  const { team, invite } = await createInviteFixture(app);
  const user = await createUserFixture(app);
  await renderApp({ user, path: '/join' });

  await enterCode(invite.code.toLowerCase());
  await joinWithNumber('10');

  expect(await screen.findByRole('button', { name: /Test User, Number 10/ })).toBeOnTheScreen();
  await pressButton('Back');
  await screen.findByRole('heading', { name: 'Home' });
  expect(await screen.findAllByText(team.name)).not.toHaveLength(0);
});

test('check 2: an invite past maxUses shows "Invite used up"', async () => {
  const { invite } = await createInviteFixture(app, { maxUses: 1 });
  await acceptInvite(await createUserFixture(app), invite);
  await renderApp({ user: await createUserFixture(app), path: '/join' });

  await enterCode(invite.url);

  expect(await screen.findByText('Invite used up')).toBeOnTheScreen();
});

test('check 3: a second player who picks 10 sees "Number already taken"', async () => {
  const { invite } = await createInviteFixture(app);
  await renderApp({ user: await createUserFixture(app), path: invite.url });
  await screen.findByText('Atlético Ribera');
  await act(async () => acceptInvite(await createUserFixture(app), invite, { shirtNumber: 10 }));

  await joinWithNumber('10');

  expect(await screen.findByText('Number already taken')).toBeOnTheScreen();
});

test('an invite link survives sign-in and leads to a claim', async () => {
  const { invite } = await createInviteFixture(app);
  const user = await createUserFixture(app, { displayName: 'Diego' });
  await renderApp({ path: invite.url });
  await pressButton('Sign in to join');
  await screen.findByText('Sign in to join Atlético Ribera');
  await fillField('Email', user.email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await fillField('6-digit code', await app.readSignInCode(user.email));

  await pressButton(/Diego Salas/, 'radio');
  await pressButton('Join as Diego Salas');

  expect(await screen.findByRole('button', { name: 'Leave team' })).toBeOnTheScreen();
});
