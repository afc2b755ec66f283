import { createDateFormatter } from '@alcove/shared/calendar/formatting';
import { getCalendars, getLocales } from 'expo-localization';

export const localeSettings = {
  locale: getLocales()[0].languageTag,
  uses24HourClock: getCalendars()[0].uses24hourClock ?? undefined,
};

export const { formatDate, formatTime, formatShortTime, formatInstant } =
  createDateFormatter(localeSettings);
