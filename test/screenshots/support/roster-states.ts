import { uploadPlayerPhotoEndpoint } from '@league/api';
import sharp from 'sharp';
import { createImageFile } from '../../support/image-fixtures';
import { createInvite } from '../../support/invite-fixtures';
import { createLeagueFixture, createTeamFixture } from '../../support/league-fixtures';
import { buildPlayerEvent, playAndConfirmMatch, scheduleMatch } from '../../support/match-fixtures';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
  <rect width="400" height="400" fill="#9CC5A1"/><ellipse cx="200" cy="420" rx="170" ry="140" fill="#14408F"/>
  <circle cx="200" cy="160" r="88" fill="#33231A"/><ellipse cx="200" cy="190" rx="76" ry="86" fill="#D9A377"/>
</svg>`;

/** A team with a long name and 30 players, whose number 1 has a photo, 5 goals and a red card. */
export async function createExtremeTeam(app) {
  const league = await createLeagueFixture(app);
  const players = Array.from({ length: 30 }, (_, index) => [
    index + 1,
    index % 3 === 0 ? 'Francisco Javier Fernández-Villaverde de la Torre' : 'Edu Cano',
  ]);
  const team = await createTeamFixture(
    league,
    'Club Deportivo Veteranos de San Sebastián de los Reyes',
    Object.fromEntries(players),
  );
  const opponent = await createTeamFixture(league, 'Unión Norte');
  const goals = Array.from({ length: 5 }, () => buildPlayerEvent('goal', team, 1));
  const match = await scheduleMatch(league, team, opponent);
  await playAndConfirmMatch(match, [...goals, buildPlayerEvent('red', team, 1)]);
  await scheduleMatch(league, opponent, team, { round: 2, kickoffAt: '2099-01-16T10:00:00Z' });
  const user = league.organizer;
  await user.api.request(uploadPlayerPhotoEndpoint, {
    params: { id: team.playerIds[1] },
    file: await createImageFile(sharp(Buffer.from(PORTRAIT_SVG)).jpeg()),
  });
  return { user, league, team, opponent, invite: await createInvite(league, team) };
}
