import {
  getSchedulePlanEndpoint,
  listClashesEndpoint,
  previewScheduleEndpoint,
  publishScheduleEndpoint,
  rescheduleMatchEndpoint,
  shiftRoundEndpoint,
  swapMatchSidesEndpoint,
  swapMatchSlotsEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { requireOrganizer } from '../access/league-access';
import { changeMatchAsOrganizer } from '../match-results/organizer-change';
import { previewSchedule } from './compute-schedule';
import { listClashes } from './list-clashes';
import {
  createRescheduleChange,
  createSwapSidesChange,
  createSwapSlotsChange,
} from './move-matches';
import { publishSchedule } from './publish-schedule';
import { findSchedulePlan } from './schedule-plans';
import { shiftRound } from './shift-round';

export function registerScheduleRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, getSchedulePlanEndpoint, async ({ userId, params }) => {
    await requireOrganizer(context.database, userId, params.id);
    return { plan: await findSchedulePlan(context.database, params.id) };
  });
  registerRoute(app, previewScheduleEndpoint, ({ userId, params, body }) =>
    previewSchedule(context, userId, params.id, body),
  );
  registerRoute(app, publishScheduleEndpoint, ({ userId, params, body }) =>
    publishSchedule(context, userId, params.id, body),
  );
  registerRoute(app, listClashesEndpoint, ({ userId, params, query }) =>
    listClashes(context, userId, params.id, query.round),
  );
  registerRoute(app, shiftRoundEndpoint, ({ userId, params, body }) =>
    shiftRound(context, userId, params, body),
  );
  registerRoute(app, rescheduleMatchEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createRescheduleChange(body)),
  );
  registerRoute(app, swapMatchSidesEndpoint, ({ userId, params }) =>
    changeMatchAsOrganizer(context, userId, params.id, createSwapSidesChange()),
  );
  registerRoute(app, swapMatchSlotsEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(
      context,
      userId,
      params.id,
      createSwapSlotsChange(context, body.otherMatchId),
    ),
  );
}
