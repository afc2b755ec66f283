import { skipToken, useQuery } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { MINUTE_MS } from '../calendar/dates';
import { getForecastHourMs, isInForecastWindow } from '../calendar/weather';
import type { EventDetails, EventTime } from '../contract/events';
import { getWeatherEndpoint, type Forecast } from '../contract/weather';
import { useClockSelector } from './clockHooks';
import { useHasFeature, useHousehold, useSyncClient } from './syncHooks';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

// A client has as few as four connections to the server, and slow forecasts must not fill them.
const limitConcurrency = pLimit(2);

/** The part of an `Occurrence` that selects its forecast. */
interface ForecastSubject {
  time: EventTime;
  event: Pick<EventDetails, 'location'>;
}

/** Returns undefined while loading, after a failure, and when the occurrence has no forecast. */
export function useForecast({ time, event: { location } }: ForecastSubject): Forecast | undefined {
  const { api } = useSyncClient();
  const { timeZone, homePlace } = useHousehold();
  const isIncluded = useHasFeature('weather');
  const isInWindow = useClockSelector((nowMs) => isInForecastWindow(time, nowMs, timeZone));
  const place = isIncluded && isInWindow && location ? (location.place ?? homePlace) : null;
  const query = place && {
    lat: place.lat,
    lon: place.lon,
    at: new Date(getForecastHourMs(time, timeZone)).toISOString(),
  };
  const { data, isError } = useQuery({
    queryKey: ['weather', query],
    queryFn: query
      ? ({ signal }) => limitConcurrency(() => api.call(getWeatherEndpoint, { query, signal }))
      : skipToken,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
    retry: false,
  });
  return isError ? undefined : (data ?? undefined);
}
