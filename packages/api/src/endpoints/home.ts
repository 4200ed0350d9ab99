import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { leaguePlayerSchema, playerDisciplineSchema } from '../schemas/discipline';
import { matchDetailSchema, matchSummarySchema } from '../schemas/match';
import { teamSummarySchema } from '../schemas/team';
import { leagueListingSchema } from './discovery';

const homePlayerSchema = leaguePlayerSchema.extend({
  ...playerDisciplineSchema.pick({ yellowCardCount: true, redCardCount: true, suspension: true })
    .shape,
  goalCount: z.int(),
  league: z.object({ timeZone: z.string(), yellowsForSuspension: z.int() }),
});
export type HomePlayer = z.infer<typeof homePlayerSchema>;

const homeSchema = z.object({
  /** Of the followed teams first, then of the followed leagues. */
  liveMatches: z.array(matchDetailSchema),
  /** One per followed team, or the followed leagues' when no team is followed. */
  nextMatches: z.array(matchSummarySchema),
  /** Newest first; the followed teams', or the followed leagues' when no team is followed. */
  latestResults: z.array(matchSummarySchema),
  teams: z.array(teamSummarySchema.extend({ leagueName: z.string(), season: z.string() })),
  leagues: z.array(leagueListingSchema),
  /** The caller's own cards, one per league in which they are a member. */
  players: z.array(homePlayerSchema),
  unreadNotificationCount: z.int(),
});
export type Home = z.infer<typeof homeSchema>;

export const getHomeEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/home',
  summary: "Read the caller's follows with their matches, and the caller's own cards",
  authentication: 'required',
  response: homeSchema,
});
