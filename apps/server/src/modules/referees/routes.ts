import {
  assignRefereesEndpoint,
  listRefereeAssignmentsEndpoint,
  listRefereeOptionsEndpoint,
  setMatchRefereeEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { changeMatchAsOrganizer } from '../match-results/organizer-change';
import { assignReferees } from './assign-referees';
import { listRefereeAssignments } from './list-assignments';
import { createRefereeChange, listRefereeOptions } from './match-referee';

export function registerRefereeRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, listRefereeOptionsEndpoint, ({ userId, params }) =>
    listRefereeOptions(context, userId, params.id),
  );
  registerRoute(app, setMatchRefereeEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createRefereeChange(body.refereeId)),
  );
  registerRoute(app, listRefereeAssignmentsEndpoint, ({ userId, params, query }) =>
    listRefereeAssignments(context, userId, params.id, query.refereeId),
  );
  registerRoute(app, assignRefereesEndpoint, ({ userId, params, body }) =>
    assignReferees(context, userId, params.id, body),
  );
}
