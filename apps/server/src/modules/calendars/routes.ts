import {
  createCalendarFeedEndpoint,
  idParamsSchema,
  listCalendarFeedsEndpoint,
  revokeCalendarFeedEndpoint,
} from '@league/api';
import { LANGUAGES } from '@league/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { getSecretCalendar, getTeamCalendar, type CalendarContent } from './calendar-content';
import { createCalendarFeed, listCalendarFeeds, revokeCalendarFeed } from './calendar-feeds';
import { serializeCalendar } from './serialize-calendar';

const languageQuerySchema = z.object({ language: z.enum(LANGUAGES).default('en') });
const secretParamsSchema = z.object({ secret: z.hex() });

export function registerCalendarRoutes(app: FastifyInstance, context: Context): void {
  const { database } = context;
  registerRoute(app, listCalendarFeedsEndpoint, ({ userId }) =>
    listCalendarFeeds(database, userId),
  );
  registerRoute(app, createCalendarFeedEndpoint, ({ userId, body }) =>
    createCalendarFeed(database, userId, body.teamId),
  );
  registerRoute(app, revokeCalendarFeedEndpoint, ({ userId, params }) =>
    revokeCalendarFeed(database, userId, params.id),
  );

  function sendCalendar(reply: FastifyReply, content: CalendarContent): FastifyReply {
    return reply
      .type('text/calendar; charset=utf-8')
      .header('cache-control', 'private, no-cache')
      .send(serializeCalendar(context, content));
  }

  const typedApp = app.withTypeProvider<ZodTypeProvider>();
  typedApp.get(
    '/calendars/teams/:id.ics',
    { schema: { hide: true, params: idParamsSchema, querystring: languageQuerySchema } },
    async ({ params, query }, reply) =>
      sendCalendar(reply, await getTeamCalendar(context, { userId: null, ...query }, params.id)),
  );
  typedApp.get(
    '/calendars/private/:secret.ics',
    { schema: { hide: true, params: secretParamsSchema } },
    async ({ params }, reply) =>
      sendCalendar(reply, await getSecretCalendar(context, params.secret)),
  );
}
