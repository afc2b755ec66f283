import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const getHealthEndpoint = defineEndpoint({
  summary: 'Check that the server can reach its database.',
  method: 'get',
  path: '/health',
  roles: 'public',
  response: z.object({ status: z.literal('ok') }),
});
