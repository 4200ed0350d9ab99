import * as api from '@league/api';
import { addLeagueRole } from '../league-fixtures';
import { createEmail, createUserFixture, requestSignInCode } from '../user-fixtures';
import { ANY_USER, ANYONE, SIGNED_IN_READERS } from './audiences';
import { defineRoute } from './define-route';

async function buildSignInRequest({ app }) {
  const email = createEmail();
  return { body: { email, code: await requestSignInCode(app, email), language: 'es' } };
}

async function buildSessionRequest({ app }) {
  const { tokens } = await createUserFixture(app);
  return { body: { refreshToken: tokens.refreshToken } };
}

/** A league's only organizer cannot delete their account, so the league gets a second one. */
async function buildDeletionRequest(league) {
  await addLeagueRole(league, league.otherLeague.referee, 'organizer');
  return {};
}

export const ACCOUNT_ROUTES = [
  defineRoute(api.getHealthEndpoint, ANYONE),
  defineRoute(api.getSiteEndpoint, ANYONE),

  defineRoute(api.requestSignInCodeEndpoint, ANYONE, () => ({
    body: { email: createEmail(), language: 'es' },
  })),
  defineRoute(api.signInEndpoint, ANYONE, buildSignInRequest),
  defineRoute(api.refreshTokensEndpoint, ANYONE, buildSessionRequest),
  defineRoute(api.signOutEndpoint, ANYONE, buildSessionRequest),
  defineRoute(api.signInWithCookieEndpoint, ANYONE, buildSignInRequest),
  defineRoute(api.refreshWithCookieEndpoint, ANYONE),
  defineRoute(api.signOutWithCookieEndpoint, ANYONE),

  defineRoute(api.getProfileEndpoint, ANY_USER),
  defineRoute(api.updateProfileEndpoint, ANY_USER, () => ({
    body: { displayName: 'Alex Mora', language: 'en' },
  })),
  defineRoute(api.deleteAccountEndpoint, ANY_USER, buildDeletionRequest, { consumesLeague: true }),
  defineRoute(api.getHomeEndpoint, ANY_USER, undefined, { typicalCallerName: 'player' }),
  defineRoute(api.getAgendaEndpoint, ANY_USER, undefined, { typicalCallerName: 'referee' }),
  defineRoute(api.listRefereedMatchesEndpoint, ANY_USER, undefined, {
    typicalCallerName: 'referee',
  }),
  defineRoute(api.listOrganizedLeaguesEndpoint, ANY_USER),

  defineRoute(api.listNotificationsEndpoint, ANY_USER),
  defineRoute(api.markNotificationsReadEndpoint, ANY_USER, () => ({
    body: { id: 1, includesOlder: true },
  })),
  defineRoute(api.getNotificationSettingsEndpoint, ANY_USER),
  defineRoute(api.updateNotificationSettingsEndpoint, ANY_USER, () => ({
    body: { category: 'goals', isEnabled: true },
  })),
  defineRoute(api.registerDeviceTokenEndpoint, ANY_USER, () => ({
    body: { platform: 'ios', token: 'a1b2c3' },
  })),

  defineRoute(api.listFollowsEndpoint, ANY_USER),
  defineRoute(api.addFollowEndpoint, SIGNED_IN_READERS, ({ away }) => ({
    body: { targetType: 'team', targetId: away.id },
  })),
  // This and the revocation below delete only the caller's own row, and answer alike for any id.
  defineRoute(api.removeFollowEndpoint, ANY_USER, ({ away }) => ({ params: { id: away.id } })),

  defineRoute(api.listCalendarFeedsEndpoint, ANY_USER),
  defineRoute(api.createCalendarFeedEndpoint, SIGNED_IN_READERS, ({ home }) => ({
    body: { teamId: home.id },
  })),
  defineRoute(api.revokeCalendarFeedEndpoint, ANY_USER, async ({ organizer, home }) => {
    const body = { teamId: home.id };
    const { id } = await organizer.api.request(api.createCalendarFeedEndpoint, { body });
    return { params: { id } };
  }),
];
