import type { CalendarProvider } from '@alcove/shared/contract/calendarConnections';
import type { IconName } from '../../components/Icon';

export const PROVIDER_ICONS: Record<CalendarProvider, IconName> = {
  google: 'logo-google',
  apple: 'logo-apple',
  outlook: 'logo-microsoft',
  caldav: 'server-outline',
  link: 'link',
};
