import type { EndpointBody, updateTeamEndpoint } from '@league/api';
import { hasMatchStarted, normalizeText } from '@league/domain';
import type { Context } from '../../context';
import type { Transaction } from '../../database/database';
import { RequestError } from '../../http/request-error';
import { requireTeamNotSeeded } from '../knockout/seeded-teams';
import { hasRecordedPlay, type LockedMatch } from '../matches/locked-match';
import { enqueueImageDeletion } from '../media/stored-images';
import { lockTeamMatches } from './team-matches';
import { changeTeamAsOrganizer } from './team-transaction';

export function updateTeam(
  context: Context,
  userId: string,
  teamId: string,
  changes: EndpointBody<typeof updateTeamEndpoint>,
): Promise<void> {
  return changeTeamAsOrganizer(context, userId, teamId, async (transaction, team) => {
    const { name = team.name, kit } = changes;
    await transaction
      .updateTable('teams')
      .set({ name, normalizedName: normalizeText(name), ...kit })
      .where('id', '=', teamId)
      .execute();
  });
}

/** An annulled match keeps its events, and a conflict holds a referee's unreviewed ones. */
function isMatchDeletable(match: LockedMatch): boolean {
  return !hasMatchStarted(match.status) && !hasRecordedPlay(match) && !match.hasConflict;
}

/** No page shows a player without a membership, so nobody could remove their name or photo. */
async function deletePlayersWithoutMembership(
  transaction: Transaction,
  leagueId: string,
): Promise<void> {
  const players = await transaction
    .deleteFrom('players')
    .where('leagueId', '=', leagueId)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('memberships').select('id').whereRef('playerId', '=', 'players.id'))),
    )
    .returning('photoUrl')
    .execute();
  const photoUrls = players.map((player) => player.photoUrl);
  await enqueueImageDeletion(transaction, photoUrls);
}

export function deleteTeam(context: Context, userId: string, teamId: string): Promise<void> {
  return changeTeamAsOrganizer(context, userId, teamId, async (transaction, team) => {
    await requireTeamNotSeeded(transaction, teamId);
    const matches = await lockTeamMatches(transaction, teamId);
    if (!matches.every(isMatchDeletable)) {
      throw new RequestError('team_has_matches', `team ${teamId} has a started match`);
    }
    await transaction
      .deleteFrom('matches')
      .where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }))
      .execute();
    await transaction.deleteFrom('teams').where('id', '=', teamId).execute();
    await enqueueImageDeletion(transaction, [team.crestUrl]);
    await deletePlayersWithoutMembership(transaction, team.leagueId);
  });
}
