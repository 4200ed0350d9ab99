import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { registerAccountDeletionRoutes } from './account-deletion/routes';
import { registerAgendaRoutes } from './agenda/routes';
import { registerAuditRoutes } from './audit/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerCalendarRoutes } from './calendars/routes';
import { registerCommunityRoutes } from './community/routes';
import { registerDisciplineRoutes } from './discipline/routes';
import { registerDiscoveryRoutes } from './discovery/routes';
import { registerFinanceRoutes } from './finances/routes';
import { registerFollowRoutes } from './follows/routes';
import { registerHealthRoutes } from './health/routes';
import { registerHomeRoutes } from './home/routes';
import { registerImportRoutes } from './imports/routes';
import { registerInviteRoutes } from './invites/routes';
import { registerKnockoutRoutes } from './knockout/routes';
import { registerLeagueRoutes } from './leagues/routes';
import { registerLiveRoutes } from './live/routes';
import { registerMatchPreviewRoutes } from './match-preview/routes';
import { registerMatchResultRoutes } from './match-results/routes';
import { registerMatchSyncRoutes } from './match-sync/routes';
import { registerMatchRoutes } from './matches/routes';
import { registerMediaRoutes } from './media/routes';
import { registerNotificationRoutes } from './notifications/routes';
import { registerPlayerCardRoutes } from './player-card/routes';
import { registerPlayerRoutes } from './players/routes';
import { registerProfileRoutes } from './profile/routes';
import { registerPublicPageRoutes } from './public-pages/routes';
import { registerRefereeRoutes } from './referees/routes';
import { registerScheduleRoutes } from './schedule/routes';
import { registerSeasonRoutes } from './seasons/routes';
import { registerSiteRoutes } from './site/routes';
import { registerStandingsRoutes } from './standings/routes';
import { registerTeamRoutes } from './teams/routes';
import { registerVenueRoutes } from './venues/routes';
import { registerWebRoutes } from './web/routes';

export const MODULE_ROUTES: ((app: FastifyInstance, context: Context) => void | Promise<void>)[] = [
  registerAccountDeletionRoutes,
  registerAgendaRoutes,
  registerAuditRoutes,
  registerAuthRoutes,
  registerCalendarRoutes,
  registerCommunityRoutes,
  registerDisciplineRoutes,
  registerDiscoveryRoutes,
  registerFinanceRoutes,
  registerFollowRoutes,
  registerHealthRoutes,
  registerHomeRoutes,
  registerImportRoutes,
  registerInviteRoutes,
  registerKnockoutRoutes,
  registerLeagueRoutes,
  registerLiveRoutes,
  registerMatchPreviewRoutes,
  registerMatchResultRoutes,
  registerMatchRoutes,
  registerMatchSyncRoutes,
  registerMediaRoutes,
  registerNotificationRoutes,
  registerPlayerCardRoutes,
  registerPlayerRoutes,
  registerProfileRoutes,
  registerPublicPageRoutes,
  registerRefereeRoutes,
  registerScheduleRoutes,
  registerSeasonRoutes,
  registerSiteRoutes,
  registerStandingsRoutes,
  registerTeamRoutes,
  registerVenueRoutes,
  registerWebRoutes,
];
