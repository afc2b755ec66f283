import { createDateFormatter } from '@alcove/shared/calendar/formatting';

export const localeSettings = { locale: new Intl.DateTimeFormat().resolvedOptions().locale };

export const { formatDate, formatTime, formatShortTime, formatInstant } =
  createDateFormatter(localeSettings);
