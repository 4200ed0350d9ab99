import {
  confirmMatchEndpoint,
  createKnockoutEndpoint,
  createLeagueEndpoint,
  enterResultEndpoint,
  listLeagueMatchesEndpoint,
  setQualifierCountEndpoint,
  type KnockoutPlan,
} from '@league/api';
import { createTeams, getKickoffAt } from './create-demo-league';
import { CUP } from './demo-leagues';
import { DemoRandom } from './demo-random';
import type { Demo, DemoUser } from './demo-types';

/** The quarter-finals, then both legs of the semi-finals. */
const CUP_RESULTS_BY_ROUND = [
  [
    { homeScore: 1, awayScore: 1, homeShootoutScore: 3, awayShootoutScore: 4 },
    { homeScore: 3, awayScore: 0 },
  ],
  [
    { homeScore: 1, awayScore: 2 },
    { homeScore: 2, awayScore: 0 },
  ],
  [
    { homeScore: 2, awayScore: 2 },
    { homeScore: 3, awayScore: 1, homeShootoutScore: 4, awayShootoutScore: 5 },
  ],
];

function buildLeg(round: number, matchIndex = 0): { kickoffAt: string; venue: string | null } {
  return { kickoffAt: getKickoffAt(CUP, round, matchIndex), venue: CUP.venues[0] ?? null };
}

function buildCupPlan(teamIds: string[]): KnockoutPlan {
  const roundLegs = [[buildLeg(1)], [buildLeg(2), buildLeg(3)], [buildLeg(4, 1)]];
  return {
    teamCount: teamIds.length,
    teamIds,
    rounds: roundLegs.map((legs) => ({ legs, isReseeded: false, levelTieRule: 'shootout' })),
    thirdPlace: buildLeg(4),
    resetsYellowsForKnockout: false,
    minKnockoutAppearances: 0,
  };
}

/** A knockout-only cup with its final and third-place match still to play. */
export async function seedCup({ api }: DemoUser): Promise<{ id: string }> {
  const params = await api.request(createLeagueEndpoint, { body: CUP.details });
  const teams = await createTeams(api, params.id, CUP, new DemoRandom(CUP.teams.length));
  const plan = buildCupPlan(teams.map((team) => team.id));
  await api.request(createKnockoutEndpoint, { params, body: plan });
  for (const [roundIndex, results] of CUP_RESULTS_BY_ROUND.entries()) {
    const query = { round: roundIndex + 1 };
    const { items: matches } = await api.request(listLeagueMatchesEndpoint, { params, query });
    for (const [index, result] of results.entries()) {
      const { id } = matches[index] as { id: string };
      const body = { ...result, reason: 'Acta en papel' };
      const { version } = await api.request(enterResultEndpoint, { params: { id }, body });
      await api.request(confirmMatchEndpoint, {
        params: { id },
        body: { expectedVersion: version },
      });
    }
  }
  return params;
}

export async function seedQualifiers({ users, elevenASide }: Demo): Promise<void> {
  await users.organizer.api.request(setQualifierCountEndpoint, {
    params: { id: elevenASide.id },
    body: { qualifierCount: 4 },
  });
}
