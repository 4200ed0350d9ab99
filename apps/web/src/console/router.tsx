import {
  createRootRoute,
  createRoute,
  createRouter,
  lazyRouteComponent,
} from '@tanstack/react-router';
import { validateImportSearch } from './features/import/import-search';
import { LeagueListPage } from './features/leagues/LeagueListPage';
import { SessionGate } from './session/SessionGate';
import { LeagueLayout } from './shell/LeagueLayout';
import { NotFound } from './ui/QueryView';

const rootRoute = createRootRoute({ component: SessionGate });
const inRoot = { getParentRoute: () => rootRoute };

const leagueRoute = createRoute({ ...inRoot, path: 'leagues/$leagueId', component: LeagueLayout });
const inLeague = { getParentRoute: () => leagueRoute };

const routeTree = rootRoute.addChildren([
  createRoute({ ...inRoot, path: '/', component: LeagueListPage }),
  leagueRoute.addChildren([
    // One line per page.
    createRoute({ ...inLeague, path: '/' }),
    createRoute({
      ...inLeague,
      path: 'import',
      validateSearch: validateImportSearch,
      component: lazyRouteComponent(() => import('./features/import/ImportPage'), 'ImportPage'),
    }),
  ]),
]);

export const router = createRouter({
  routeTree,
  basepath: '/console',
  scrollRestoration: true,
  defaultNotFoundComponent: NotFound,
});

declare module '@tanstack/react-router' {
  interface Register {
    router: typeof router;
  }
}
