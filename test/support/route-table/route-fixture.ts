import { updateLeagueEndpoint } from '@league/api';
import { followLeague, followTeam } from '../follow-fixtures';
import { createMemberFixture } from '../invite-fixtures';
import { addLeagueRole, createLeagueFixture } from '../league-fixtures';
import { buildPlayerEvent, createMatchFixture, playAndConfirmMatch } from '../match-fixtures';
import { requestAsOrganizer } from '../schedule-fixtures';
import { createUserFixture } from '../user-fixtures';

export const REFEREE_NOTES = 'The away coach insulted the assistant.';

/**
 * A league with two teams, a confirmed match and one user for each caller name. The captain and
 * the player are in `home`. The follower of a private league followed it while it was public.
 */
export async function createRouteFixture(app, { isPublic = true, ...leagueOptions } = {}) {
  const [confirmedMatch, otherLeague, stranger, follower] = await Promise.all([
    createMatchFixture(app, leagueOptions),
    createLeagueFixture(app, { name: 'Liga Vecina' }),
    createUserFixture(app, { displayName: 'Sara Luna' }),
    createUserFixture(app, { displayName: 'Fran Cano' }),
  ]);
  const { league, home, away } = confirmedMatch;
  const [captain, player] = await Promise.all([
    createMemberFixture(app, league, home, { shirtNumber: 1, isCaptain: true }),
    createMemberFixture(app, league, home, { shirtNumber: 2 }),
    followLeague(follower, league),
    followTeam(follower, home),
    // With a second organizer there, otherOrganizer can delete their account.
    addLeagueRole(otherLeague, otherLeague.referee, 'organizer'),
  ]);
  const events = [buildPlayerEvent('goal', home, 2), buildPlayerEvent('red', away, 4)];
  await playAndConfirmMatch(confirmedMatch, events, { notes: REFEREE_NOTES });
  await requestAsOrganizer(league, updateLeagueEndpoint, { body: { isPublic } });
  const users = { stranger, follower, captain, player, otherOrganizer: otherLeague.organizer };
  return { ...league, ...users, app, isPublic, home, away, confirmedMatch, otherLeague };
}
