import type { MatchPlayer, MatchRosters, MatchSummary, RosterPlayer } from '@league/api';
import {
  computeCardTotals,
  ENDED_STATUSES,
  findMembershipAt,
  groupBy,
  isSanctionActiveAt,
  replayDisciplineRecord,
  type MembershipPeriod,
} from '@league/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';
import { createNotFoundError } from '../../http/request-error';
import { isLeagueVisible } from '../access/league-access';
import { selectMatchSummaries } from '../matches/match-queries';
import { listDisciplineRecords } from './discipline-records';
import { listIneligiblePlayerIds } from './knockout-eligibility';

type RosterMembership = RosterPlayer & MembershipPeriod;

/** `participants` are the players whom an event names or a report ticks as present. */
export type RosterScope = 'everyone' | 'participants';

function selectPlayerIds(matches: readonly MatchSummary[], scope: RosterScope): RawBuilder<string> {
  if (scope === 'everyone') {
    const teamIds = matches.flatMap((match) => [match.homeTeam.id, match.awayTeam.id]);
    return sql`(select player_id from memberships where team_id = ${anyOfIds(teamIds)})`;
  }
  const anyMatchId = anyOfIds(matches.map((match) => match.id));
  return sql`(
    select player_id from match_appearances where match_id = ${anyMatchId}
    union
    select unnest(array[player_id, incoming_player_id]) from match_events where match_id = ${anyMatchId}
  )`;
}

/** Every membership of each player, oldest first. */
function listMembershipHistory(
  database: Database,
  playerIds: RawBuilder<string>,
): Promise<RosterMembership[]> {
  return (
    database
      .selectFrom('memberships')
      .innerJoin('players', 'players.id', 'memberships.playerId')
      .select(['playerId', 'teamId', 'shirtNumber', 'isCaptain', 'startedAt', 'endedAt'])
      .select(['players.displayName', 'players.photoUrl'])
      // With `in`, the planner overestimates the ids and scans every player.
      .where('playerId', '=', sql<string>`any(array${playerIds})`)
      .orderBy('endedAt', (order) => order.asc().nullsLast())
      .execute()
  );
}

/** A confirmed match keeps its rosters; until then new events resolve against the current ones. */
function findMatchMembership(
  history: RosterMembership[],
  match: MatchSummary,
): RosterMembership | undefined {
  if (match.status === 'confirmed') return findMembershipAt(history, match.kickoffAt);
  return history.find((membership) => membership.endedAt === null);
}

/** `matches`, each with its rosters, from a fixed number of queries for any matches and leagues. */
export async function listMatchRosters<Match extends MatchSummary>(
  database: Database,
  matches: readonly Match[],
  scope: RosterScope = 'everyone',
): Promise<(Match & { rosters: MatchRosters })[]> {
  const memberships = await listMembershipHistory(database, selectPlayerIds(matches, scope));
  const histories = groupBy(memberships, (row) => row.playerId);
  const playerIds = [...histories.keys()];
  const [records, ineligiblePlayerIds, appearances] = await Promise.all([
    listDisciplineRecords(database, playerIds, ENDED_STATUSES),
    listIneligiblePlayerIds(database, matches.some((match) => match.knockout) ? playerIds : []),
    database
      .selectFrom('matchAppearances')
      .selectAll()
      .where('matchId', '=', anyOfIds(matches.map((match) => match.id)))
      .execute(),
  ]);
  const replays = records.map(replayDisciplineRecord);
  const sanctionsByPlayerId = groupBy(
    replays.flatMap((replay) => replay.sanctions),
    (row) => row.playerId,
  );
  const appearancesByMatchId = groupBy(appearances, (row) => row.matchId);
  const cardsByPlayerId = new Map(replays.flatMap((replay) => [...replay.cardsByPlayerId]));
  const rulesByPlayerId = new Map(
    records.flatMap((record) => record.memberships.map((row) => [row.playerId, record.rules])),
  );

  function countYellowsUntilSuspension(match: Match, playerId: string): number {
    const rules = rulesByPlayerId.get(playerId);
    // The player's team was deleted between two of the queries.
    if (!rules) throw createNotFoundError();
    const history = cardsByPlayerId.get(playerId) ?? [];
    const earlierCards = history.filter((cards) => cards.match.kickoffAt < match.kickoffAt);
    return computeCardTotals(earlierCards, rules, match.knockout !== null).yellowsUntilSuspension;
  }

  function toMatchPlayer(match: Match, membership: RosterMembership): MatchPlayer {
    const { playerId, displayName, shirtNumber, photoUrl, isCaptain } = membership;
    const sanctions = sanctionsByPlayerId.get(playerId) ?? [];
    const matchAppearances = appearancesByMatchId.get(match.id) ?? [];
    return {
      playerId,
      displayName,
      shirtNumber,
      photoUrl,
      isCaptain,
      isPresent: matchAppearances.some((row) => row.playerId === playerId),
      isSuspended: sanctions.some((sanction) => isSanctionActiveAt(sanction, match.kickoffAt)),
      yellowsUntilSuspension: countYellowsUntilSuspension(match, playerId),
      isIneligible: match.knockout !== null && ineligiblePlayerIds.has(playerId),
    };
  }

  function buildRoster(match: Match, teamId: string): MatchPlayer[] {
    return [...histories.values()]
      .flatMap((history) => findMatchMembership(history, match) ?? [])
      .filter((membership) => membership.teamId === teamId)
      .map((membership) => toMatchPlayer(match, membership))
      .sort((first, second) => first.shirtNumber - second.shirtNumber);
  }

  return matches.map((match) => ({
    ...match,
    rosters: {
      home: buildRoster(match, match.homeTeam.id),
      away: buildRoster(match, match.awayTeam.id),
    },
  }));
}

export async function getMatchRosters(
  { database }: Context,
  userId: string | null,
  matchId: string,
): Promise<MatchRosters> {
  const visibleMatches = await selectMatchSummaries(database)
    .where('matches.id', '=', matchId)
    .where(isLeagueVisible(userId))
    .execute();
  const [match] = await listMatchRosters(database, visibleMatches);
  if (!match) throw createNotFoundError();
  return match.rosters;
}
