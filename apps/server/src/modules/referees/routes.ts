import {
  assignRefereesEndpoint,
  listRefereeAssignmentsEndpoint,
  listRefereeOptionsEndpoint,
  listStaffEndpoint,
  removeLeagueRoleEndpoint,
  setMatchRefereeEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { requireOrganizer } from '../access/league-access';
import { listStaff, removeLeagueRole } from '../leagues/league-roles';
import { changeMatchAsOrganizer } from '../match-results/organizer-change';
import { assignReferees } from './assign-referees';
import { listRefereeAssignments } from './list-assignments';
import { createRefereeChange, listRefereeOptions } from './match-referee';

export function registerRefereeRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, listStaffEndpoint, async ({ userId, params }) => {
    await requireOrganizer(context.database, userId, params.id);
    return { staff: await listStaff(context.database, params.id) };
  });
  registerRoute(app, removeLeagueRoleEndpoint, ({ userId, params: { id, ...staffRole } }) =>
    removeLeagueRole(context, userId, id, staffRole),
  );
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
