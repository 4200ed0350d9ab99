import type {
  DisciplinePlayer,
  LeaguePlayer,
  Page,
  PlayerDiscipline,
  SuspendedPlayer,
} from '@league/api';
import type { Context } from '../../context';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';
import { requireOrganizer } from '../access/league-access';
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
  const items = players.flatMap(({ suspension, ...player }) =>
    suspension && player.isActive ? { ...player, suspension } : [],
  );
  return { items, nextCursor: null };
}

export async function getDiscipline(
  { database }: Context,
  userId: string,
  leagueId: string,
): Promise<{ players: DisciplinePlayer[] }> {
  await requireOrganizer(database, userId, leagueId);
  const players = await listLeagueDiscipline(database, leagueId);
  const adjustments = await database
    .selectFrom('sanctionAdjustments')
    .select(['id', 'playerId', 'sanctionKey', 'type', 'matchCount', 'reason'])
    .where('playerId', '=', anyOfIds(players.map((player) => player.playerId)))
    .orderBy('id')
    .execute();
  return {
    players: players.map((player) => ({
      ...player,
      isOneCardAway:
        player.isActive && player.yellowCardCount > 0 && player.yellowsUntilSuspension === 1,
      sanctions: player.sanctions.map((sanction) => ({
        ...sanction,
        adjustments: adjustments.filter(
          (row) => row.playerId === player.playerId && row.sanctionKey === sanction.key,
        ),
      })),
    })),
  };
}
