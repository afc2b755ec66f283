import { createDateFormatter, type LocaleSettings } from '@alcove/shared/calendar/formatting';

const MAX_CACHED_LOCALES = 200;

function createConventions(settings: LocaleSettings) {
  const partTypes = new Intl.DateTimeFormat(settings.locale)
    .formatToParts(0)
    .map(({ type }) => type);
  return {
    formatter: createDateFormatter(settings),
    isDayFirst: partTypes.indexOf('day') < partTypes.indexOf('month'),
  };
}

const conventionsByKey = new Map<string, ReturnType<typeof createConventions>>();

/** Cached, because constructing an `Intl` format costs more than interpreting a sentence. */
export function getLocaleConventions(settings: LocaleSettings) {
  const key = `${settings.locale} ${settings.uses24HourClock}`;
  const conventions = conventionsByKey.get(key) ?? createConventions(settings);
  if (conventionsByKey.size >= MAX_CACHED_LOCALES) conventionsByKey.clear();
  conventionsByKey.set(key, conventions);
  return conventions;
}
