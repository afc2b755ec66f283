import { ApiError } from '@alcove/shared/contract/errors';

const STACK_FRAME_PATTERN = /^\s+at /;

/** Returns an error with only the type and stack frames of `error`, whose message may quote users' text. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`thrown ${typeof error}`);

  const summary = error instanceof ApiError ? `${error.name} ${error.code}` : error.name;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(summary);
  redactedError.stack = [summary, ...frames].join('\n');
  return redactedError;
}
