import { accounts } from './0010-accounts';
import { leagues } from './0020-leagues';
import { knockout } from './0030-knockout';
import { matches } from './0040-matches';
import { knockoutMatches } from './0042-knockout-matches';
import { schedulePlans } from './0045-schedule-plans';
import { standings } from './0050-standings';
import { invites } from './0060-invites';
import { results } from './0070-results';
import { finances } from './0080-finances';
import { discovery } from './0090-discovery';
import { calendarFeeds } from './0095-calendar-feeds';
import { notifications } from './0120-notifications';
import { workerHeartbeats } from './0121-worker-heartbeats';
import { community } from './0130-community';
import { leagueParticipants } from './0140-league-participants';
import { roleMailCounts } from './0141-role-mail-counts';
import { postponedMatches } from './0142-postponed-matches';
import { discardedReports } from './0143-discarded-reports';

/** SQL by migration name. Names sort in execution order, and a released migration never changes. */
export const MIGRATIONS: Record<string, string> = {
  '0010-accounts': accounts,
  '0020-leagues': leagues,
  '0030-knockout': knockout,
  '0040-matches': matches,
  '0042-knockout-matches': knockoutMatches,
  '0045-schedule-plans': schedulePlans,
  '0050-standings': standings,
  '0060-invites': invites,
  '0070-results': results,
  '0080-finances': finances,
  '0090-discovery': discovery,
  '0095-calendar-feeds': calendarFeeds,
  '0120-notifications': notifications,
  '0121-worker-heartbeats': workerHeartbeats,
  '0130-community': community,
  '0140-league-participants': leagueParticipants,
  '0141-role-mail-counts': roleMailCounts,
  '0142-postponed-matches': postponedMatches,
  '0143-discarded-reports': discardedReports,
};
