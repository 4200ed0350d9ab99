import type { ErrorCode } from '@league/api';

/** A refusal with a 4xx or 503 answer. Thrown inside a transaction, it rolls it back. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** One answer for a missing and for a private resource, so that it reveals neither. */
export function createNotFoundError(): RequestError {
  return new RequestError(
    'not_found',
    'the resource does not exist or is not visible to the caller',
  );
}
