import { ApiError } from '@alcove/shared/contract/errors';
import { z } from 'zod';
import { findTranslation, i18n } from '../locales/i18n';

/** Returns the sentence that tells a user about `error`: `errors.<code>` from any namespace. */
export function describeError(error: unknown): string {
  if (error instanceof z.ZodError && error.issues[0]) return error.issues[0].message;
  const message =
    error instanceof ApiError && findTranslation(`errors.${error.code}`, error.details);
  return message || i18n.t('errors.unknown');
}
