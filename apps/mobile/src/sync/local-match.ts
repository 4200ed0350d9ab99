import type { MatchPlayer, RefereeMatch } from '@league/api';
import {
  computeMatchState,
  computePlayerCards,
  isMatchInPlay,
  MINUTE_MS,
  sumBy,
  type PlayerCards,
  type TeamSide,
} from '@league/domain';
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

function computeLocalCards(stored: StoredMatch): Map<string, PlayerCards> {
  return computePlayerCards(computeLocalRecord(stored).events);
}

/** The players whose cards in `stored` give a sanction. */
function listSanctionedIds(stored: StoredMatch, earlierMatches: StoredMatch[]): string[] {
  const cardsByPlayerId = computeLocalCards(stored);
  // `yellowsUntilSuspension` counts only the matches that the server knew had ended. The stored
  // status of a match that has left the agenda is out of date.
  const uncountedCards = earlierMatches
    .filter((earlier) => earlier.isInAgenda)
    .filter(({ match }) => match.status === 'scheduled' || isMatchInPlay(match.status))
    .map(computeLocalCards);

  function isSanctioned({ playerId, yellowsUntilSuspension }: MatchPlayer): boolean {
    const cards = cardsByPlayerId.get(playerId);
    if (!cards) return false;
    const yellowCount = sumBy(
      [...uncountedCards, cardsByPlayerId],
      (matchCards) => matchCards.get(playerId)?.accumulatedYellowCount ?? 0,
    );
    return cards.dismissal !== null || yellowCount === yellowsUntilSuspension;
  }

  const { home, away } = stored.match.rosters;
  return [...home, ...away].filter(isSanctioned).map((player) => player.playerId);
}

/** Players sanctioned in the team's previous match, where the stored rosters may predate it. */
function listLocallySuspendedIds(
  matches: StoredMatches,
  { kickoffAt }: RefereeMatch,
  teamId: string,
): string[] {
  const [previous, ...earlierMatches] = Object.values(matches)
    .filter(({ match }) => [match.homeTeam.id, match.awayTeam.id].includes(teamId))
    .filter(({ match }) => match.kickoffAt < kickoffAt)
    .sort((first, second) => second.match.kickoffAt.localeCompare(first.match.kickoffAt));
  if (!previous) return [];
  const intervalMs = Date.parse(kickoffAt) - Date.parse(previous.match.kickoffAt);
  if (previous.items.length === 0 && intervalMs > BACK_TO_BACK_INTERVAL_MS) return [];
  return listSanctionedIds(previous, earlierMatches);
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
