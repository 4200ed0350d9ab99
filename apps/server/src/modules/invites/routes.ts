import {
  acceptInviteEndpoint,
  createCaptainInvitesEndpoint,
  createInviteEndpoint,
  listInvitesEndpoint,
  previewInviteEndpoint,
  revokeInviteEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { acceptInvite } from './accept-invite';
import { createCaptainInvites, createInvite } from './create-invites';
import { previewInvite } from './preview-invite';
import { listInvites, revokeInvite } from './team-invites';

export function registerInviteRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, createInviteEndpoint, ({ userId, params, body }) =>
    createInvite(context, userId, params.id, body),
  );
  registerRoute(app, createCaptainInvitesEndpoint, ({ userId, params }) =>
    createCaptainInvites(context, userId, params.id),
  );
  registerRoute(app, listInvitesEndpoint, ({ userId, params, query }) =>
    listInvites(context, userId, params.id, query.cursor),
  );
  registerRoute(app, revokeInviteEndpoint, ({ userId, params }) =>
    revokeInvite(context, userId, params.id, params.inviteId),
  );
  registerRoute(app, previewInviteEndpoint, ({ userId, params, request }) =>
    previewInvite(context, { userId, ipAddress: request.ip }, params.code),
  );
  registerRoute(app, acceptInviteEndpoint, ({ userId, params, body }) =>
    acceptInvite(context, userId, params.code, body),
  );
}
