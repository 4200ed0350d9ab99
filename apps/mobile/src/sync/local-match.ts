import type { MatchPlayer, RefereeMatch } from '@league/api';
import { computeMatchState, computePlayerCards, MINUTE_MS, type TeamSide } from '@league/domain';
import { computeLocalRecord } from './local-record';
import {
  listUnsettledItems,
  type OutboxItem,
  type StoredMatch,
  type StoredMatches,
} from './stored-match';

const BACK_TO_BACK_INTERVAL_MS = 48 * 60 * MINUTE_MS;

/** A match as the referee's screens show it: the server's state, the outbox and the draft. */
export interface LocalMatch extends RefereeMatch {
  unsettledItems: OutboxItem[];
  isRetroactive: boolean;
}

/** Players dismissed in the team's previous match, where the stored rosters may predate it. */
function listLocallySuspendedIds(
  matches: StoredMatches,
  { kickoffAt }: RefereeMatch,
  teamId: string,
): string[] {
  const [previous] = Object.values(matches)
    .filter(({ match }) => [match.homeTeam.id, match.awayTeam.id].includes(teamId))
    .filter(({ match }) => match.kickoffAt < kickoffAt)
    .sort((first, second) => second.match.kickoffAt.localeCompare(first.match.kickoffAt));
  if (!previous) return [];
  const intervalMs = Date.parse(kickoffAt) - Date.parse(previous.match.kickoffAt);
  if (previous.items.length === 0 && intervalMs > BACK_TO_BACK_INTERVAL_MS) return [];
  const cardsByPlayerKey = computePlayerCards(computeLocalRecord(previous).events);
  return [...cardsByPlayerKey].flatMap(([playerKey, cards]) => (cards.dismissal ? playerKey : []));
}

export function computeLocalMatch(stored: StoredMatch, matches: StoredMatches): LocalMatch {
  const { match } = stored;
  const { presentPlayerIds, isRetroactive = false, ...reportDraft } = stored.draft;
  const record = computeLocalRecord(stored);
  // `occurredAt` is by the server's clock, and the referee's stopwatch runs on the phone's.
  const events = record.events.map((event) => ({ ...event, occurredAt: event.createdAt }));
  const { timeline, ...state } = computeMatchState({ ...record, events }, match.league);

  function buildRoster(side: TeamSide): MatchPlayer[] {
    const suspendedIds = listLocallySuspendedIds(matches, match, match[`${side}Team`].id);
    return match.rosters[side].map((player) => ({
      ...player,
      isPresent: presentPlayerIds?.includes(player.playerId) ?? player.isPresent,
      isSuspended: player.isSuspended || suspendedIds.includes(player.playerId),
    }));
  }

  const queuedReport = stored.items.flatMap((item) =>
    item.kind === 'report' && item.status !== 'failed' ? item.payload : [],
  )[0];
  const { homeShootoutScore = null, awayShootoutScore = null } = queuedReport ?? match;
  return {
    ...match,
    ...state,
    homeShootoutScore,
    awayShootoutScore,
    events: timeline,
    rosters: { home: buildRoster('home'), away: buildRoster('away') },
    report: { ...match.report, ...reportDraft },
    unsettledItems: listUnsettledItems(stored),
    isRetroactive,
  };
}
