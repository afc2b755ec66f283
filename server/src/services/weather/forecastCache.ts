import { HOUR_MS, MINUTE_MS } from '@alcove/shared/calendar/dates';
import { ApiError } from '@alcove/shared/contract/errors';
import type { Forecast } from '@alcove/shared/contract/weather';
import { and, eq, gt, isNotNull, not, sql } from 'drizzle-orm';
import { setTimeout as sleep } from 'node:timers/promises';
import { weatherCache } from '../../models/weatherCache';
import { consumeRateLimit, createRateLimiter } from '../database/rateLimits';
import type { Services } from '../services';
import { fetchHourlyForecasts, type Coordinates } from './openMeteo';

export const FORECAST_LIFETIME_MS = 3 * HOUR_MS;
const FAILURE_LIFETIME_MS = MINUTE_MS;
const UPSTREAM_TIMEOUT_MS = 4000;
const POLL_INTERVAL_MS = 50;
/** About one kilometre, which is finer than the forecast models' grids. */
const COORDINATE_DECIMALS = 2;
const UPSTREAM_RATE_LIMIT = { name: 'forecast', maxCount: 300, windowSeconds: 3600 };

interface ForecastRequest extends Coordinates {
  at: string;
  householdId: string;
}

function buildFreshCondition(nowMs: number) {
  const isNewerThan = (ageMs: number) => gt(weatherCache.requestedAt, new Date(nowMs - ageMs));
  const hasFreshForecasts = and(
    isNotNull(weatherCache.forecasts),
    isNewerThan(FORECAST_LIFETIME_MS),
  );
  return sql`(${hasFreshForecasts} or ${isNewerThan(FAILURE_LIFETIME_MS)})`;
}

/** Waits for another request's upstream call by polling, which holds no database connection. */
async function readFreshEntry({ database, clock }: Services, placeKey: string) {
  for (;;) {
    const [entry] = await database
      .select()
      .from(weatherCache)
      .where(and(eq(weatherCache.placeKey, placeKey), buildFreshCondition(clock.now())));
    if (!entry?.isPending) return entry;
    if (clock.now() > entry.requestedAt.getTime() + UPSTREAM_TIMEOUT_MS) return entry;
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Of the requests that find an entry stale, in any process, only the first calls upstream. */
async function refreshEntry(
  { database, clock, logger }: Services,
  baseUrl: string,
  placeKey: string,
  coordinates: Coordinates,
): Promise<void> {
  const pendingState = { requestedAt: new Date(clock.now()), isPending: true, forecasts: null };
  const { rowCount } = await database
    .insert(weatherCache)
    .values({ placeKey, ...pendingState })
    .onConflictDoUpdate({
      target: weatherCache.placeKey,
      set: pendingState,
      setWhere: not(buildFreshCondition(clock.now())),
    });
  if (rowCount === 0) return;

  const signal = AbortSignal.timeout(UPSTREAM_TIMEOUT_MS);
  const forecasts = await fetchHourlyForecasts(baseUrl, coordinates, signal).catch(
    (error: unknown) => {
      logger.warn({ error }, 'forecast request failed');
      return null;
    },
  );
  await database
    .update(weatherCache)
    .set({ isPending: false, forecasts })
    .where(eq(weatherCache.placeKey, placeKey));
}

/** Returns null when no forecast server is set or it has no value for that hour. */
export async function getForecast(
  services: Services,
  { lat, lon, at, householdId }: ForecastRequest,
): Promise<Forecast | null> {
  const baseUrl = services.config.WEATHER_URL;
  if (!baseUrl) return null;
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(COORDINATE_DECIMALS));
  const coordinates = { lat: roundDegrees(lat), lon: roundDegrees(lon) };
  const placeKey = `${coordinates.lat},${coordinates.lon}`;

  let entry = await readFreshEntry(services, placeKey);
  if (!entry) {
    await consumeRateLimit(createRateLimiter(services.database, UPSTREAM_RATE_LIMIT), householdId);
    await refreshEntry(services, baseUrl, placeKey, coordinates);
    entry = await readFreshEntry(services, placeKey);
  }
  if (!entry?.forecasts) {
    throw new ApiError(503, 'weather_unavailable', `no forecast was received for ${placeKey}`);
  }
  return entry.forecasts[Math.floor(Date.parse(at) / HOUR_MS)] ?? null;
}
