import {
  cancelMatchEndpoint,
  confirmMatchEndpoint,
  enterResultEndpoint,
  overrideScoreEndpoint,
  postponeMatchEndpoint,
  removeScoreOverrideEndpoint,
  reopenMatchEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { changeMatchAsOrganizer } from './organizer-change';
import {
  createOverrideChange,
  createRemoveOverrideChange,
  createResultChange,
} from './score-changes';
import {
  createCancelChange,
  createConfirmChange,
  createPostponeChange,
  createReopenChange,
} from './status-changes';

export function registerMatchResultRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, confirmMatchEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createConfirmChange(body.expectedVersion)),
  );
  registerRoute(app, reopenMatchEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createReopenChange(body.reason)),
  );
  registerRoute(app, postponeMatchEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createPostponeChange(body.reason)),
  );
  registerRoute(app, cancelMatchEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createCancelChange(body.reason)),
  );
  registerRoute(app, overrideScoreEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createOverrideChange(body)),
  );
  registerRoute(app, removeScoreOverrideEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createRemoveOverrideChange(body.reason)),
  );
  registerRoute(app, enterResultEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createResultChange(body)),
  );
}
