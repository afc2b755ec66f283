import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, which can hold an invite token or a signature. */
export function createRequestLogger(logger: Logger, route: string): RequestHandler {
  return ({ method }, response, next) => {
    const startMs = performance.now();
    response.once('close', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method, route, status: response.statusCode, durationMs }, 'request');
    });
    next();
  };
}
