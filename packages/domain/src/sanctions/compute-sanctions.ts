import { groupBy, sumBy } from '../collections';
import type { SanctionReason } from '../league-rules';
import { countAccumulatedYellows } from './card-totals';
import {
  groupCardsByPlayer,
  type DisciplineMatch,
  type DisciplineRecord,
  type DisciplineRules,
  type PlayerMatchCards,
} from './discipline-record';
import { findMembershipAt, type MembershipPeriod } from './membership-period';
import {
  countSanctionMatches,
  isSanctionActiveAt,
  type Sanction,
  type SanctionAdjustment,
} from './sanction';

type SanctionCause = Omit<Sanction, 'adjustments' | 'servedMatches'>;

export function getCardSanctionKeyPrefix(matchId: string): string {
  return `${matchId}-`;
}

function createCardCause(cards: PlayerMatchCards, reason: SanctionReason): SanctionCause {
  const { id: matchId, kickoffAt } = cards.match;
  // Both dismissals share a key, so that correcting one into the other keeps its adjustments.
  const key = getCardSanctionKeyPrefix(matchId) + (reason === 'second_yellow' ? 'red' : reason);
  return { key, playerId: cards.playerId, matchId, reason, effectiveAt: kickoffAt };
}

function listCardCauses(history: PlayerMatchCards[], rules: DisciplineRules): SanctionCause[] {
  const causes: SanctionCause[] = [];
  history.forEach((cards, index) => {
    if (cards.dismissal) causes.push(createCardCause(cards, cards.dismissal));
    const historySoFar = history.slice(0, index + 1);
    const yellowCount = countAccumulatedYellows(historySoFar, rules, cards.match.isKnockout);
    if (cards.accumulatedYellowCount > 0 && yellowCount % rules.yellowsForSuspension === 0) {
      causes.push(createCardCause(cards, 'yellow_accumulation'));
    }
  });
  return causes;
}

function createManualCause(adjustment: SanctionAdjustment): SanctionCause {
  const { sanctionKey, playerId, matchId, effectiveAt } = adjustment;
  return { key: sanctionKey, playerId, matchId, reason: 'manual', effectiveAt };
}

function compareCauses(first: SanctionCause, second: SanctionCause): number {
  return (first.effectiveAt ?? '').localeCompare(second.effectiveAt ?? '');
}

/** `pendingMatches` are those of the player's team. */
function canServeSanction(
  match: DisciplineMatch,
  sanction: Sanction,
  pendingMatches: readonly DisciplineMatch[],
): boolean {
  if (!isSanctionActiveAt(sanction, match.kickoffAt)) return false;
  // Another match with the same kickoff may have completed it.
  if (sanction.servedMatches.length === countSanctionMatches(sanction)) return false;
  const isEarlierMissedMatch = ({ kickoffAt }: DisciplineMatch): boolean =>
    kickoffAt < match.kickoffAt && isSanctionActiveAt(sanction, kickoffAt);
  // A walkover awarded in advance must not clear the player for a match that comes before it.
  return !(match.isAwarded && pendingMatches.some(isEarlierMissedMatch));
}

function groupMatchesByTeam(matches: readonly DisciplineMatch[]): Map<string, DisciplineMatch[]> {
  const matchesByTeamId = new Map<string, DisciplineMatch[]>();
  for (const match of matches) {
    for (const teamId of [match.homeTeamId, match.awayTeamId]) {
      const teamMatches = matchesByTeamId.get(teamId);
      if (teamMatches) teamMatches.push(match);
      else matchesByTeamId.set(teamId, [match]);
    }
  }
  return matchesByTeamId;
}

/** The matches of the team that one player belonged to at each kickoff, in kickoff order. */
function listMemberMatches(
  memberships: readonly MembershipPeriod[],
  matchesByTeamId: Map<string, DisciplineMatch[]>,
): DisciplineMatch[] {
  const matches: DisciplineMatch[] = [];
  for (const membership of memberships) {
    for (const match of matchesByTeamId.get(membership.teamId) ?? []) {
      if (findMembershipAt(memberships, match.kickoffAt) === membership) matches.push(match);
    }
  }
  return matches;
}

/** Appends each of one player's `matches` to the `servedMatches` of their oldest active sanction. */
function serveSanctions(
  sanctions: Sanction[],
  matches: readonly DisciplineMatch[],
  pendingMatches: readonly DisciplineMatch[],
): void {
  let unservedCount = sumBy(sanctions, countSanctionMatches);
  for (const match of matches) {
    if (unservedCount === 0) return;
    const sanction = sanctions.find((candidate) =>
      canServeSanction(match, candidate, pendingMatches),
    );
    if (!sanction) continue;
    sanction.servedMatches.push(match);
    unservedCount -= 1;
  }
}

/** `computeSanctions`, with the cards of each player that it grouped on the way. */
export function replayDisciplineRecord(record: DisciplineRecord): {
  sanctions: Sanction[];
  cardsByPlayerId: Map<string, PlayerMatchCards[]>;
} {
  const cardsByPlayerId = groupCardsByPlayer(record);
  const cardCauses = [...cardsByPlayerId.values()].flatMap((history) =>
    listCardCauses(history, record.rules),
  );
  const manualCauses = record.adjustments
    .filter(({ type }) => type === 'add')
    .map(createManualCause);
  const sanctions = [...cardCauses, ...manualCauses].sort(compareCauses).map((cause): Sanction => {
    const adjustments = record.adjustments.filter(
      ({ playerId, sanctionKey }) => playerId === cause.playerId && sanctionKey === cause.key,
    );
    return { adjustments, servedMatches: [], ...cause };
  });

  const membershipsByPlayerId = groupBy(record.memberships, (row) => row.playerId);
  const matchesByTeamId = groupMatchesByTeam(record.matches);
  const pendingMatchesByTeamId = groupMatchesByTeam(record.pendingMatches);
  for (const [playerId, playerSanctions] of groupBy(sanctions, (row) => row.playerId)) {
    const memberships = membershipsByPlayerId.get(playerId) ?? [];
    serveSanctions(
      playerSanctions,
      listMemberMatches(memberships, matchesByTeamId),
      listMemberMatches(memberships, pendingMatchesByTeamId),
    );
  }
  return { sanctions, cardsByPlayerId };
}

/** Replays `record` and returns every sanction, served ones included, oldest first. */
export function computeSanctions(record: DisciplineRecord): Sanction[] {
  return replayDisciplineRecord(record).sanctions;
}
