import {
  LEVEL_TIE_RULES,
  LIMITS,
  listRoundSizes,
  MIN_THIRD_PLACE_TEAM_COUNT,
} from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { bracketSchema } from '../schemas/bracket';
import {
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../schemas/fields';

function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const legPlanSchema = z.object({ kickoffAt: instantSchema, venue: nameSchema.nullable() });

function isChronological(legs: { kickoffAt: string }[]): boolean {
  const kickoffsMs = legs.map((leg) => Date.parse(leg.kickoffAt));
  return kickoffsMs.every((kickoffMs, index) => kickoffMs > (kickoffsMs[index - 1] ?? -Infinity));
}

const knockoutRulesSchema = z.object({
  resetsYellowsForKnockout: z.boolean(),
  minKnockoutAppearances: z.int().min(0).max(LIMITS.knockoutAppearances),
});

export const knockoutPlanSchema = knockoutRulesSchema
  .extend({
    teamCount: z.int().min(2).max(LIMITS.knockoutTeams),
    /** The teams in seed order, or null to seed them from the tables. */
    teamIds: z
      .array(idSchema)
      .max(LIMITS.knockoutTeams)
      .refine(hasNoDuplicates, 'must not repeat a team')
      .nullable(),
    /** From the first round to the final. */
    rounds: z
      .array(
        z.object({
          legs: z.array(legPlanSchema).min(1).max(2),
          isReseeded: z.boolean(),
          levelTieRule: z.enum(LEVEL_TIE_RULES),
        }),
      )
      .max(Math.log2(LIMITS.knockoutTeams)),
    thirdPlace: legPlanSchema.nullable(),
  })
  .refine(({ teamIds, teamCount }) => teamIds === null || teamIds.length === teamCount, {
    path: ['teamIds'],
    message: 'must have teamCount entries',
  })
  .refine(({ rounds, teamCount }) => rounds.length === listRoundSizes(teamCount).length, {
    path: ['rounds'],
    message: 'must have one entry for each round that teamCount needs',
  })
  .refine(({ rounds }) => isChronological(rounds.flatMap((round) => round.legs)), {
    path: ['rounds'],
    message: 'must have each kickoffAt after the previous one',
  })
  .refine(
    ({ thirdPlace, teamCount, rounds }) =>
      thirdPlace === null ||
      (teamCount >= MIN_THIRD_PLACE_TEAM_COUNT &&
        isChronological([...(rounds.at(-2)?.legs ?? []), thirdPlace])),
    { path: ['thirdPlace'], message: 'must kick off after two semi-finals' },
  );
export type KnockoutPlan = z.infer<typeof knockoutPlanSchema>;

const playoffsSchema = knockoutRulesSchema.extend({
  qualifierCount: z.int(),
  bracket: bracketSchema.nullable(),
});
export type Playoffs = z.infer<typeof playoffsSchema>;

export const setGroupsEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/leagues/:id/groups',
  summary: 'Replace the groups of a league; an empty list gives a single table',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({
    groups: z
      .array(
        z.object({
          name: nameSchema,
          teamIds: z.array(idSchema).min(2).max(LIMITS.teamsPerLeague),
        }),
      )
      .max(LIMITS.groupsPerLeague)
      .refine((groups) => hasNoDuplicates(groups.map(({ name }) => name)), 'must not repeat a name')
      .refine(
        (groups) => hasNoDuplicates(groups.flatMap(({ teamIds }) => teamIds)),
        'must not repeat a team',
      ),
  }),
  response: emptyResponseSchema,
});

export const setQualifierCountEndpoint = defineEndpoint({
  method: 'PUT',
  path: '/leagues/:id/qualifier-count',
  summary: 'Set how many teams the standings mark as qualifying for the knockout stage',
  authentication: 'required',
  params: idParamsSchema,
  body: z.object({ qualifierCount: z.int().min(0).max(LIMITS.knockoutTeams) }),
  response: emptyResponseSchema,
});

export const getPlayoffsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/knockout',
  summary: 'Read the knockout rules, and the bracket once it exists',
  authentication: 'optional',
  params: idParamsSchema,
  response: playoffsSchema,
});

export const previewKnockoutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/knockout/preview',
  summary: 'Compute the bracket of a plan without storing it',
  authentication: 'required',
  params: idParamsSchema,
  body: knockoutPlanSchema,
  response: z.object({
    bracket: bracketSchema,
    /** Round-robin matches that can still change the tables. */
    unconfirmedMatchCount: z.int(),
  }),
});

export const createKnockoutEndpoint = defineEndpoint({
  method: 'POST',
  path: '/leagues/:id/knockout',
  summary: 'Create the knockout stage and the matches whose teams are known',
  authentication: 'required',
  params: idParamsSchema,
  body: knockoutPlanSchema,
  response: emptyResponseSchema,
});

export const removeKnockoutEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/leagues/:id/knockout',
  summary: 'Delete the knockout stage and its matches, unless one has started',
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});
