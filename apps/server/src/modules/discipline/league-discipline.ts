import type { DisciplinePlayer, Page, SuspendedPlayer } from '@league/api';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';
import { selectLeaguePlayers } from '../players/league-players';
import { addPlayerDiscipline } from './player-discipline';

function selectSortedPlayers(database: Database): ReturnType<typeof selectLeaguePlayers> {
  return selectLeaguePlayers(database)
    .orderBy('teams.normalizedName')
    .orderBy('memberships.shirtNumber');
}

export async function listSuspensions(
  database: Database,
  leagueId: string,
): Promise<Page<SuspendedPlayer>> {
  const members = await database
    .selectFrom('teams')
    .innerJoin('memberships', 'memberships.teamId', 'teams.id')
    .select('playerId')
    .where('teams.leagueId', '=', leagueId)
    .where('endedAt', 'is', null)
    .execute();
  const suspensionsByPlayerId = new Map(
    (await addPlayerDiscipline(database, members))
      .filter((member) => member.suspension)
      .map((member) => [member.playerId, member.suspension]),
  );
  const players = await selectSortedPlayers(database)
    .where('players.id', '=', anyOfIds([...suspensionsByPlayerId.keys()]))
    .execute();
  const items = players.flatMap((player) => {
    const suspension = suspensionsByPlayerId.get(player.playerId);
    return suspension ? { suspension, ...player } : [];
  });
  return { items, nextCursor: null };
}

/** Includes the reasons for organizers' decisions, so it is for organizers only. */
export async function getDiscipline(
  database: Database,
  leagueId: string,
): Promise<{ players: DisciplinePlayer[] }> {
  const rows = await selectSortedPlayers(database)
    .where('players.leagueId', '=', leagueId)
    .execute();
  const [players, adjustments] = await Promise.all([
    addPlayerDiscipline(database, rows),
    database
      .selectFrom('sanctionAdjustments')
      .select(['id', 'playerId', 'sanctionKey', 'type', 'matchCount', 'reason'])
      .where('playerId', '=', anyOfIds(rows.map((row) => row.playerId)))
      .orderBy('id')
      .execute(),
  ]);
  return {
    players: players.map((player) => ({
      isOneCardAway:
        player.isActive && player.yellowCardCount > 0 && player.yellowsUntilSuspension === 1,
      ...player,
      sanctions: player.sanctions.map((sanction) => ({
        adjustments: adjustments.filter(
          (row) => row.playerId === player.playerId && row.sanctionKey === sanction.key,
        ),
        ...sanction,
      })),
    })),
  };
}
