import type { Endpoint, ParsedRequest, ResponseBody } from '@alcove/shared/contract/endpoint';
import type { Request, Response } from 'express';
import type { Caller } from '../services/auth/callers';

type CallerOf<E extends Endpoint> = E['roles'] extends readonly (infer AllowedRole)[]
  ? Extract<Caller, { role: AllowedRole }>
  : undefined;

type RouteContext<E extends Endpoint> = ParsedRequest<E> & {
  caller: CallerOf<E>;
  request: Request;
  response: Response;
};

export interface Route {
  endpoint: Endpoint;
  handleRequest: (context: never) => unknown;
}

/** Pairs an endpoint with its handler, which runs after the role, tier and schema checks. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handleRequest: (context: RouteContext<E>) => ResponseBody<E> | Promise<ResponseBody<E>>,
): Route {
  return { endpoint, handleRequest };
}
