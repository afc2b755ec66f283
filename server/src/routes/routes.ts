import type { Services } from '../services/services';
import { createAssistantRoutes } from './assistant';
import { createAuthRoutes } from './auth';
import { createBillingRoutes } from './billing';
import { createCalendarConnectionRoutes } from './calendarConnections';
import { createDeviceRoutes } from './devices';
import { createHealthRoutes } from './health';
import { createHolidayRoutes } from './holidays';
import { createHouseholdRoutes } from './households';
import { createInviteRoutes } from './invites';
import { createMediaRoutes } from './media';
import { createOpenApiRoute } from './openApi';
import { createPhotoRoutes } from './photos';
import type { Route } from './route';
import { createSyncRoutes } from './sync';
import { createVideoRoutes } from './videos';
import { createWeatherRoutes } from './weather';

// Express matches routes in order, so the busiest come first.
const ROUTE_FACTORIES = [
  createSyncRoutes,
  createAssistantRoutes,
  createAuthRoutes,
  createBillingRoutes,
  createCalendarConnectionRoutes,
  createDeviceRoutes,
  createHealthRoutes,
  createHolidayRoutes,
  createHouseholdRoutes,
  createInviteRoutes,
  createMediaRoutes,
  createPhotoRoutes,
  createVideoRoutes,
  createWeatherRoutes,
];

export function createRoutes(services: Services): Route[] {
  const routes = ROUTE_FACTORIES.flatMap((createAreaRoutes) => createAreaRoutes(services));
  return [...routes, createOpenApiRoute(services, routes)];
}
