import type { z } from 'zod';
import type { Role } from './roles';
import type { Feature } from './tiers';

/** One HTTP route. The server's guards, the typed client and the OpenAPI document all read it. */
export interface Endpoint {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  roles: 'public' | readonly Role[];
  /** The tier-gated feature that the caller's household must have. */
  feature?: Feature;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON request body. Without it the body is left unread for the handler. */
  body?: z.ZodType;
  /** The file field of a multipart body, which the handler reads itself. */
  fileField?: string;
  /** The JSON response body. Without it or `rawResponse`, the status is 204. */
  response?: z.ZodType;
  /** A response other than JSON, which the handler sends itself. */
  rawResponse?: { status: number; contentType: string };
}

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

type RequestPart = 'params' | 'query' | 'body';

export type RequestInput<E extends Endpoint> = { [P in RequestPart & keyof E]: z.input<E[P]> };
export type ParsedRequest<E extends Endpoint> = { [P in RequestPart & keyof E]: z.output<E[P]> };
export type ResponseBody<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;
