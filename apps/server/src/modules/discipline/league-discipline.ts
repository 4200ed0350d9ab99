import type {
  DisciplinePlayer,
  LeaguePlayer,
  Page,
  PlayerDiscipline,
  SuspendedPlayer,
} from '@league/api';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';
import { selectLeaguePlayers } from '../players/league-players';
import { addPlayerDiscipline } from './player-discipline';

async function listLeagueDiscipline(
  database: Database,
  leagueId: string,
): Promise<(LeaguePlayer & PlayerDiscipline)[]> {
  const players = await selectLeaguePlayers(database)
    .where('players.leagueId', '=', leagueId)
    .orderBy('teams.normalizedName')
    .orderBy('memberships.shirtNumber')
    .execute();
  return addPlayerDiscipline(database, players);
}

export async function listSuspensions(
  database: Database,
  leagueId: string,
): Promise<Page<SuspendedPlayer>> {
  const players = await listLeagueDiscipline(database, leagueId);
  const items = players.flatMap((player) =>
    player.suspension && player.isActive ? { ...player, suspension: player.suspension } : [],
  );
  return { items, nextCursor: null };
}

/** Includes the reasons for organizers' decisions, so it is for organizers only. */
export async function getDiscipline(
  database: Database,
  leagueId: string,
): Promise<{ players: DisciplinePlayer[] }> {
  const players = await listLeagueDiscipline(database, leagueId);
  const adjustments = await database
    .selectFrom('sanctionAdjustments')
    .select(['id', 'playerId', 'sanctionKey', 'type', 'matchCount', 'reason'])
    .where('playerId', '=', anyOfIds(players.map((player) => player.playerId)))
    .orderBy('id')
    .execute();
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
