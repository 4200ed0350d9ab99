import { TEAM_RESULTS } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  leaguePlayerSchema,
  opponentMatchSchema,
  playerDisciplineSchema,
} from '../schemas/discipline';
import { idParamsSchema } from '../schemas/fields';
import { leagueSummarySchema } from '../schemas/league';

const playerMatchSchema = opponentMatchSchema.extend({
  goalsFor: z.int(),
  goalsAgainst: z.int(),
  result: z.enum(TEAM_RESULTS),
  goalCount: z.int(),
  yellowCardCount: z.int(),
  dismissal: z.enum(['red', 'second_yellow']).nullable(),
  /** The match served one of the player's sanctions. */
  wasSuspended: z.boolean(),
});
export type PlayerMatch = z.infer<typeof playerMatchSchema>;

const playerCardSchema = leaguePlayerSchema.extend({
  ...playerDisciplineSchema.shape,
  league: leagueSummarySchema.extend({ yellowsForSuspension: z.int() }),
  goalCount: z.int(),
  /** The confirmed matches of the player's team at the time, newest first. */
  matches: z.array(playerMatchSchema),
  hasAccount: z.boolean(),
  /** The caller is this player. */
  isOwner: z.boolean(),
  /** The caller is an organizer, or a captain of the player's team. */
  canManage: z.boolean(),
  /** The roster deadline has passed and the caller is no organizer: name and photo are fixed. */
  isRosterClosed: z.boolean(),
  /** The caller may change the name and the photo. */
  canEditIdentity: z.boolean(),
});
export type PlayerCard = z.infer<typeof playerCardSchema>;

export const getPlayerCardEndpoint = defineEndpoint({
  method: 'GET',
  path: '/players/:id',
  summary: "Read a player's goals, cards, sanctions and matches, from confirmed matches",
  authentication: 'optional',
  params: idParamsSchema,
  response: playerCardSchema,
});
