import { randomUUID } from 'node:crypto';
import * as api from '@league/api';
import { createImageFile } from '../image-fixtures';
import { createMemberFixture, getTeam } from '../invite-fixtures';
import { allowCallers, ORGANIZER, READERS, TEAM_MANAGERS } from './audiences';
import { defineRoute, targetPlayer } from './define-route';

const OWNER_AND_ORGANIZER = allowCallers('player', 'organizer');
const reason = 'Committee decision';
// Every row adds its player under this number, so that repeated requests never fill a team.
const shirtNumber = 50;

async function releaseShirtNumber({ organizer }, team) {
  const { roster } = await getTeam(organizer, team);
  const holder = roster.find((player) => player.shirtNumber === shirtNumber);
  if (!holder) return;
  await organizer.api.request(api.removePlayerEndpoint, { params: { id: holder.playerId } });
}

async function buildNewPlayerRequest(league) {
  await releaseShirtNumber(league, league.home);
  return { params: { id: league.home.id }, body: { displayName: 'Teo Bravo', shirtNumber } };
}

async function createListedPlayer(league) {
  const request = await buildNewPlayerRequest(league);
  return league.organizer.api.request(api.createPlayerEndpoint, request);
}

async function createSanction(league) {
  const { id } = await createListedPlayer(league);
  const request = { params: { id }, body: { matchCount: 2, reason } };
  const { key } = await league.organizer.api.request(api.addSanctionEndpoint, request);
  return { id, sanctionKey: key };
}

export const PLAYER_ROUTES = [
  defineRoute(api.getPlayerCardEndpoint, READERS, targetPlayer()),
  defineRoute(api.createPlayerEndpoint, TEAM_MANAGERS, buildNewPlayerRequest),
  defineRoute(api.updatePlayerEndpoint, OWNER_AND_ORGANIZER, ({ player }) => ({
    params: { id: player.playerId },
    body: { displayName: `Nico ${randomUUID()}`, shirtNumber: 2 },
  })),
  defineRoute(
    api.uploadPlayerPhotoEndpoint,
    OWNER_AND_ORGANIZER,
    targetPlayer({ file: await createImageFile() }),
  ),
  defineRoute(api.removePlayerPhotoEndpoint, OWNER_AND_ORGANIZER, targetPlayer()),
  defineRoute(api.removePlayerEndpoint, TEAM_MANAGERS, async (league) => ({
    params: await createListedPlayer(league),
  })),
  defineRoute(api.undoClaimEndpoint, TEAM_MANAGERS, async (league) => {
    const { id } = await createListedPlayer(league);
    await createMemberFixture(league.app, league, league.home, { playerId: id });
    return { params: { id } };
  }),
  defineRoute(api.listFormerPlayersEndpoint, ORGANIZER, ({ home }) => ({
    params: { id: home.id },
  })),
  defineRoute(api.transferPlayerEndpoint, ORGANIZER, async (league) => {
    await releaseShirtNumber(league, league.away);
    const { id } = await createListedPlayer(league);
    return { params: { id }, body: { teamId: league.away.id, shirtNumber } };
  }),

  defineRoute(api.addSanctionEndpoint, ORGANIZER, async (league) => ({
    params: await createListedPlayer(league),
    body: { matchCount: 2, reason, matchId: league.confirmedMatch.id },
  })),
  defineRoute(api.extendSanctionEndpoint, ORGANIZER, async (league) => ({
    params: await createSanction(league),
    body: { matchCount: 1, reason },
  })),
  defineRoute(api.liftSanctionEndpoint, ORGANIZER, async (league) => ({
    params: await createSanction(league),
    body: { reason },
  })),
];
