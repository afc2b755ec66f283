import { createHouseholdEndpoint } from '@alcove/shared/contract/households';
import { createHousehold } from '../services/households/createHousehold';
import type { Services } from '../services/services';
import { defineRoute, type Route } from './route';

export function createHouseholdRoutes(services: Services): Route[] {
  return [
    defineRoute(createHouseholdEndpoint, ({ caller, body }) =>
      createHousehold(services, caller.id, body),
    ),
  ];
}
