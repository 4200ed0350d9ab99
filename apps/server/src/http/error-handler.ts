import { ERROR_STATUSES, type ErrorCode } from '@league/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import { RequestError } from './request-error';

interface ErrorBody {
  code: ErrorCode;
  message: string;
}

// A validation message lists every invalid field, and an import can have 100,000 of them.
const MAX_MESSAGE_LENGTH = 1000;

/** Constraints that a well-formed request can violate. */
const CONSTRAINT_ERRORS: Record<string, ErrorBody> = {
  leagues_currency_check: {
    code: 'currency_in_use',
    message: 'currency cannot change once the league has ledger entries',
  },
  leagues_previous_season_id_key: {
    code: 'next_season_exists',
    message: 'the league already has a next season',
  },
  leagues_walkover_score_check: {
    code: 'invalid_input',
    message: 'walkoverWinnerScore must be greater than walkoverLoserScore',
  },
  ledger_entries_reversed_entry_id_key: {
    code: 'entry_already_reversed',
    message: 'entryId already has a reversal',
  },
  matches_knockout_round_check: {
    code: 'round_in_knockout',
    message: 'round of a round-robin match must be below the first round of the knockout stage',
  },
  matches_shootout_check: {
    code: 'invalid_input',
    message: 'homeShootoutScore and awayShootoutScore must both be set and differ',
  },
  memberships_shirt_number_key: {
    code: 'shirt_number_taken',
    message: 'shirtNumber is held by another active player of the team',
  },
  posts_parent_id_league_id_fkey: { code: 'not_found', message: 'id is a deleted post' },
  teams_ledger_check: {
    code: 'team_has_ledger_entries',
    message: 'the team has ledger entries that are not reversed',
  },
  teams_name_key: {
    code: 'team_name_taken',
    message: 'name is used by another team of the league',
  },
  user_blocks_blocked_user_id_fkey: { code: 'not_found', message: 'id is not a user' },
};

function describeError(error: FastifyError): ErrorBody {
  if (error instanceof RequestError) return { code: error.code, message: error.message };
  const constraintError =
    error instanceof pg.DatabaseError && CONSTRAINT_ERRORS[error.constraint ?? ''];
  if (constraintError) return constraintError;
  const { statusCode = 500 } = error;
  const message = error.message.slice(0, MAX_MESSAGE_LENGTH);
  if (statusCode === 413) return { code: 'payload_too_large', message };
  if (statusCode === 429) return { code: 'rate_limited', message };
  if (statusCode < 500) return { code: 'invalid_input', message };
  return { code: 'internal_error', message: 'the request failed; the server log has the cause' };
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = describeError(error);
  if (body.code === 'internal_error')
    request.log.error({ req: request, err: error }, 'request failed');
  // Fastify closes the connection after refusing a body, and a client that is still sending then
  // gets a reset instead of the error. Node discards the rest, until `requestTimeout` at most.
  if (body.code === 'payload_too_large') reply.removeHeader('connection');
  void reply.status(ERROR_STATUSES[body.code]).type('application/json').send(body);
}
