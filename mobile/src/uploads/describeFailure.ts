import { findTranslation, i18n } from '../locales/i18n';
import type { Upload } from './upload';

/** Words a stored failure, of an upload or of its processing on the server. */
export function describeFailure({ code, details }: NonNullable<Upload['failure']>): string {
  return findTranslation(`errors.${code}`, details) ?? i18n.t('errors.unknown');
}
