import {
  DEFAULTED_MATCH_FIELDS,
  getWalkoverOutcome,
  IMPORT_ACTIONS,
  IMPORT_REJECTIONS,
  LIMITS,
  MATCH_OUTCOMES,
  MATCH_STATUSES,
  ROUND_RULES,
  type MatchImportRow,
} from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  dateSchema,
  idParamsSchema,
  nameSchema,
  reasonSchema,
  roundSchema,
  scoreSchema,
  shirtNumberSchema,
  timeSchema,
} from '../schemas/fields';

function hasConsistentResult({ status, outcome, homeScore, awayScore }: MatchImportRow): boolean {
  const isConfirmed = status === 'confirmed';
  if (homeScore === null && awayScore === null) return isConfirmed === (outcome !== 'played');
  if (homeScore === null || awayScore === null || !isConfirmed) return false;
  return outcome === 'played' || outcome === getWalkoverOutcome({ homeScore, awayScore });
}

const matchRowSchema = z
  .object({
    round: z.union([roundSchema, nameSchema]).nullable().default(null),
    date: dateSchema.nullable().default(null),
    time: timeSchema.nullable().default(null),
    utcOffset: z
      .string()
      .regex(/^[+-](0\d|1[0-4]):[0-5]\d$/)
      .nullable()
      .default(null),
    venue: nameSchema.nullable().default(null),
    homeTeamName: nameSchema,
    awayTeamName: nameSchema,
    status: z.enum(['scheduled', 'postponed', 'cancelled', 'confirmed']).default('scheduled'),
    outcome: z.enum(MATCH_OUTCOMES).exclude(['abandoned']).default('played'),
    homeScore: scoreSchema.nullable().default(null),
    awayScore: scoreSchema.nullable().default(null),
  })
  .refine(hasConsistentResult, {
    path: ['status'],
    message:
      'must be confirmed exactly when the row has both scores or a walkover, which must agree',
  });

const rosterRowSchema = z.object({
  teamName: nameSchema,
  displayName: nameSchema,
  shirtNumber: shirtNumberSchema.nullable().default(null),
});

const matchImportSchema = z.object({
  rows: z.array(matchRowSchema).max(LIMITS.spreadsheetRows),
  defaults: z.object({ roundRule: z.enum(ROUND_RULES), firstDate: dateSchema, time: timeSchema }),
});

const rosterImportSchema = z.object({
  rows: z.array(rosterRowSchema).max(LIMITS.spreadsheetRows),
});

const plannedRowSchema = z.object({
  action: z.enum(IMPORT_ACTIONS),
  /** Set when `action` is `reject`. */
  rejection: z.enum(IMPORT_REJECTIONS).optional(),
});

const plannedMatchSchema = z.object({
  round: z.int(),
  kickoffAt: z.string(),
  venue: z.string().nullable(),
  status: z.enum(MATCH_STATUSES),
  outcome: z.enum(MATCH_OUTCOMES),
  homeScore: z.int(),
  awayScore: z.int(),
});

const plannedPlayerSchema = z.object({ shirtNumber: z.int() });

const importDefinition = {
  method: 'POST',
  authentication: 'required',
  params: idParamsSchema,
  bodyLimitBytes: LIMITS.importBodyBytes,
} as const;

const importCountsSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  newTeamCount: z.int(),
});
export type ImportCounts = z.infer<typeof importCountsSchema>;

export const previewMatchImportEndpoint = defineEndpoint({
  ...importDefinition,
  path: '/leagues/:id/imports/matches/preview',
  summary: 'Say what importing each row of matches would do, and change nothing',
  body: matchImportSchema,
  response: z.object({
    newTeamNames: z.array(z.string()),
    newVenueNames: z.array(z.string()),
    rows: z.array(
      plannedRowSchema.extend({
        match: plannedMatchSchema.optional(),
        previous: plannedMatchSchema.optional(),
        defaultedFields: z.array(z.enum(DEFAULTED_MATCH_FIELDS)).optional(),
      }),
    ),
  }),
});

export const importMatchesEndpoint = defineEndpoint({
  ...importDefinition,
  path: '/leagues/:id/imports/matches',
  summary: 'Import matches and results, entirely or not at all',
  body: matchImportSchema.extend({ reason: reasonSchema }),
  response: importCountsSchema,
});

export const previewRosterImportEndpoint = defineEndpoint({
  ...importDefinition,
  path: '/leagues/:id/imports/players/preview',
  summary: 'Say what importing each row of players would do, and change nothing',
  body: rosterImportSchema,
  response: z.object({
    newTeamNames: z.array(z.string()),
    rows: z.array(
      plannedRowSchema.extend({
        player: plannedPlayerSchema.optional(),
        previous: plannedPlayerSchema.optional(),
      }),
    ),
  }),
});

export const importRosterEndpoint = defineEndpoint({
  ...importDefinition,
  path: '/leagues/:id/imports/players',
  summary: 'Import players, entirely or not at all',
  body: rosterImportSchema.extend({ reason: reasonSchema }),
  response: importCountsSchema,
});
