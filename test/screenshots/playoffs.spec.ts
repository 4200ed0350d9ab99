import { setGroupsEndpoint, setQualifierCountEndpoint } from '@league/api';
import {
  changeLeague,
  createCupFixture,
  createLeagueWithNamedTeams,
  listRoundMatches,
  startNextSeason,
} from '../support/knockout-fixtures';
import { enterAndConfirmResult } from '../support/match-fixtures';
import { capturePhone, captureWeb, failRequests, holdRequests } from './support/capture-screen';

const BRACKET_URL = '**/api/leagues/*/knockout';
const TEAM_NAMES = [
  'Atlético Ribera',
  'Club Deportivo Veteranos de San Sebastián de los Reyes',
  'Unión Norte',
  'El Faro',
  'Real Molino',
  'Sporting Sur',
];
const withVariants = { hasVariants: true };

function getDemoCup({ demo }) {
  return { id: demo.cup.id, organizer: demo.users.organizer };
}

function getDemoLeague({ demo }) {
  return { id: demo.elevenASide.id, organizer: demo.users.organizer };
}

async function createGroupedLeague({ app }) {
  const { league, teams } = await createLeagueWithNamedTeams(app, TEAM_NAMES);
  const teamIds = teams.map((team) => team.id);
  const groups = [
    { name: 'A', teamIds: teamIds.slice(0, 3) },
    { name: 'B', teamIds: teamIds.slice(3) },
  ];
  await changeLeague(league, setGroupsEndpoint, { groups });
  await changeLeague(league, setQualifierCountEndpoint, { qualifierCount: 4 });
  return league;
}

async function createUnplayedCup({ app }) {
  return (await createCupFixture(app, TEAM_NAMES, { legCount: 2 })).league;
}

async function createFinishedCup({ app }) {
  const { league } = await createCupFixture(app, TEAM_NAMES.slice(0, 4));
  const [first, second] = await listRoundMatches(league, 1);
  await enterAndConfirmResult(first, 0, 0, { outcome: 'home_walkover' });
  await enterAndConfirmResult(second, 12, 10);
  const [final] = await listRoundMatches(league, 2);
  await enterAndConfirmResult(final, 2, 2, { homeShootoutScore: 11, awayShootoutScore: 10 });
  await startNextSeason(league);
  return league;
}

/** `path` has `:id` in place of the id of the league that `getLeague` returns. */
function describePage(path, getLeague, options = {}) {
  return async (fixtures) => {
    const { id, organizer } = await getLeague(fixtures);
    return { user: organizer, path: path.replace(':id', id), ...options };
  };
}

const CONSOLE = '/console/leagues/:id/playoffs';
const LEAGUE = '/leagues/:id';
const loading = { beforeOpen: holdRequests(BRACKET_URL), isLoading: true };
const failing = { beforeOpen: failRequests(BRACKET_URL) };
const describeClick = (role, name) => ({ act: (page) => page.getByRole(role, { name }).click() });

captureWeb('playoffs', 'bracket', describePage(CONSOLE, getDemoCup), withVariants);
captureWeb('playoffs', 'longest names', describePage(CONSOLE, createUnplayedCup), withVariants);
captureWeb('playoffs', 'champion', describePage(CONSOLE, createFinishedCup));
captureWeb('playoffs', 'groups', describePage(CONSOLE, createGroupedLeague), withVariants);
for (const [name, getLeague] of [
  ['Edit groups', createGroupedLeague],
  ['Remove bracket', createUnplayedCup],
  ['Start next season', getDemoCup],
]) {
  captureWeb(
    'playoffs-dialogs',
    name,
    describePage(CONSOLE, getLeague, describeClick('button', name)),
  );
}
captureWeb(
  'playoffs-setup',
  'from the standings',
  describePage(`${CONSOLE}/setup`, getDemoLeague, {
    async act(page) {
      await page
        .getByLabel(/^Format/)
        .first()
        .selectOption('2');
      await page.getByRole('checkbox').first().check();
      await page.getByRole('region', { name: /Third place|Tercer/ }).waitFor();
    },
  }),
  withVariants,
);
captureWeb('playoffs-setup', 'cup', describePage(`${CONSOLE}/setup`, createGroupedLeague));
captureWeb('public-bracket', 'loaded', describePage(LEAGUE, getDemoCup), withVariants);

capturePhone('bracket', 'in play', describePage(LEAGUE, getDemoCup));
capturePhone(
  'bracket',
  'two legs',
  describePage(LEAGUE, getDemoCup, describeClick('button', /‹ Semi/)),
  withVariants,
);
capturePhone('bracket', 'unplayed', describePage(LEAGUE, createUnplayedCup));
capturePhone('bracket', 'champion', describePage(LEAGUE, createFinishedCup), withVariants);
capturePhone('bracket', 'loading', describePage(LEAGUE, getDemoCup, loading));
capturePhone('bracket', 'error', describePage(LEAGUE, getDemoCup, failing));
capturePhone(
  'bracket',
  'group tables',
  describePage(LEAGUE, createGroupedLeague, describeClick('tab', 'Standings')),
);
capturePhone('bracket', 'in a match', async (fixtures) => {
  const cup = await createUnplayedCup(fixtures);
  const [{ id }] = await listRoundMatches(cup, 1);
  return { user: cup.referee, path: `/matches/${id}`, ...describeClick('tab', 'Bracket') };
});
