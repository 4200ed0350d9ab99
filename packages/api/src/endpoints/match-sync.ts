import { LIMITS, MATCH_OUTCOMES } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import {
  createTextSchema,
  errorCodeSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  scoreSchema,
  versionSchema,
} from '../schemas/fields';

const deviceIdSchema = createTextSchema(1, 100);

const syncResultSchema = z.object({
  /** Null when the item had no readable id. */
  id: z.string().nullable(),
  status: z.enum(['accepted', 'pending_review', 'rejected']),
  code: errorCodeSchema.optional(),
  message: z.string().optional(),
});
export type SyncResult = z.infer<typeof syncResultSchema>;

export const reportInputSchema = z.object({
  id: idSchema,
  notes: createTextSchema(0, LIMITS.reportNotesLength).default(''),
  outcome: z.enum(MATCH_OUTCOMES).default('played'),
  homeShootoutScore: scoreSchema.nullish(),
  awayShootoutScore: scoreSchema.nullish(),
  presentPlayerIds: z
    .array(idSchema)
    .max(2 * LIMITS.shirtNumber)
    .optional(),
  baseVersion: versionSchema.optional(),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const sendEventBatchEndpoint = defineEndpoint({
  method: 'POST',
  path: '/events/batch',
  summary: "Store a referee's events and tombstones in order, each with its own result",
  authentication: 'required',
  body: z.object({
    matchId: idSchema,
    sentAt: instantSchema,
    deviceId: deviceIdSchema.optional(),
    // Each item is checked against eventInputSchema by itself, so one cannot fail the others.
    events: z.array(z.unknown()).max(LIMITS.eventsPerBatch),
  }),
  /** `version` is the match version that includes every accepted item. */
  response: z.object({ results: z.array(syncResultSchema), version: z.int() }),
});

export const submitReportEndpoint = defineEndpoint({
  method: 'POST',
  path: '/matches/:id/report',
  summary: "Store the referee's report, also for a no-show or an abandoned match",
  authentication: 'required',
  params: idParamsSchema,
  body: reportInputSchema.extend({ deviceId: deviceIdSchema.optional() }),
  response: syncResultSchema.extend({ version: z.int() }),
});
