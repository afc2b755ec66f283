import { MAX_JSON_BODY_BYTES } from '@alcove/shared/contract/limits';
import { json, type RequestHandler } from 'express';
import { promisify } from 'node:util';
import type { Route } from '../routes/route';
import type { Services } from '../services/services';
import { authorizeRequest } from './authorizeRequest';

const readJsonBody = promisify(json({ limit: MAX_JSON_BODY_BYTES }));

/** Builds the pipeline that every route shares: authorize, read, validate, handle, respond. */
export function createRouteHandler(services: Services, route: Route): RequestHandler {
  const { endpoint, handleRequest } = route;
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const caller = await authorizeRequest(services, endpoint, request);
    if (endpoint.body) await readJsonBody(request, response);
    const context = {
      caller,
      request,
      response,
      params: endpoint.params?.parse(request.params),
      query: endpoint.query?.parse(request.query),
      body: endpoint.body?.parse(request.body),
    };

    const result = await handleRequest(context as never);
    if (response.headersSent) return;
    if (endpoint.response) response.json(result);
    else response.status(204).end();
  };
}
