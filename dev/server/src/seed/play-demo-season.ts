import { randomUUID } from 'node:crypto';
import {
  confirmMatchEndpoint,
  sendEventBatchEndpoint,
  submitReportEndpoint,
  type EventInput,
} from '@league/api';
import type { MatchStatus } from '@league/domain';
import type { LeagueDefinition } from './demo-leagues';
import {
  buildMatchEvents,
  drawIncidents,
  LIVE_MATCH_INCIDENTS,
  type Incident,
} from './demo-match-events';
import type { DemoRandom } from './demo-random';
import type { DemoLeague, DemoMatch, DemoUser } from './demo-types';

const TODAY_STATUSES: MatchStatus[] = ['live', 'reported', 'finished', 'confirmed'];
const RED_CARD_NOTES = 'Roja al 5 visitante por una entrada por detrás. Sin más incidencias.';

function getTargetStatus(
  definition: LeagueDefinition,
  league: DemoLeague,
  match: DemoMatch,
): MatchStatus {
  if (match.round < definition.currentRound) return 'confirmed';
  if (definition.daysUntilCurrentRound > 0) return 'scheduled';
  return (
    TODAY_STATUSES[league.matches.indexOf(match) - league.matches.indexOf(league.featuredMatch)] ??
    'scheduled'
  );
}

/** One red that suspends a player for the featured match, and one in the report that awaits review. */
function listRedCards(league: DemoLeague, match: DemoMatch, status: MatchStatus): Incident[] {
  if (status === 'reported') return [{ type: 'red', side: 'away', minute: 88, shirtNumber: 5 }];
  const { round, home: featuredTeam } = league.featuredMatch;
  const side = (['home', 'away'] as const).find((candidate) => match[candidate] === featuredTeam);
  if (!side || match.round !== round - 1 || !featuredTeam.playerIds[17]) return [];
  return [{ type: 'red', side, minute: 78, shirtNumber: 17 }];
}

async function playMatch(
  organizer: DemoUser,
  match: DemoMatch,
  events: EventInput[],
  status: MatchStatus,
): Promise<void> {
  const params = { id: match.id };
  await match.referee.api.request(sendEventBatchEndpoint, {
    body: {
      matchId: match.id,
      sentAt: new Date().toISOString(),
      events: status === 'live' ? events.slice(0, -1) : events,
    },
  });
  if (status === 'live' || status === 'finished') return;
  const report = { id: randomUUID(), notes: status === 'reported' ? RED_CARD_NOTES : '' };
  const { version } = await match.referee.api.request(submitReportEndpoint, {
    params,
    body: report,
  });
  if (status === 'confirmed')
    await organizer.api.request(confirmMatchEndpoint, {
      params,
      body: { expectedVersion: version },
    });
}

export async function playDemoSeason(
  definition: LeagueDefinition,
  league: DemoLeague,
  organizer: DemoUser,
  random: DemoRandom,
): Promise<void> {
  const halfLength = definition.details.halfLengthMinutes ?? 45;
  const strongTeamIds = [league.featuredMatch.home.id, league.featuredMatch.away.id];
  for (const match of league.matches) {
    const status = getTargetStatus(definition, league, match);
    if (status === 'scheduled') continue;
    const incidents =
      status === 'live'
        ? LIVE_MATCH_INCIDENTS
        : [
            ...drawIncidents(random, match, halfLength, strongTeamIds),
            ...listRedCards(league, match, status),
          ];
    await playMatch(organizer, match, buildMatchEvents(match, halfLength, incidents), status);
  }
}
