import { DEFAULT_INVITE_DAYS, INVITE_STATUSES, LIMITS } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  shirtNumberSchema,
} from '../schemas/fields';
import { leagueSummarySchema } from '../schemas/league';
import { createPageSchema, pageQuerySchema } from '../schemas/page';
import { rosterPlayerSchema, teamSummarySchema } from '../schemas/team';

const MAX_INVITE_DAYS = 90;

const codeParamsSchema = z.object({ code: z.string().max(100) });

const inviteSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  code: z.string(),
  /** `<PUBLIC_URL>/join/<code>` */
  url: z.string(),
  /** Whoever accepts it becomes a captain. */
  isForCaptain: z.boolean(),
  status: z.enum(INVITE_STATUSES),
  createdAt: z.string(),
  expiresAt: z.string(),
  maxUses: z.int(),
  useCount: z.int(),
});
export type Invite = z.infer<typeof inviteSchema>;

const inviteWithUsesSchema = inviteSchema.extend({
  /** Oldest first. Undone claims and deleted accounts count in `useCount` but are not listed. */
  uses: z.array(
    z.object({
      playerId: z.string(),
      displayName: z.string().nullable(),
      isClaim: z.boolean(),
      usedAt: z.string(),
    }),
  ),
});
export type InviteWithUses = z.infer<typeof inviteWithUsesSchema>;

const invitePreviewSchema = z.object({
  team: teamSummarySchema,
  league: leagueSummarySchema,
  isForCaptain: z.boolean(),
  /** The roster deadline has passed, so the caller can only claim a listed player. */
  isRosterClosed: z.boolean(),
  takenShirtNumbers: z.array(z.int()),
  /** Players without an account. Empty for an anonymous caller. */
  claimablePlayers: z.array(rosterPlayerSchema),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;

export const createInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/teams/:id/invites',
  summary: 'Create an invite; one for a captain has a single use and needs an organizer',
  authentication: 'required',
  params: idParamsSchema,
  body: z
    .object({
      maxUses: z.int().min(1).max(LIMITS.inviteUses).optional(),
      expiresInDays: z.int().min(1).max(MAX_INVITE_DAYS).default(DEFAULT_INVITE_DAYS),
      isForCaptain: z.boolean().default(false),
    })
    .refine(({ isForCaptain, maxUses = 1 }) => !isForCaptain || maxUses === 1, {
      path: ['maxUses'],
      message: 'must be 1 when isForCaptain is true',
    }),
  response: inviteSchema,
});

export const createCaptainInvitesEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/captain-invites',
  summary: 'Get a captain invite for each team without a signed-up captain, reusing active ones',
  authentication: 'required',
  params: idParamsSchema,
  response: z.object({ invites: z.array(inviteSchema.extend({ team: teamSummarySchema })) }),
});

export const listInvitesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/teams/:id/invites',
  summary: "List a team's invites, newest first, with who used them",
  authentication: 'required',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(inviteWithUsesSchema),
});

export const revokeInviteEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/teams/:id/invites/:inviteId',
  summary: 'Revoke an invite; whoever used it stays in the team',
  authentication: 'required',
  params: idParamsSchema.extend({ inviteId: idSchema }),
  response: emptyResponseSchema,
});

export const previewInviteEndpoint = defineEndpoint({
  method: 'GET',
  path: '/invites/:code',
  summary: 'Read the team and league of an invite, or the reason why it cannot be accepted',
  authentication: 'optional',
  params: codeParamsSchema,
  response: invitePreviewSchema,
});

export const acceptInviteEndpoint = defineEndpoint({
  method: 'POST',
  path: '/invites/:code/accept',
  summary: 'Join a team with a free number, or claim a player who has no account',
  authentication: 'required',
  params: codeParamsSchema,
  body: z.union(
    [
      z.object({ playerId: idSchema }),
      z.object({ displayName: nameSchema, shirtNumber: shirtNumberSchema }),
    ],
    `must hold playerId, or displayName (1 to ${LIMITS.nameLength} characters) and shirtNumber (1 to ${LIMITS.shirtNumber})`,
  ),
  response: z.object({ playerId: z.string(), teamId: z.string() }),
});
