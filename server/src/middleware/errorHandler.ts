import { ApiError } from '@alcove/shared/contract/errors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { isConnectionError } from '../services/database/connectionErrors';

function describeIssue(issue: z.core.$ZodIssue): string {
  const rule: unknown = issue.code === 'custom' && issue.params?.rule;
  const problem = typeof rule === 'string' ? `violates rule ${rule}` : issue.message;
  return `${issue.path.join('.') || 'request'}: ${problem}`;
}

/** Express and body-parser mark malformed requests with a 4xx `status`. */
function isRequestError(error: unknown): error is Error & { status: number } {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  const isExposed = error instanceof URIError || (error as { expose?: unknown })?.expose === true;
  return isExposed && status >= 400 && status < 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) {
    return new ApiError(400, 'invalid_request', error.issues.map(describeIssue).join('; '));
  }
  if (isRequestError(error)) {
    const code = error.status === 413 ? 'request_too_large' : 'invalid_request';
    return new ApiError(error.status, code, error.message);
  }
  if (isConnectionError(error)) {
    return new ApiError(503, 'service_unavailable', 'the database or media store is unavailable');
  }
  return new ApiError(500, 'internal_error', 'the request failed on the server');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const { status, code, message, details } = toApiError(error);
    if (status >= 500 && !(error instanceof ApiError)) logger.error({ error }, 'request failed');
    if (response.headersSent) return next(error);
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response.status(status).json({ error: { code, message, details } });
  };
}
