import type { ErrorCode } from '../error-codes';

/** Failures in which no answer from this product's server was received. */
type TransportErrorCode = 'network_error' | 'timeout' | 'invalid_response';

export type ApiErrorCode = ErrorCode | TransportErrorCode;

/** The only error that an ApiClient request rejects with. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status of the server's answer; null for a transport failure. */
  readonly status: number | null;

  constructor(code: ApiErrorCode, status: number | null, message: string) {
    super(message);
    this.code = code;
    this.status = status;
  }

  get isTransportFailure(): boolean {
    return this.status === null;
  }

  get isRetryable(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** The key in the `errors` locale namespace that describes `error`. */
export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}
