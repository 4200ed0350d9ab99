import type { MatchSummary, PlayerMatch } from '@league/api';
import {
  computePlayerCards,
  findPlayerTeamId,
  getTeamResult,
  groupBy,
  type CardEvent,
} from '@league/domain';
import { anyOfIds } from '../../database/any-of-ids';
import type { Database } from '../../database/database';
import { toOpponentMatch } from '../discipline/player-discipline';
import { isResultDue, selectMatchSummaries } from '../matches/match-queries';

type MatchPerformance = Omit<PlayerMatch, 'wasSuspended'>;

function summarizeMatch(
  match: MatchSummary,
  teamId: string,
  events: CardEvent[],
): MatchPerformance {
  const isHome = match.homeTeam.id === teamId;
  const [cards] = computePlayerCards(events).values();
  return {
    ...toOpponentMatch(match, teamId),
    goalsFor: isHome ? match.homeScore : match.awayScore,
    goalsAgainst: isHome ? match.awayScore : match.homeScore,
    result: getTeamResult(match, isHome ? 'home' : 'away'),
    goalCount: events.filter((event) => event.type === 'goal').length,
    yellowCardCount: events.filter((event) => event.type === 'yellow').length,
    dismissal: cards?.dismissal ?? null,
  };
}

/** The confirmed matches that name the player or that their team played, newest first. */
export async function listPlayerMatches(
  database: Database,
  playerId: string,
  now: Date,
): Promise<MatchPerformance[]> {
  const [memberships, events] = await Promise.all([
    database
      .selectFrom('memberships')
      .select(['playerId', 'teamId', 'startedAt', 'endedAt'])
      .where('playerId', '=', playerId)
      .orderBy('endedAt', (order) => order.asc().nullsLast())
      .execute(),
    database
      .selectFrom('matchEvents')
      .select(['matchId', 'type', 'teamId', 'playerId', 'shirtNumber'])
      .where((eb) => eb.and({ playerId, isDeleted: false }))
      .execute(),
  ]);
  const anyTeamId = anyOfIds(memberships.map((membership) => membership.teamId));
  const matches = await selectMatchSummaries(database)
    .select(['matches.homeTeamId', 'matches.awayTeamId', isResultDue(now).as('isDue')])
    .where((eb) => eb('homeTeamId', '=', anyTeamId).or('awayTeamId', '=', anyTeamId))
    .where('matches.status', '=', 'confirmed')
    .orderBy('matches.kickoffAt', 'desc')
    .execute();
  const eventsByMatchId = groupBy(events, (event) => event.matchId);
  return matches.flatMap((match) => {
    const matchEvents = eventsByMatchId.get(match.id) ?? [];
    if (matchEvents.length === 0 && !match.isDue) return [];
    const teamId = matchEvents[0]?.teamId ?? findPlayerTeamId(memberships, match);
    return teamId ? summarizeMatch(match, teamId, matchEvents) : [];
  });
}
