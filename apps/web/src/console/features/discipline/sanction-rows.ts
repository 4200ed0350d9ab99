import type { DisciplinePlayer, OpponentMatch, SanctionDetail } from '@league/api';
import { sumBy } from '@league/domain';

export interface SanctionRow extends SanctionDetail {
  player: DisciplinePlayer;
  /** The next match that will serve this sanction, after the player's earlier ones. */
  nextMissedMatch: OpponentMatch | undefined;
}

/** Every sanction of `players`, newest first. */
export function listSanctionRows(players: DisciplinePlayer[]): SanctionRow[] {
  const rows = players.flatMap((player) =>
    player.sanctions.map((sanction, index) => {
      const earlierCount = sumBy(player.sanctions.slice(0, index), (row) => row.matchesRemaining);
      return {
        ...sanction,
        player,
        nextMissedMatch: player.suspension?.missedMatches[earlierCount],
      };
    }),
  );
  return rows.sort((first, second) =>
    (second.effectiveAt ?? '').localeCompare(first.effectiveAt ?? ''),
  );
}
