import type { DeviceSettings } from '../contract/devices';
import type { EventTime } from '../contract/events';
import { addDays, DAY_MS, HOUR_MS } from './dates';
import { toInstantMs } from './timeZones';

const FORECAST_HORIZON_MS = 7 * DAY_MS;
const MIDDAY_MINUTES = 12 * 60;
const FAHRENHEIT_COUNTRIES = ['US', 'BS', 'BZ', 'KY', 'PR', 'PW'];

export function getDefaultTemperatureUnit(country?: string | null): DeviceSettings['tempUnit'] {
  return FAHRENHEIT_COUNTRIES.includes(country ?? '') ? 'F' : 'C';
}

/** Returns whole degrees, such as `21°`. */
export function formatTemperature(tempC: number, unit: DeviceSettings['tempUnit']): string {
  return `${Math.round(unit === 'F' ? tempC * 1.8 + 32 : tempC)}°`;
}

/** Returns the start of the UTC hour that the forecast is for: the start, or midday if all-day. */
export function getForecastHourMs(time: EventTime, timeZone: string): number {
  const instantMs = time.allDay
    ? toInstantMs({ date: time.start, minutes: MIDDAY_MINUTES }, timeZone)
    : Date.parse(time.start);
  return Math.floor(instantMs / HOUR_MS) * HOUR_MS;
}

/** True from 7 days before the start until its hour, or its date if all-day, has passed. */
export function isInForecastWindow(time: EventTime, nowMs: number, timeZone: string): boolean {
  const getMidnightMs = (date: string) => toInstantMs({ date, minutes: 0 }, timeZone);
  const startMs = time.allDay ? getMidnightMs(time.start) : Date.parse(time.start);
  const expiryMs = time.allDay ? getMidnightMs(addDays(time.start, 1)) : startMs + HOUR_MS;
  return startMs - nowMs <= FORECAST_HORIZON_MS && nowMs < expiryMs;
}
