import { AUDIT_ACTIONS } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { idParamsSchema } from '../schemas/fields';
import { createPageSchema, pageQuerySchema } from '../schemas/page';

/** A name is null when the entry has no such subject, or the subject has been deleted. */
const auditLogEntrySchema = z.object({
  id: z.int(),
  action: z.enum(AUDIT_ACTIONS),
  createdAt: z.string(),
  userName: z.string().nullable(),
  homeTeamName: z.string().nullable(),
  awayTeamName: z.string().nullable(),
  teamName: z.string().nullable(),
  playerName: z.string().nullable(),
  /** The user of `details.subjectUserId`. */
  subjectUserName: z.string().nullable(),
  reason: z.string().nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
});
export type AuditLogEntry = z.infer<typeof auditLogEntrySchema>;

export const listAuditEntriesEndpoint = defineEndpoint({
  method: 'GET',
  path: '/leagues/:id/audit-entries',
  summary: "List the organizers' changes to a league, newest first",
  authentication: 'required',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(auditLogEntrySchema),
});
