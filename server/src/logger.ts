import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type Logger } from 'pino';

/** Keeps only fields that cannot hold secrets: query errors list parameters, HTTP errors headers. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack, code } = error as NodeJS.ErrnoException;
  return { type: name, message, code, stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
