import type { PlayerCard } from '@league/api';
import { hasRosterDeadlinePassed, sumBy } from '@league/domain';
import type { Context } from '../../context';
import { createNotFoundError } from '../../http/request-error';
import { hasLeagueRole, requireVisibleLeagueId } from '../access/league-access';
import { isTeamCaptain } from '../access/team-access';
import { addPlayerDiscipline } from '../discipline/player-discipline';
import { selectLeaguePlayers } from '../players/league-players';
import { isIdentityEditor } from '../players/player-access';
import { listPlayerMatches } from './list-player-matches';

export async function getPlayerCard(
  { database, clock }: Context,
  userId: string | null,
  playerId: string,
): Promise<PlayerCard> {
  const leagueId = await requireVisibleLeagueId(database, userId, 'players', playerId);
  const isSignedIn = userId !== null;
  const [[player], league, matches, isOrganizer] = await Promise.all([
    selectLeaguePlayers(database)
      .select('players.userId')
      .where('players.id', '=', playerId)
      .execute()
      .then((rows) => addPlayerDiscipline(database, rows)),
    database
      .selectFrom('leagues')
      .selectAll()
      .where('id', '=', leagueId)
      .executeTakeFirstOrThrow(createNotFoundError),
    listPlayerMatches(database, playerId, clock.now()),
    isSignedIn && hasLeagueRole(database, userId, leagueId, 'organizer'),
  ]);
  if (!player) throw createNotFoundError();
  const isOwner = isSignedIn && player.userId === userId;
  const isCaptain =
    isSignedIn && player.isActive && (await isTeamCaptain(database, userId, player.team.id));
  const isPastDeadline = hasRosterDeadlinePassed(league.rosterDeadlineAt, clock.now());
  const servedMatchIds = player.sanctions.flatMap((sanction) => sanction.servedMatchIds);
  return {
    ...player,
    league,
    goalCount: sumBy(matches, (match) => match.goalCount),
    matches: matches.map((match) => ({
      ...match,
      wasSuspended: servedMatchIds.includes(match.id),
    })),
    hasAccount: player.userId !== null,
    isOwner,
    canManage: isOrganizer || isCaptain,
    canEditIdentity:
      isOrganizer || (!isPastDeadline && isIdentityEditor(player, { isOwner, isCaptain })),
    isRosterClosed: isPastDeadline && !isOrganizer,
  };
}
