import { parseTimeOfDay } from '@alcove/shared/calendar/timeZones';
import type { DeviceSettings } from '@alcove/shared/contract/devices';

/** `minutes` counts from 00:00 in the household's zone. The schedule may cross midnight. */
export function isSleepScheduled(
  { sleepFrom, sleepTo }: Pick<DeviceSettings, 'sleepFrom' | 'sleepTo'>,
  minutes: number,
): boolean {
  if (!sleepFrom || !sleepTo) return false;
  const isAfterStart = minutes >= parseTimeOfDay(sleepFrom);
  const isBeforeEnd = minutes < parseTimeOfDay(sleepTo);
  return sleepFrom <= sleepTo ? isAfterStart && isBeforeEnd : isAfterStart || isBeforeEnd;
}
