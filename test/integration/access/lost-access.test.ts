import {
  CLOSE_CODE_NOT_FOUND,
  createCalendarFeedEndpoint,
  deleteAccountEndpoint,
  removeLeagueRoleEndpoint,
  removePlayerEndpoint,
  undoClaimEndpoint,
  updateLeagueEndpoint,
} from '@league/api';
import { describe, expect, test } from 'vitest';
import { followTeam } from '../../support/follow-fixtures';
import { createMemberFixture } from '../../support/invite-fixtures';
import { addLeagueRole } from '../../support/league-fixtures';
import { connectViewer } from '../../support/live-viewer';
import { buildPlayerEvent, startMatch } from '../../support/match-fixtures';
import { createScheduledMatch } from '../../support/route-table/match-states';
import { createRouteFixture } from '../../support/route-table/route-fixture';
import { requestAsOrganizer } from '../../support/schedule-fixtures';
import { createTestApp } from '../../support/test-app';
import { listRoutesContaining, readAllRoutes } from './read-routes';

const LEAGUE_NAME = 'Liga de Empresas';

const app = await createTestApp();

// Each of these resolves with a league, a user who can see it, and the change that ends that.

async function prepareRoleRemoval(role) {
  const league = await createRouteFixture(app, { name: LEAGUE_NAME, isPublic: false });
  const user = role === 'referee' ? league.referee : league.stranger;
  await addLeagueRole(league, user, role);
  const params = { role, userId: user.id };
  const revokeAccess = () => requestAsOrganizer(league, removeLeagueRoleEndpoint, { params });
  return { league, user, revokeAccess };
}

async function prepareMemberRemoval(endpoint) {
  const league = await createRouteFixture(app, { name: LEAGUE_NAME, isPublic: false });
  const playerId = league.home.playerIds[9];
  const user = await createMemberFixture(app, league, league.home, { playerId });
  const revokeAccess = () => league.organizer.api.request(endpoint, { params: { id: playerId } });
  return { league, user, revokeAccess };
}

async function preparePrivacyChange() {
  const league = await createRouteFixture(app, { name: LEAGUE_NAME });
  const body = { isPublic: false };
  const revokeAccess = () => requestAsOrganizer(league, updateLeagueEndpoint, { body });
  return { league, user: league.follower, revokeAccess };
}

describe.each([
  ['a referee is removed', () => prepareRoleRemoval('referee')],
  ['an organizer is removed', () => prepareRoleRemoval('organizer')],
  ['a player is removed', () => prepareMemberRemoval(removePlayerEndpoint)],
  ['a claim is undone', () => prepareMemberRemoval(undoClaimEndpoint)],
  ['a followed league turns private', preparePrivacyChange],
])('when %s', (_, prepareLoss) => {
  test("closes that user's socket", async () => {
    const { league, user, revokeAccess } = await prepareLoss();
    const match = await createScheduledMatch(league);
    const viewer = await connectViewer(app, match.id, user.tokens.accessToken);
    await expect.poll(() => viewer.messages).toHaveLength(1);

    await revokeAccess();

    await expect.poll(() => viewer.closeCode).toBe(CLOSE_CODE_NOT_FOUND);
  });

  test("returns 404 for that user's calendar feed", async () => {
    const { league, user, revokeAccess } = await prepareLoss();
    const body = { teamId: league.home.id };
    const feed = await user.api.request(createCalendarFeedEndpoint, { body });

    await revokeAccess();

    expect((await fetch(app.baseUrl + feed.path)).status).toBe(404);
  });

  test('names the league to that user on no route, also after a goal', async () => {
    const { league, user, revokeAccess } = await prepareLoss();
    await followTeam(user, league.home);
    await addLeagueRole(league, league.organizer, 'referee');

    await revokeAccess();
    const match = await createScheduledMatch({ ...league, referee: league.organizer });
    await startMatch(match, [buildPlayerEvent('goal', league.home, 7)]);
    await app.runDueJobs();

    expect(listRoutesContaining(await readAllRoutes(league, user), LEAGUE_NAME)).toEqual([]);
  });
});

test('closes the socket of a member of a private league who deletes their account', async () => {
  const { player, confirmedMatch } = await createRouteFixture(app, { isPublic: false });
  const viewer = await connectViewer(app, confirmedMatch.id, player.tokens.accessToken);
  await expect.poll(() => viewer.messages).toHaveLength(1);

  await player.api.request(deleteAccountEndpoint, {});
  await app.runDueJobs();

  await expect.poll(() => viewer.closeCode).toBe(CLOSE_CODE_NOT_FOUND);
});
