import { lt } from 'drizzle-orm';
import { weatherCache } from '../models/weatherCache';
import { FORECAST_LIFETIME_MS } from '../services/weather/forecastCache';
import type { JobDefinition } from './job';

export const deleteStaleForecastsJob: JobDefinition = {
  queue: { name: 'delete-stale-forecasts' },
  cron: '30 3 * * *',
  async run({ database, clock }) {
    const isStale = lt(weatherCache.requestedAt, new Date(clock.now() - FORECAST_LIFETIME_MS));
    await database.delete(weatherCache).where(isStale);
  },
};
