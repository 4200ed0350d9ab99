import { LIMITS, TEAM_RESULTS } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  emptyResponseSchema,
  idParamsSchema,
  idResponseSchema,
  nameSchema,
  reasonSchema,
} from '../schemas/fields';
import { leagueSummarySchema } from '../schemas/league';
import { kitSchema, rosterPlayerSchema, teamSummarySchema } from '../schemas/team';

const teamMemberSchema = rosterPlayerSchema.extend({
  hasAccount: z.boolean(),
  /** The account took over a listed player, which a captain or organizer can undo. */
  isClaimed: z.boolean(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

/** Counts are from confirmed matches, including those for an earlier team in the league. */
const teamPlayerSchema = teamMemberSchema.extend({
  goalCount: z.int(),
  yellowCardCount: z.int(),
  redCardCount: z.int(),
  isSuspended: z.boolean(),
});
export type TeamPlayer = z.infer<typeof teamPlayerSchema>;

const teamDetailSchema = teamSummarySchema.extend({
  isWithdrawn: z.boolean(),
  league: leagueSummarySchema,
  /** By shirt number. */
  roster: z.array(teamPlayerSchema),
  /** The latest confirmed results, oldest first. */
  form: z.array(z.enum(TEAM_RESULTS)),
  viewer: z.object({
    /** The caller's player, when it is in this team. */
    playerId: z.string().nullable(),
    /** The caller is an organizer, or a captain of this team. */
    canManage: z.boolean(),
    /** The roster deadline has passed and the caller is no organizer. */
    isRosterClosed: z.boolean(),
  }),
});
export type TeamDetail = z.infer<typeof teamDetailSchema>;

const teamRosterSchema = teamSummarySchema.extend({
  isWithdrawn: z.boolean(),
  roster: z.array(teamMemberSchema),
});
export type TeamRoster = z.infer<typeof teamRosterSchema>;

export const createTeamEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/teams',
  summary: 'Add a team; without a kit it gets one that no other team has',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ name: nameSchema, kit: kitSchema.optional() }),
  response: idResponseSchema,
});

export const createTeamsEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/teams/batch',
  summary: 'Add a team for each name, skipping repeated names and those the league already has',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ names: z.array(nameSchema).min(1).max(LIMITS.teamsPerLeague) }),
  response: z.object({ teams: z.array(z.object({ id: z.string(), name: z.string() })) }),
});

export const listTeamRostersEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/teams',
  summary: "List a league's teams by name, with their rosters",
  authentication: 'optional',
  params: idParamsSchema,
  response: z.object({ teams: z.array(teamRosterSchema) }),
});

export const getTeamEndpoint = defineEndpoint({
  method: 'GET',
  path: '/teams/:id',
  summary: "Read a team with its roster, its form and the caller's relation to it",
  authentication: 'optional',
  params: idParamsSchema,
  response: teamDetailSchema,
});

export const updateTeamEndpoint = defineEndpoint({
  method: 'PATCH',
  path: '/teams/:id',
  summary: "Change a team's name or kit",
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ name: nameSchema, kit: kitSchema }).partial(),
  response: emptyResponseSchema,
});

export const deleteTeamEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/teams/:id',
  summary: 'Delete a team that has no started match, together with its unplayed matches',
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});

export const withdrawTeamEndpoint = defineEndpoint({
  method: 'POST',
  path: '/teams/:id/withdrawal',
  summary: 'Withdraw a team: `keep` awards its unplayed matches, `annul` cancels all its matches',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ results: z.enum(['keep', 'annul']), reason: reasonSchema }),
  response: emptyResponseSchema,
});

export const replaceTeamEndpoint = defineEndpoint({
  method: 'POST',
  path: '/teams/:id/replacement',
  summary: 'Withdraw a team, keep its results, and give its remaining matches to a new team',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ name: nameSchema, reason: reasonSchema }),
  response: idResponseSchema,
});

export const uploadTeamCrestEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/teams/:id/crest',
  summary: "Replace a team's crest with a JPEG or PNG of up to 5 MB",
  authentication: 'required',
  params: idParamsSchema,
  isUpload: true,
  response: z.object({ crestUrl: z.string() }),
});

export const removeTeamCrestEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/teams/:id/crest',
  summary: "Remove a team's crest",
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});
