import { createPricedMatchFixture, recordEntry } from '@league/test-support/finance-fixtures';
import { createMemberFixture } from '@league/test-support/invite-fixtures';
import {
  buildPlayerEvent,
  enterAndConfirmResult,
  playAndConfirmMatch,
} from '@league/test-support/match-fixtures';
import { app, pressButton, renderApp } from '@league/test-support/phone/render-app';
import { createUserFixture } from '@league/test-support/user-fixtures';
import { screen } from '@testing-library/react-native';

async function createPaidReferee(...leagueOptions) {
  const referee = await createUserFixture(app, { displayName: 'Marta Gil' });
  for (const options of leagueOptions) {
    await enterAndConfirmResult(await createPricedMatchFixture(app, { referee, ...options }), 1, 0);
  }
  return referee;
}

test('shows a captain the fines and what is left after a part payment', async () => {
  const match = await createPricedMatchFixture(app);
  const { league, home } = match;
  await playAndConfirmMatch(match, [
    buildPlayerEvent('yellow', home, 4),
    buildPlayerEvent('yellow', home, 7),
  ]);
  await recordEntry(league, 'team_payment', 1250, { teamId: home.id });
  const user = await createMemberFixture(app, league, home, { isCaptain: true });

  await renderApp({ user, path: `/teams/${home.id}/statement` });

  expect(await screen.findByText('Yellow card × 2')).toBeOnTheScreen();
  expect(screen.getByText('€26.50')).toBeOnTheScreen();
});

test("refuses the team's statement to a player who is not a captain", async () => {
  const { league, home } = await createPricedMatchFixture(app);
  const user = await createMemberFixture(app, league, home);

  await renderApp({ user, path: `/teams/${home.id}/statement` });

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});

test("adds up a referee's pay across leagues, one total per currency", async () => {
  const user = await createPaidReferee({}, {}, { currency: 'GBP' });
  await renderApp({ user, path: '/settings' });

  await pressButton(/My pay/);

  expect(await screen.findAllByText('€80.00')).not.toHaveLength(0);
});

test("opens a referee's statement in one league", async () => {
  await renderApp({ user: await createPaidReferee({}), path: '/pay' });

  await pressButton(/Liga del Barrio/);

  expect(await screen.findByText('Atlético Ribera v Unión Norte')).toBeOnTheScreen();
});
