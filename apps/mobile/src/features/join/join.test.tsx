import { createPlayerEndpoint } from '@league/api';
import { acceptInvite, createInviteFixture } from '@league/test-support/invite-fixtures';
import { app, fillField, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { act, screen } from '@testing-library/react-native';

test("selects the listed player with the user's name", async () => {
  const { league, team, invite } = await createInviteFixture(app);
  await league.organizer.api.request(createPlayerEndpoint, {
    params: { id: team.id },
    body: { displayName: 'Tést USER', shirtNumber: 77 },
  });

  await renderApp({ user: await createUserFixture(app), path: invite.url });

  expect(await screen.findByRole('button', { name: 'Join as Tést USER' })).toBeEnabled();
});

test('clears a refused number when the user turns to the list', async () => {
  const { invite } = await createInviteFixture(app);
  await renderApp({ user: await createUserFixture(app), path: invite.url });
  await pressButton('I’m new', 'radio');
  await act(async () => acceptInvite(await createUserFixture(app), invite, { shirtNumber: 10 }));
  await fillField('Number', '10');
  await pressButton('Join team');
  await screen.findByText('Number already taken');

  await pressButton('I’m on the list', 'radio');

  expect(screen.queryAllByText('Number already taken').length).toBe(0);
});
