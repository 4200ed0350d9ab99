import { createInviteFixture, createMemberFixture } from '../support/invite-fixtures';
import { createUserFixture } from '../support/user-fixtures';
import { capturePhone, failRequests, holdRequests } from './support/capture-screen';
import { createExtremeTeam } from './support/roster-states';

/** An invite to a squad that lists the user's name. */
function describeListedPlayer(options) {
  return async ({ app }) => {
    const { invite } = await createInviteFixture(app);
    const user = await createUserFixture(app, { displayName: 'Diego Salas' });
    return { user, path: invite.url, ...options };
  };
}

function joinTeam(page) {
  return page.getByRole('button', { name: 'Join as Diego Salas' }).click();
}

capturePhone(
  'join',
  'saving',
  describeListedPlayer({ beforeOpen: holdRequests('**/accept'), act: joinTeam, isLoading: true }),
);
capturePhone(
  'join',
  'save failed',
  describeListedPlayer({ beforeOpen: failRequests('**/accept'), act: joinTeam }),
);
capturePhone(
  'join',
  'error',
  describeListedPlayer({ beforeOpen: failRequests('**/api/invites/*') }),
);
capturePhone('join', 'offline', describeListedPlayer({ switches: { isAirplaneMode: true } }));
capturePhone('join', 'already joined', async ({ app }) => {
  const { league, team, invite } = await createInviteFixture(app);
  return {
    user: await createMemberFixture(app, league, team, { shirtNumber: 7 }),
    path: invite.url,
  };
});
capturePhone(
  'join',
  'extremes',
  async ({ app, demo }) => ({
    user: demo.users.newcomer,
    path: (await createExtremeTeam(app)).invite.url,
    act: (page) => page.getByRole('radio', { name: 'Francisco' }).first().click(),
  }),
  { hasVariants: true },
);
