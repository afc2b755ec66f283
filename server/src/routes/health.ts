import { ApiError } from '@alcove/shared/contract/errors';
import { getHealthEndpoint } from '@alcove/shared/contract/health';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

export function createHealthRoutes({ database }: Services): Route[] {
  return [
    defineRoute(getHealthEndpoint, async () => {
      await database.$client.query('select 1').catch(() => {
        throw new ApiError(503, 'database_unavailable', 'the database did not answer');
      });
      return { status: 'ok' as const };
    }),
  ];
}
