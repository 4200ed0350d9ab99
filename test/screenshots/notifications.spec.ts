import { addSanctionEndpoint, postponeMatchEndpoint, rescheduleMatchEndpoint } from '@league/api';
import { expect, sendPreviewCommand } from '../support/browser/browser-test';
import { followTeam } from '../support/follow-fixtures';
import { createMemberFixture } from '../support/invite-fixtures';
import { createCupFixture, listRoundMatches } from '../support/knockout-fixtures';
import { createLeagueFixture, createTeamFixture } from '../support/league-fixtures';
import {
  changeMatch,
  enterAndConfirmResult,
  scheduleMatch,
  sendEvents,
} from '../support/match-fixtures';
import { listNotificationTypes, scoreOpeningGoal } from '../support/notification-fixtures';
import { createUserFixture } from '../support/user-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';

const ALL_VARIANTS = { hasVariants: true };
const DENIED = { switches: { isPushAllowed: false } };
const NOT_ASKED = { switches: { isPushPromptAnswered: false } };
const LIST_URL = /api\/me\/notifications/;

function describeList(role, options) {
  return ({ demo }) => ({ user: demo.users[role], path: '/notifications', ...options });
}

function describeSettings(role, options) {
  return describeList(role, { path: '/notifications/settings', ...options });
}

capturePhone('notifications', 'bell', describeList('fan', { path: '/home' }));
capturePhone('notifications', 'fan', describeList('fan'), ALL_VARIANTS);
capturePhone('notifications', 'referee', describeList('referee', NOT_ASKED));
capturePhone('notifications', 'organizer', describeList('organizer', DENIED));
capturePhone('notifications', 'empty', describeList('newcomer'));
capturePhone('notifications', 'signed out', () => ({ path: '/notifications' }));
capturePhone(
  'notifications',
  'loading',
  describeList('fan', { beforeOpen: holdRequests(LIST_URL), isLoading: true }),
);
capturePhone('notifications', 'error', describeList('fan', { beforeOpen: failRequests(LIST_URL) }));
capturePhone(
  'notifications',
  'offline',
  describeList('captain', {
    beforeOpen: (page) => page.clock.install(),
    async act(page) {
      await page
        .getByText(/^Goal for/)
        .first()
        .waitFor();
      await sendPreviewCommand(page, { type: 'setSwitches', switches: { isAirplaneMode: true } });
      await page.getByRole('button', { name: 'Back' }).click();
      await page.clock.fastForward(10_000);
      await page.getByRole('button', { name: /^Notifications/ }).click();
      await page
        .getByText(/^Last updated/)
        .filter({ visible: true })
        .waitFor();
    },
  }),
);
capturePhone('notifications', 'playoffs', async ({ app }) => {
  const { league } = await createCupFixture(app, ['El Faro', 'Unión Norte', 'Racing', 'Real Sur']);
  const semiFinals = await listRoundMatches(league, 1);
  const user = await createUserFixture(app, { displayName: 'Nico Vidal' });
  await followTeam(user, semiFinals[0].homeTeam);
  for (const match of semiFinals) await enterAndConfirmResult(match, 1, 0);
  await expect.poll(() => listNotificationTypes(app, user)).toContain('knockout_match_set');
  return { user, path: '/notifications' };
});
capturePhone('notifications', 'extremes', async ({ app }) => {
  const league = await createLeagueFixture(app, {
    name: 'Liga Municipal de Veteranos de la Sierra Norte',
  });
  const home = await createTeamFixture(
    league,
    'Club Deportivo Veteranos de San Sebastián de los Reyes',
  );
  const match = await scheduleMatch(league, home, await createTeamFixture(league, 'El Faro'));
  const user = await createMemberFixture(app, league, home, { shirtNumber: 9 });
  await changeMatch(match, postponeMatchEndpoint);
  await changeMatch(match, rescheduleMatchEndpoint, { kickoffAt: new Date().toISOString() });
  await sendEvents(match, [{ ...(await scoreOpeningGoal(match)), deleted: true }]);
  await league.organizer.api.request(addSanctionEndpoint, {
    params: { id: user.playerId },
    body: { matchCount: 12, reason: 'Committee decision' },
  });
  await expect.poll(() => listNotificationTypes(app, user)).toContain('sanction');
  return { user, path: '/notifications', viewport: { width: 320, height: 844 } };
});

capturePhone('notification-settings', 'allowed', describeSettings('organizer'));
capturePhone('notification-settings', 'denied', describeSettings('referee', DENIED), ALL_VARIANTS);
capturePhone(
  'notification-settings',
  'link',
  describeList('fan', { path: '/settings', ...DENIED }),
);
capturePhone(
  'notification-settings',
  'referee offer',
  describeList('referee', { path: '/agenda', ...NOT_ASKED }),
);
capturePhone(
  'notification-settings',
  'organizer offer',
  describeList('organizer', { path: '/round', ...NOT_ASKED }),
);
