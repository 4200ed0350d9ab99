import type * as z from 'zod';

/** One HTTP route. The server validates with it, and clients are typed by it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  /** `optional` accepts anonymous callers, and still refuses an invalid token. */
  authentication: 'required' | 'optional' | 'none';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart/form-data with one part named `file`. */
  isUpload?: true;
  bodyLimitBytes?: number;
  response: z.ZodType;
}

export function defineEndpoint<const Definition extends Endpoint>(
  definition: Definition,
): Definition {
  return definition;
}

type PartName = 'params' | 'query' | 'body';

type RequestPart<E, Name extends PartName> =
  E extends Record<Name, infer Schema extends z.ZodType>
    ? Record<never, never> extends z.input<Schema>
      ? Partial<Record<Name, z.input<Schema>>>
      : Record<Name, z.input<Schema>>
    : unknown;

/** What a client passes. A part whose fields are all optional can be left out. */
export type EndpointRequest<E extends Endpoint> = RequestPart<E, 'params'> &
  RequestPart<E, 'query'> &
  RequestPart<E, 'body'> &
  (E extends { isUpload: true } ? { file: Blob } : object);

/** What a server handler receives, after validation and defaults. */
export type EndpointInput<E extends Endpoint> = {
  [Name in PartName]: E extends Record<Name, infer Schema extends z.ZodType>
    ? z.output<Schema>
    : undefined;
};

export type EndpointBody<E extends Endpoint> = EndpointInput<E>['body'];
export type EndpointQuery<E extends Endpoint> = EndpointInput<E>['query'];
export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;
