import { followTeam } from '@league/test-support/follow-fixtures';
import { createLeagueFixture } from '@league/test-support/league-fixtures';
import {
  buildPlayerEvent,
  createMatchFixture,
  sendEvents,
  startMatch,
} from '@league/test-support/match-fixtures';
import { app, fillField, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { act, screen } from '@testing-library/react-native';

test("updates a followed team's live score on Home without a refresh", async () => {
  const match = await createMatchFixture(app);
  await startMatch(match);
  const user = await createUserFixture(app);
  await followTeam(user, match.home);
  await renderApp({ user });
  await screen.findByText('0–0');

  await act(() => sendEvents(match, [buildPlayerEvent('goal', match.home, 9)]));

  expect(await screen.findByText('1–0')).toBeOnTheScreen();
});

test('links an empty Home to the Agenda for a referee', async () => {
  const { referee } = await createLeagueFixture(app);
  await renderApp({ user: referee });

  await pressButton(/Matches you referee/);

  expect(await screen.findByText('No matches ahead')).toBeOnTheScreen();
});

test("shows a referee's next kickoff on an empty Home", async () => {
  const { league } = await createMatchFixture(app);

  await renderApp({ user: league.referee, path: '/home' });

  expect(await screen.findByText(/^Next: .* · \d\d:\d\d$/)).toBeOnTheScreen();
});

describe('Follow button', () => {
  async function renderLeague(user) {
    const league = await createLeagueFixture(app);
    const device = await renderApp({ user, path: `/leagues/${league.id}` });
    await screen.findByText('No fixtures yet');
    return device;
  }

  test('rolls back with a message when the request fails', async () => {
    const device = await renderLeague(await createUserFixture(app));
    device.setAirplaneMode(true);

    await pressButton('Follow Liga del Barrio');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(await screen.findByText('Follow')).toBeOnTheScreen();
  });

  test('follows once a signed-out user has signed in', async () => {
    const { email } = await createUserFixture(app, { displayName: 'Nico Vidal' });
    await renderLeague();
    await pressButton('Follow Liga del Barrio');

    await fillField('Email', email);
    await pressButton('Send code');
    await screen.findByText('Check your email');
    await fillField('6-digit code', await app.readSignInCode(email));

    expect(await screen.findByText('Following')).toBeOnTheScreen();
  });
});

describe('calendar link of a private team', () => {
  async function copyCalendarLink() {
    const { league, home } = await createMatchFixture(app, { isPublic: false });
    const device = await renderApp({ user: league.referee, path: `/teams/${home.id}` });
    await pressButton('Add to calendar');
    await pressButton('Copy link for another calendar');
    await screen.findByText('Calendar link copied');
    return device.answers.clipboard;
  }

  test("serves the team's matches", async () => {
    const feedUrl = await copyCalendarLink();

    expect(await (await fetch(feedUrl)).text()).toContain('Atlético Ribera v Unión Norte');
  });

  test('returns 404 after Revoke link', async () => {
    const feedUrl = await copyCalendarLink();

    await pressButton('Add to calendar');
    await pressButton('Revoke link');

    await screen.findByText('Calendar link revoked');
    expect((await fetch(feedUrl)).status).toBe(404);
  });
});
