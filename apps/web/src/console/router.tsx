import {
  createRootRoute,
  createRoute,
  createRouter,
  lazyRouteComponent,
} from '@tanstack/react-router';
import { CommunityPage } from './features/community/CommunityPage';
import { DisciplinePage } from './features/discipline/DisciplinePage';
import { financesSearchSchema } from './features/finances/finances-search';
import { importSearchSchema } from './features/import/import-search';
import { LeagueListPage } from './features/leagues/LeagueListPage';
import { OverviewPage } from './features/leagues/overview/OverviewPage';
import { RulesPage } from './features/leagues/rules/RulesPage';
import { SettingsPage } from './features/leagues/settings/SettingsPage';
import { NewLeaguePage } from './features/leagues/setup/NewLeaguePage';
import { setupSearchSchema } from './features/leagues/setup/setup-steps';
import { PlayoffsPage } from './features/playoffs/PlayoffsPage';
import { KnockoutSetupPage } from './features/playoffs/setup/KnockoutSetupPage';
import { RefereesPage } from './features/referees/RefereesPage';
import { MatchPage } from './features/results/match/MatchPage';
import {
  MatchReportPage,
  MatchSheetPage,
  RoundSheetsPage,
} from './features/results/print/PrintPages';
import { ResultsPage } from './features/results/ResultsPage';
import { SchedulePage } from './features/schedule/SchedulePage';
import { StandingsPage } from './features/standings/StandingsPage';
import { VenuesPage } from './features/venues/VenuesPage';
import { TeamPage } from './features/teams/TeamPage';
import { TeamsPage } from './features/teams/TeamsPage';
import { SessionGate } from './session/SessionGate';
import { LeagueLayout } from './shell/LeagueLayout';
import { CrashScreen } from './ui/CrashScreen';
import { NotFound } from './ui/QueryView';
import { roundSearchSchema } from './ui/round-search';

const rootRoute = createRootRoute({ component: SessionGate });
const inRoot = { getParentRoute: () => rootRoute };

const leagueRoute = createRoute({ ...inRoot, path: 'leagues/$leagueId', component: LeagueLayout });
const inLeague = { getParentRoute: () => leagueRoute };

// Routes are declared outside addChildren, whose parameter type would widen their search to `any`.
const leagueRoutes = [
  createRoute({ ...inLeague, path: '/', component: OverviewPage }),
  createRoute({ ...inLeague, path: 'rules', component: RulesPage }),
  createRoute({ ...inLeague, path: 'settings', component: SettingsPage }),
  createRoute({
    ...inLeague,
    path: 'fixtures',
    validateSearch: roundSearchSchema,
    component: SchedulePage,
  }),
  createRoute({
    ...inLeague,
    path: 'fixtures/generate',
    component: lazyRouteComponent(
      () => import('./features/schedule/GenerateSchedulePage'),
      'GenerateSchedulePage',
    ),
  }),
  createRoute({ ...inLeague, path: 'fixtures/pitches', component: VenuesPage }),
  createRoute({
    ...inLeague,
    path: 'results',
    validateSearch: roundSearchSchema,
    component: ResultsPage,
  }),
  createRoute({
    ...inLeague,
    path: 'results/sheets',
    validateSearch: roundSearchSchema,
    component: RoundSheetsPage,
  }),
  createRoute({ ...inLeague, path: 'matches/$matchId', component: MatchPage }),
  createRoute({ ...inLeague, path: 'matches/$matchId/sheet', component: MatchSheetPage }),
  createRoute({ ...inLeague, path: 'matches/$matchId/report', component: MatchReportPage }),
  createRoute({ ...inLeague, path: 'referees', component: RefereesPage }),
  createRoute({
    ...inLeague,
    path: 'import',
    validateSearch: importSearchSchema,
    component: lazyRouteComponent(() => import('./features/import/ImportPage'), 'ImportPage'),
  }),
  createRoute({ ...inLeague, path: 'standings', component: StandingsPage }),
  createRoute({ ...inLeague, path: 'playoffs', component: PlayoffsPage }),
  createRoute({ ...inLeague, path: 'playoffs/setup', component: KnockoutSetupPage }),
  createRoute({ ...inLeague, path: 'discipline', component: DisciplinePage }),
  createRoute({ ...inLeague, path: 'community', component: CommunityPage }),
  createRoute({
    ...inLeague,
    path: 'finances',
    validateSearch: financesSearchSchema,
    component: lazyRouteComponent(() => import('./features/finances/FinancesPage'), 'FinancesPage'),
  }),
  createRoute({
    ...inLeague,
    path: 'finances/$accountId',
    component: lazyRouteComponent(
      () => import('./features/finances/StatementPage'),
      'StatementPage',
    ),
  }),
  createRoute({ ...inLeague, path: 'teams', component: TeamsPage }),
  createRoute({ ...inLeague, path: 'teams/$teamId', component: TeamPage }),
] as const;

const topLevelRoutes = [
  createRoute({ ...inRoot, path: '/', component: LeagueListPage }),
  createRoute({ ...inRoot, path: 'new', component: NewLeaguePage }),
  createRoute({
    ...inRoot,
    path: 'setup/$leagueId',
    validateSearch: setupSearchSchema,
    component: lazyRouteComponent(() => import('./features/leagues/setup/SetupPage'), 'SetupPage'),
  }),
  createRoute({
    ...inRoot,
    path: 'setup/$leagueId/import',
    // `step` marks the current step in SetupLayout.
    validateSearch: setupSearchSchema,
    component: lazyRouteComponent(
      () => import('./features/leagues/setup/SetupImportPage'),
      'SetupImportPage',
    ),
  }),
  leagueRoute.addChildren(leagueRoutes),
] as const;

export const router = createRouter({
  routeTree: rootRoute.addChildren(topLevelRoutes),
  basepath: '/console',
  scrollRestoration: true,
  defaultErrorComponent: CrashScreen,
  defaultNotFoundComponent: NotFound,
});

declare module '@tanstack/react-router' {
  interface Register {
    router: typeof router;
  }
}
