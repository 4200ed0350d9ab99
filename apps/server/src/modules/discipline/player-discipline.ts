import type {
  MatchSummary,
  OpponentMatch,
  PlayerDiscipline,
  PlayerSanction,
  Suspension,
} from '@league/api';
import {
  computeCardTotals,
  countMatchesRemaining,
  countSanctionMatches,
  groupBy,
  isSanctionLifted,
  replayDisciplineRecord,
  summarizeSuspension,
  type DisciplineRecord,
  type Sanction,
  type SuspensionSummary,
} from '@league/domain';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';
import { selectMatchSummaries } from '../matches/match-queries';
import { listDisciplineRecords } from './discipline-records';

interface PlayerReplay {
  playerId: string;
  totals: Omit<PlayerDiscipline, 'suspension'>;
  suspension: SuspensionSummary | null;
}

export function toOpponentMatch(match: MatchSummary, teamId: string): OpponentMatch {
  const { id, round, knockout, kickoffAt, homeTeam, awayTeam } = match;
  return { id, round, knockout, kickoffAt, opponent: homeTeam.id === teamId ? awayTeam : homeTeam };
}

function toPlayerSanction(sanction: Sanction): PlayerSanction {
  return {
    key: sanction.key,
    reason: sanction.reason,
    matchId: sanction.matchId,
    effectiveAt: sanction.effectiveAt,
    matchCount: countSanctionMatches(sanction),
    matchesRemaining: countMatchesRemaining(sanction),
    servedMatchIds: sanction.servedMatches.map((match) => match.id),
    isLifted: isSanctionLifted(sanction),
  };
}

function toSuspension(summary: SuspensionSummary, matches: MatchSummary[]): Suspension {
  const missedMatches = matches.flatMap((match) => {
    const missed = summary.missedMatches.find(({ matchId }) => matchId === match.id);
    return missed ? toOpponentMatch(match, missed.teamId) : [];
  });
  return { ...summary, missedMatches };
}

function replayRecord(record: DisciplineRecord): PlayerReplay[] {
  const { rules, matches, pendingMatches } = record;
  const replay = replayDisciplineRecord(record);
  const sanctionsByPlayerId = groupBy(replay.sanctions, (row) => row.playerId);
  const hasKnockoutStarted = [...matches, ...pendingMatches].some((match) => match.isKnockout);
  return [...groupBy(record.memberships, (row) => row.playerId)].map(([playerId, memberships]) => {
    const sanctions = sanctionsByPlayerId.get(playerId) ?? [];
    return {
      playerId,
      totals: {
        sanctions: sanctions.map(toPlayerSanction),
        ...computeCardTotals(replay.cardsByPlayerId.get(playerId) ?? [], rules, hasKnockoutStarted),
      },
      suspension: summarizeSuspension(sanctions, memberships, record),
    };
  });
}

/**
 * Adds cards, sanctions and the current suspension to `players`, who may be of several leagues,
 * with a fixed number of queries.
 */
export async function addPlayerDiscipline<Player extends { playerId: string }>(
  database: Database,
  players: readonly Player[],
): Promise<(Player & PlayerDiscipline)[]> {
  const playerIds = players.map((player) => player.playerId);
  const records = await listDisciplineRecords(database, playerIds, ['confirmed']);
  const replays = records.flatMap(replayRecord);
  const missedMatchIds = replays
    .flatMap((replay) => replay.suspension?.missedMatches ?? [])
    .map((missed) => missed.matchId);
  const missedMatches =
    missedMatchIds.length === 0
      ? []
      : await selectMatchSummaries(database)
          .where('matches.id', '=', anyOfIds(missedMatchIds))
          .orderBy('matches.kickoffAt')
          .execute();
  const replaysByPlayerId = new Map(replays.map((replay) => [replay.playerId, replay]));
  return players.flatMap((player) => {
    const replay = replaysByPlayerId.get(player.playerId);
    if (!replay) return [];
    const { totals, suspension } = replay;
    return {
      suspension: suspension && toSuspension(suspension, missedMatches),
      ...player,
      ...totals,
    };
  });
}
