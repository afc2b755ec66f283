import { MINUTES_PER_HOUR } from '@alcove/shared/calendar/dates';
import { toLocalDateTime } from '@alcove/shared/calendar/timeZones';
import { useClockSelector } from '@alcove/shared/react/clockHooks';
import { useHousehold } from '@alcove/shared/react/syncHooks';
import { useTranslation } from 'react-i18next';
import { getTimeZoneCity } from './regions';

/** Names the household's time zone, such as "New York time", while the phone's clock differs. */
export function useTimeZoneNote(): string | undefined {
  const { t } = useTranslation('household');
  const { timeZone } = useHousehold();
  const matchesPhone = useClockSelector((nowMs) => {
    const now = new Date(nowMs);
    const phoneMinutes = now.getHours() * MINUTES_PER_HOUR + now.getMinutes();
    return Math.floor(toLocalDateTime(nowMs, timeZone).minutes) === phoneMinutes;
  });
  return matchesPhone ? undefined : t('timeZoneNote', { city: getTimeZoneCity(timeZone) });
}
