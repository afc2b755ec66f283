import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH_NAMESPACES } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_NAMESPACES;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: ENGLISH_NAMESPACES },
  // React renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

/** Translates a key that is only known at run time, searching every namespace. */
export function findTranslation(key: string, values?: object): string | undefined {
  const ns = Object.keys(ENGLISH_NAMESPACES) as (keyof typeof ENGLISH_NAMESPACES)[];
  return i18n.t(key, { ns, replace: values, defaultValue: '' }) || undefined;
}
