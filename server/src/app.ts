import { ApiError } from '@alcove/shared/contract/errors';
import cors from 'cors';
import express, { static as serveStatic, type Express } from 'express';
import { createErrorHandler } from './middleware/errorHandler';
import { createRequestLogger } from './middleware/requestLogger';
import { createRouteHandler } from './middleware/routeHandler';
import { setSecurityHeaders } from './middleware/securityHeaders';
import { createRoutes } from './routes/routes';
import type { Services } from './services/services';

const PREFLIGHT_CACHE_SECONDS = 7200;

export function createApp(services: Services): Express {
  const app = express();
  app.set('trust proxy', services.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(setSecurityHeaders);
  // Every origin is allowed because credentials are bearer tokens, never cookies.
  app.use(cors({ maxAge: PREFLIGHT_CACHE_SECONDS }));

  for (const route of createRoutes(services)) {
    const { method, path } = route.endpoint;
    app[method](
      path,
      createRequestLogger(services.logger, path),
      createRouteHandler(services, route),
    );
  }
  app.use('/wall', serveStatic(services.displayDirectory));

  app.use((request) => {
    throw new ApiError(404, 'route_not_found', `no ${request.method} route has this path`);
  });
  app.use(createErrorHandler(services.logger));
  return app;
}
