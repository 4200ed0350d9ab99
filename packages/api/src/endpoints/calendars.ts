import type { Language } from '@league/domain';
import * as z from 'zod';
import { defineEndpoint } from '../endpoint';
import { emptyResponseSchema, idParamsSchema, idSchema } from '../schemas/fields';
import { createPageSchema } from '../schemas/page';

const calendarFeedSchema = z.object({
  id: z.string(),
  /** Null for the feed of the matches that the caller referees. */
  teamId: z.string().nullable(),
  /** A path on the server. It holds a secret, and needs no token. */
  path: z.string(),
});
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;

/** The feed of a team in a public league, which needs no secret. */
export function getPublicCalendarPath(teamId: string, language: Language): string {
  return `/calendars/teams/${teamId}.ics?language=${language}`;
}

export const listCalendarFeedsEndpoint = defineEndpoint({
  method: 'GET',
  path: '/me/calendar-feeds',
  summary: "List the caller's secret calendar feeds, in one page",
  authentication: 'required',
  response: createPageSchema(calendarFeedSchema),
});

export const createCalendarFeedEndpoint = defineEndpoint({
  method: 'POST',
  path: '/me/calendar-feeds',
  summary: "Get or create a secret feed of a team's matches, or of those the caller referees",
  authentication: 'required',
  body: z.object({ teamId: idSchema.nullable().default(null) }),
  response: calendarFeedSchema,
});

export const revokeCalendarFeedEndpoint = defineEndpoint({
  method: 'DELETE',
  path: '/me/calendar-feeds/:id',
  summary: 'Revoke a secret calendar feed',
  authentication: 'required',
  params: idParamsSchema,
  response: emptyResponseSchema,
});
