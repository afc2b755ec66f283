import type { Plan } from '@alcove/shared/contract/billing';
import { localeSettings } from '../../locales/formatting';

export function formatPrice({ price, currency }: Plan): string {
  return price.toLocaleString(localeSettings.locale, { style: 'currency', currency });
}
