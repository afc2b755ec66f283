import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const getOpenApiEndpoint = defineEndpoint({
  summary: 'Read the OpenAPI description of this server.',
  method: 'get',
  path: '/openapi.json',
  roles: 'public',
  response: z.looseObject({ openapi: z.string() }),
});
