import type { z } from 'zod';
import { findTranslation, i18n } from './i18n';

/** A zod error map that words validation issues for users. */
export function describeValidationIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'custom') {
    return findTranslation(`rules.${String(issue.params?.rule)}`) ?? i18n.t('validation.invalid');
  }
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return i18n.t('validation.email');
  if (issue.code === 'too_small' && issue.exact) {
    return i18n.t('validation.exactLength', { length: Number(issue.minimum) });
  }
  if (issue.code === 'too_big' && issue.origin === 'string') {
    const key = issue.exact ? 'validation.exactLength' : 'validation.tooLong';
    return i18n.t(key, { length: Number(issue.maximum) });
  }
  if (issue.code === 'too_small' && issue.origin === 'string') return i18n.t('validation.required');
  if (issue.code === 'too_small' && issue.origin === 'array') return i18n.t('validation.chooseOne');
  return i18n.t('validation.invalid');
}
