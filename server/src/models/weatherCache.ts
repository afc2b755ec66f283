import type { Forecast } from '@alcove/shared/contract/weather';
import { boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from './columns';

/** Forecasts by the number of hours since the Unix epoch. */
export type HourlyForecasts = Record<number, Forecast | undefined>;

/** One row per place, shared by all households and server processes. */
export const weatherCache = pgTable('weather_cache', {
  /** `lat,lon`, rounded. */
  placeKey: text().primaryKey(),
  /** When the latest upstream request began. */
  requestedAt: createInstantColumn().notNull(),
  isPending: boolean().notNull(),
  /** Null while the request is pending and after it has failed. */
  forecasts: jsonb().$type<HourlyForecasts>(),
});
