import { getHealthEndpoint } from '@alcove/shared/contract/health';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

export function createHealthRoutes({ database }: Services): Route[] {
  return [
    defineRoute(getHealthEndpoint, async () => {
      await database.$client.query('select 1');
      return { status: 'ok' as const };
    }),
  ];
}
