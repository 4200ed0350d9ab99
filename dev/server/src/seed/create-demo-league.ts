import {
  addLeagueRoleEndpoint,
  createLeagueEndpoint,
  createMatchEndpoint,
  createPlayerEndpoint,
  createTeamEndpoint,
  type ApiClient,
} from '@league/api';
import { DAY_MS, generateRoundRobin, groupBy, MINUTE_MS } from '@league/domain';
import { ELEVEN_A_SIDE, type LeagueDefinition } from './demo-leagues';
import { drawPlayerName } from './demo-player-names';
import type { DemoRandom } from './demo-random';
import type { DemoLeague, DemoMatch, DemoTeam, DemoUser } from './demo-types';

/** Today's round: one match in play, three that have ended, and one to come. */
const TODAY_KICKOFF_OFFSET_MINUTES = [-81, -200, -200, -320, 90];

export function getKickoffAt(
  definition: LeagueDefinition,
  round: number,
  matchIndex: number,
): string {
  const dayOffset = definition.daysUntilCurrentRound + 7 * (round - definition.currentRound);
  if (dayOffset === 0) {
    const kickoffMs = Date.now() + (TODAY_KICKOFF_OFFSET_MINUTES[matchIndex] ?? 0) * MINUTE_MS;
    return new Date(kickoffMs - (kickoffMs % (5 * MINUTE_MS))).toISOString();
  }
  const kickoff = new Date(Date.now() + dayOffset * DAY_MS);
  kickoff.setUTCHours(9 + 2 * Math.floor(matchIndex / definition.venues.length), 0, 0, 0);
  return kickoff.toISOString();
}

export async function createTeams(
  api: ApiClient,
  leagueId: string,
  definition: LeagueDefinition,
  random: DemoRandom,
): Promise<DemoTeam[]> {
  const teams: DemoTeam[] = [];
  for (const [teamIndex, body] of definition.teams.entries()) {
    const { id } = await api.request(createTeamEndpoint, { params: { id: leagueId }, body });
    const team: DemoTeam = { id, name: body.name, playerIds: {} };
    for (const shirtNumber of definition.shirtNumbers) {
      const displayName = drawPlayerName(
        random,
        definition === ELEVEN_A_SIDE ? teamIndex : -1,
        shirtNumber,
      );
      const player = await api.request(createPlayerEndpoint, {
        params: { id },
        body: { displayName, shirtNumber },
      });
      team.playerIds[shirtNumber] = player.id;
    }
    teams.push(team);
  }
  return teams;
}

/** A double round robin in whose current round the teams meet in definition order: 1 v 2, 3 v 4. */
function listPairings(
  teams: DemoTeam[],
  currentRound: number,
): Pick<DemoMatch, 'round' | 'home' | 'away'>[] {
  const slots = teams.map((_, index) => String(index));
  const pairings = generateRoundRobin(slots, { legCount: 2 });
  const currentSlots = pairings
    .filter(({ round }) => round === currentRound)
    .flatMap((pairing) => [pairing.homeTeamId, pairing.awayTeamId]);
  const slotOrder = [...new Set([...currentSlots, ...slots])];
  const getTeam = (slot: string): DemoTeam => teams[slotOrder.indexOf(slot)] as DemoTeam;
  return pairings.map(({ round, homeTeamId, awayTeamId }) => ({
    round,
    home: getTeam(homeTeamId),
    away: getTeam(awayTeamId),
  }));
}

export async function createDemoLeague(
  definition: LeagueDefinition,
  { api }: DemoUser,
  referees: DemoUser[],
  random: DemoRandom,
): Promise<DemoLeague> {
  const params = await api.request(createLeagueEndpoint, { body: definition.details });
  for (const { email } of referees)
    await api.request(addLeagueRoleEndpoint, { params, body: { email, role: 'referee' } });
  const teams = await createTeams(api, params.id, definition, random);

  const matches: DemoMatch[] = [];
  for (const pairings of groupBy(
    listPairings(teams, definition.currentRound),
    ({ round }) => round,
  ).values()) {
    for (const [matchIndex, { round, home, away }] of pairings.entries()) {
      const referee = referees[matchIndex % referees.length] as DemoUser;
      const kickoffAt = getKickoffAt(definition, round, matchIndex);
      const venue = definition.venues[matchIndex % definition.venues.length];
      const body = {
        round,
        homeTeamId: home.id,
        awayTeamId: away.id,
        kickoffAt,
        venue,
        refereeId: referee.id,
      };
      const { id } = await api.request(createMatchEndpoint, { params, body });
      matches.push({ id, round, kickoffAt, home, away, referee });
    }
  }
  const featuredMatch = matches.find(({ round }) => round === definition.currentRound) as DemoMatch;
  return { id: params.id, teams, matches, featuredMatch };
}
