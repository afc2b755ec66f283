import { HOUR_MS, MINUTE_MS } from '@alcove/shared/calendar/dates';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import type { RecordOf } from '@alcove/shared/contract/resources';
import { useToday } from '@alcove/shared/react/calendarHooks';
import { useCurrentMinuteMs } from '@alcove/shared/react/clockHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime } from '../../locales/formatting';

/** Returns "Online", or when the device was last seen. */
export function usePresenceLabel({ online, lastSeenAt }: RecordOf<'device'>): string {
  const { t } = useTranslation('devices');
  const { timeZone } = useHousehold();
  const today = useToday();
  const elapsedMs = useCurrentMinuteMs() - Date.parse(lastSeenAt);
  const lastSeen = toLocalDateTime(Date.parse(lastSeenAt), timeZone);

  if (online) return t('online');
  if (elapsedMs < MINUTE_MS) return t('lastSeen.justNow');
  if (elapsedMs < HOUR_MS)
    return t('lastSeen.minutes', { count: Math.floor(elapsedMs / MINUTE_MS) });
  if (lastSeen.date === today) return t('lastSeen.today', { time: formatTime(lastSeen.minutes) });
  return t('lastSeen.earlier', { date: formatDate(lastSeen.date, 'monthDay') });
}
