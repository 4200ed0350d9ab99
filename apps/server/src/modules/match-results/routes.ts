import {
  assignShirtNumberEndpoint,
  cancelMatchEndpoint,
  confirmMatchEndpoint,
  editMatchEventsEndpoint,
  enterResultEndpoint,
  getMatchReviewEndpoint,
  getRoundOverviewEndpoint,
  overrideScoreEndpoint,
  postponeMatchEndpoint,
  remindRefereeEndpoint,
  removeScoreOverrideEndpoint,
  reopenMatchEndpoint,
  resolveConflictEndpoint,
} from '@league/api';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { registerRoute } from '../../http/register-route';
import { createCallOffChange } from './call-off-changes';
import { createResolutionChange } from './conflict-change';
import { createAssignmentChange, createEventEditChange } from './event-changes';
import { getMatchReview } from './get-match-review';
import { getRoundOverview } from './get-round-overview';
import { changeMatchAsOrganizer } from './organizer-change';
import { postponeMatch } from './postpone-match';
import { remindReferee } from './remind-referee';
import {
  createOverrideChange,
  createRemoveOverrideChange,
  createResultChange,
} from './score-changes';
import { appendConfirmation, createConfirmChange, createReopenChange } from './status-changes';

export function registerMatchResultRoutes(app: FastifyInstance, context: Context): void {
  registerRoute(app, getRoundOverviewEndpoint, ({ userId, params, query }) =>
    getRoundOverview(context, userId, params.id, query.round),
  );
  registerRoute(app, getMatchReviewEndpoint, ({ userId, params }) =>
    getMatchReview(context, userId, params.id),
  );
  registerRoute(app, confirmMatchEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createConfirmChange(body.expectedVersion)),
  );
  registerRoute(app, reopenMatchEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createReopenChange(body.reason)),
  );
  registerRoute(app, postponeMatchEndpoint, ({ userId, params, body }) =>
    postponeMatch(context, userId, params.id, body),
  );
  registerRoute(app, cancelMatchEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createCallOffChange('cancel', body)),
  );
  registerRoute(app, overrideScoreEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(
      context,
      userId,
      params.id,
      appendConfirmation(createOverrideChange(body), body),
    ),
  );
  registerRoute(app, removeScoreOverrideEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createRemoveOverrideChange(body)),
  );
  registerRoute(app, enterResultEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(
      context,
      userId,
      params.id,
      appendConfirmation(createResultChange(body), body),
    ),
  );
  registerRoute(app, editMatchEventsEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(
      context,
      userId,
      params.id,
      appendConfirmation(createEventEditChange(body), body),
    ),
  );
  registerRoute(app, assignShirtNumberEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createAssignmentChange(body)),
  );
  registerRoute(app, resolveConflictEndpoint, ({ userId, params, body }) =>
    changeMatchAsOrganizer(context, userId, params.id, createResolutionChange(body)),
  );
  registerRoute(app, remindRefereeEndpoint, ({ userId, params }) =>
    remindReferee(context, userId, params.id),
  );
}
