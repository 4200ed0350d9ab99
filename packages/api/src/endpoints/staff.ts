import { LEAGUE_ROLES } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  emailSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
} from '../schemas/fields';
import { matchActionDefinition } from './match-results';

const staffMemberSchema = z.object({
  userId: z.string(),
  role: z.enum(LEAGUE_ROLES),
  email: z.string(),
  displayName: z.string().nullable(),
  /** Matches of this league that they referee, cancelled ones aside. */
  matchCount: z.int(),
  unplayedMatchCount: z.int(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

const refereeOptionSchema = staffMemberSchema.extend({
  /** At this kickoff: `clash` is another match of this league, `busy` one of any other league. */
  availability: z.enum(['free', 'clash', 'busy']),
});
export type RefereeOption = z.infer<typeof refereeOptionSchema>;

export const listStaffEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/roles',
  summary: "List a league's organizers and referees by name, one entry per role",
  authentication: 'required',
  params: idParamsSchema,
  response: z.object({ staff: z.array(staffMemberSchema) }),
});

export const addLeagueRoleEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/roles',
  summary: 'Add a referee or organizer by email, whether or not they have signed in before',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({
    email: emailSchema,
    role: z.enum(LEAGUE_ROLES),
    /** Shown in this league until the person acts in it with an account that has a name. */
    displayName: nameSchema.optional(),
  }),
  response: z.object({ userId: z.string() }),
});

export const removeLeagueRoleEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/leagues/:id/roles/:role/:userId',
  summary: "Remove a role; a referee's unplayed matches become unassigned",
  authentication: 'required',
  params: idParamsSchema.extend({ role: z.enum(LEAGUE_ROLES), userId: idSchema }),
  response: emptyResponseSchema,
});

export const listRefereeOptionsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/matches/:id/referee-options',
  summary: "List the league's referees with their availability for a match",
  authentication: 'required',
  params: idParamsSchema,
  response: z.object({ referees: z.array(refereeOptionSchema) }),
});

export const setMatchRefereeEndpoint = defineEndpoint({
  ...matchActionDefinition,
  path: '/matches/:id/referee',
  summary: 'Set, replace or clear the referee of an unconfirmed match',
  body: z.object({ refereeId: idSchema.nullable() }),
});
