import { createInviteFixture, createMemberFixture } from '@league/test-support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '@league/test-support/league-fixtures';
import { PICKED_IMAGE } from '@league/test-support/phone/fake-device';
import { app, fillField, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { screen } from '@testing-library/react-native';

/** A team with a listed player (9), a captain (5) and an open invite. */
async function createCaptainFixture() {
  const { league, team, invite } = await createInviteFixture(app);
  const user = await createMemberFixture(app, league, team, { shirtNumber: 5, isCaptain: true });
  return { league, team, invite, user };
}

describe('Team', () => {
  async function renderTeamAsCaptain() {
    const { team, invite, user } = await createCaptainFixture();
    return { invite, device: await renderApp({ user, path: `/teams/${team.id}` }) };
  }

  test("shares an invite's link", async () => {
    const { invite, device } = await renderTeamAsCaptain();

    await pressButton('Invites', 'tab');
    await pressButton('Share invite');

    expect(device.calls.sharedTexts).toEqual([expect.stringContaining(invite.url)]);
  });

  test('creates the first invite from the squad', async () => {
    const league = await createLeagueFixture(app);
    const team = await createTeamFixture(league, 'El Faro');
    await renderApp({ user: league.organizer, path: `/teams/${team.id}` });

    await pressButton('Invite players');
    await pressButton('Create invite');

    expect(await screen.findByText('Share invite')).toBeOnTheScreen();
  });

  test('revokes an invite', async () => {
    await renderTeamAsCaptain();

    await pressButton('Invites', 'tab');
    await pressButton('Revoke');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });

  test('creates an invite with fewer uses', async () => {
    await renderTeamAsCaptain();
    await pressButton('Invites', 'tab');

    await pressButton('New invite');
    await pressButton(/^Decrease/);
    await pressButton('Create invite');

    expect(await screen.findByText(/0 of 29 used/)).toBeOnTheScreen();
  });

  test('adds a player without an account', async () => {
    await renderTeamAsCaptain();

    await pressButton('Add player');
    await fillField('Name', 'Edu Cano');
    await pressButton('Number 3', 'radio');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Edu Cano, Number 3/ })).toBeOnTheScreen();
  });

  test('leaves the team', async () => {
    await renderTeamAsCaptain();

    await pressButton('Leave team');

    expect(await screen.findByText('1 player')).toBeOnTheScreen();
  });
});

describe('Player Card', () => {
  async function renderOwnCard() {
    const { user } = await createCaptainFixture();
    return renderApp({ user, path: `/players/${user.playerId}` });
  }

  test("changes the owner's name", async () => {
    await renderOwnCard();

    await pressButton('Edit');
    await fillField('Name', 'Nicolás');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Nicolás' })).toBeOnTheScreen();
  });

  test('keeps a picked photo for Retry when its upload fails', async () => {
    const device = await renderOwnCard();
    device.answers.pickedImage = PICKED_IMAGE;
    await pressButton('Add your photo');
    device.setAirplaneMode(true);
    await pressButton('Choose from gallery');
    await screen.findByText(/This needs a connection/);
    device.setAirplaneMode(false);

    await pressButton('Retry');

    expect(await screen.findByText('Change photo')).toBeOnTheScreen();
  });

  test('links to the settings when the camera is denied', async () => {
    const device = await renderOwnCard();
    device.answers.pickedImage = { status: 'denied' };

    await pressButton('Add your photo');
    await pressButton('Take a photo');
    await pressButton('Open settings');

    expect(device.calls.systemSettingsCount).toBe(1);
  });

  test('lets a captain edit the photo again after undoing a claim', async () => {
    const { league, team, user } = await createCaptainFixture();
    const { playerId } = await createMemberFixture(app, league, team, {
      playerId: team.playerIds[9],
    });
    await renderApp({ user, path: `/players/${playerId}` });

    await pressButton('Manage player');
    await pressButton('Undo claim');

    expect(await screen.findByText('Add a photo')).toBeOnTheScreen();
  });
});
