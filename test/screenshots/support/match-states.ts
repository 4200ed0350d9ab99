import { overrideScoreEndpoint, postponeMatchEndpoint } from '@league/api';
import { createLeagueFixture, createTeamFixture } from '../../support/league-fixtures';
import {
  buildPlayerEvent,
  changeMatch,
  createMatchFixture,
  enterAndConfirmResult,
  finishMatch,
  scheduleMatch,
  startMatch,
} from '../../support/match-fixtures';

function buildGoals(team, goalCount) {
  return Array.from({ length: goalCount }, (_, index) =>
    buildPlayerEvent('goal', team, 9 + (index % 3), { minute: 3 * index + goalCount }),
  );
}

/** A match in play at 12–10, with the longest names. */
export async function createExtremeMatch(app) {
  const league = await createLeagueFixture(app, {
    name: 'Campeonato Municipal de Veteranos de la Sierra Norte',
    city: 'San Sebastián de los Reyes',
  });
  const players = { 9: 'Francisco Javier Fernández de Córdoba', 10: 'Sam Okafor' };
  const homeName = 'Club Deportivo Veteranos de San Sebastián de los Reyes';
  const home = await createTeamFixture(league, homeName, players);
  const away = await createTeamFixture(league, 'Agrupación Torrelodones', players);
  const match = await scheduleMatch(league, home, away);
  await startMatch(match, [...buildGoals(home, 12), ...buildGoals(away, 10)]);
  return match;
}

/** By state name, a function of `{ app, demo }` that gives a match in that state. */
export const MATCH_STATES = {
  'before kickoff': ({ demo }) => demo.elevenASide.matches.at(-1),
  async corrected({ app }) {
    const match = await createMatchFixture(app);
    await finishMatch(match, [buildPlayerEvent('own_goal', match.home, 4)]);
    await changeMatch(match, overrideScoreEndpoint, { homeScore: 1, awayScore: 1 });
    return match;
  },
  async postponed({ app }) {
    const match = await createMatchFixture(app);
    await changeMatch(match, postponeMatchEndpoint);
    return match;
  },
  async walkover({ app }) {
    const match = await createMatchFixture(app);
    await enterAndConfirmResult(match, 3, 0, { outcome: 'home_walkover' });
    return match;
  },
};

/** For `beforeOpen`: the page's clock is far enough ahead that the referee's contact is stale. */
export function advancePastRefereeTimeout(page) {
  return page.clock.setSystemTime(Date.now() + 10 * 60_000);
}
