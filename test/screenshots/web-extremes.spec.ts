import { addPointAdjustmentEndpoint, updateLeagueEndpoint } from '@league/api';
import { createPost, reportPost } from '../support/community-fixtures';
import { MATCH_PRICES, setPrices } from '../support/finance-fixtures';
import { addLeagueRole, createTeamFixture } from '../support/league-fixtures';
import { enterAndConfirmResult, scheduleMatch } from '../support/match-fixtures';
import { requestAsOrganizer } from '../support/schedule-fixtures';
import { createUserFixture } from '../support/user-fixtures';
import { captureWeb } from './support/capture-screen';
import { resolvePath } from './support/console-pages';
import { createExtremeTeam } from './support/roster-states';

const LEAGUE = '/console/leagues/:leagueId';
const PAGES = {
  'league-list': '/console',
  overview: LEAGUE,
  schedule: `${LEAGUE}/fixtures?round=1`,
  'schedule-generator': `${LEAGUE}/fixtures/generate`,
  venues: `${LEAGUE}/fixtures/pitches`,
  results: `${LEAGUE}/results?round=1`,
  'result-match': `${LEAGUE}/matches/:matchId`,
  'result-print': `${LEAGUE}/matches/:matchId/sheet`,
  rules: `${LEAGUE}/rules`,
  standings: `${LEAGUE}/standings`,
  'playoffs-setup': `${LEAGUE}/playoffs/setup`,
  teams: `${LEAGUE}/teams`,
  team: `${LEAGUE}/teams/:teamId`,
  referees: `${LEAGUE}/referees`,
  discipline: `${LEAGUE}/discipline`,
  finances: `${LEAGUE}/finances`,
  statement: `${LEAGUE}/finances/:teamId`,
  community: `${LEAGUE}/community`,
  'league-settings': `${LEAGUE}/settings`,
  'setup-teams': '/console/setup/:leagueId?step=teams',
  'setup-referees': '/console/setup/:leagueId?step=referees',
  'setup-schedule': '/console/setup/:leagueId?step=schedule',
  'setup-captains': '/console/setup/:leagueId?step=captains',
  'public-invite': '/join/:inviteCode',
  'public-match': '/matches/:matchId',
  'public-league': '/leagues/:leagueId?tab=standings',
  'public-team': '/teams/:teamId',
};

/** The longest names of each kind, 30 players, a 12–10 and five-figure amounts. */
async function createExtremeLeague(app) {
  const { league, team, invite } = await createExtremeTeam(app);
  await requestAsOrganizer(league, updateLeagueEndpoint, {
    body: {
      name: 'Campeonato Municipal de Veteranos de la Sierra Norte',
      city: 'San Sebastián de los Reyes',
    },
  });
  await setPrices(league, { ...MATCH_PRICES, entryFeeMinorUnits: 1_234_550 });
  const referee = await createUserFixture(app, {
    displayName: 'María de los Ángeles Rodríguez-Santamaría',
  });
  await addLeagueRole(league, referee, 'referee');
  const opponent = await createTeamFixture(league, 'Agrupación Deportiva Torrelodones');
  const match = await scheduleMatch(league, team, opponent, {
    venue: 'Polideportivo Municipal Dehesa Boyal, campo 2',
    refereeId: referee.id,
  });
  await enterAndConfirmResult(match, 12, 10);
  await requestAsOrganizer(league, addPointAdjustmentEndpoint, {
    body: { teamId: team.id, points: -12, reason: 'Alineación indebida en tres jornadas seguidas' },
  });
  const post = await createPost(referee, league, { body: `¡G${'o'.repeat(120)}l!` });
  await reportPost(league.referee, post);
  return { league, team, match, invite };
}

for (const [screen, path] of Object.entries(PAGES)) {
  captureWeb(
    screen,
    'longest names',
    async ({ app }) => {
      const { league, team, match, invite } = await createExtremeLeague(app);
      return {
        user: league.organizer,
        path: resolvePath(path.replace(':inviteCode', invite.code), {
          id: league.id,
          teams: [team],
          featuredMatch: match,
        }),
      };
    },
    { hasVariants: true },
  );
}
