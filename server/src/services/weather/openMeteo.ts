import { HOUR_MS } from '@alcove/shared/calendar/dates';
import type { Place } from '@alcove/shared/contract/places';
import { z } from 'zod';
import type { HourlyForecasts } from '../../models/weatherCache';
import { toForecastCode } from './wmoCodes';

export type Coordinates = Pick<Place, 'lat' | 'lon'>;

const valuesSchema = z.array(z.number().nullable());
const responseSchema = z.object({
  hourly: z.object({
    time: z.array(z.number()),
    temperature_2m: valuesSchema,
    weather_code: valuesSchema,
    is_day: valuesSchema,
  }),
});

export async function fetchHourlyForecasts(
  baseUrl: string,
  { lat, lon }: Coordinates,
  signal: AbortSignal,
): Promise<HourlyForecasts> {
  // Days count from midnight UTC. These cover local today and 7 days ahead in every time zone.
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    hourly: 'temperature_2m,weather_code,is_day',
    timeformat: 'unixtime',
    past_days: '1',
    forecast_days: '9',
  }).toString();
  const response = await fetch(`${baseUrl}/v1/forecast?${query}`, { signal });
  if (!response.ok) throw new Error(`forecast server responded with status ${response.status}`);

  const { hourly } = responseSchema.parse(await response.json());
  const forecasts: HourlyForecasts = {};
  hourly.time.forEach((unixSeconds, index) => {
    const tempC = hourly.temperature_2m[index];
    const wmoCode = hourly.weather_code[index];
    if (typeof tempC !== 'number' || typeof wmoCode !== 'number') return;
    forecasts[(unixSeconds * 1000) / HOUR_MS] = {
      tempC,
      code: toForecastCode(wmoCode),
      isDay: hourly.is_day[index] !== 0,
    };
  });
  return forecasts;
}
