import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { placeSchema } from './places';
import { instantSchema } from './primitives';
import { HOUSEHOLD_ROLES } from './roles';

const forecastSchema = z.object({
  tempC: z.number(),
  code: z.enum(['clear', 'partlyCloudy', 'cloudy', 'fog', 'drizzle', 'rain', 'snow', 'thunder']),
  isDay: z.boolean(),
});
export type Forecast = z.infer<typeof forecastSchema>;

/** Coercion alone would read an empty parameter as 0. */
const numericParameterSchema = z.coerce.string<number>().trim().min(1).transform(Number);

export const getWeatherEndpoint = defineEndpoint({
  summary: 'Read the forecast for a place at the hour that contains `at`, or null for none.',
  method: 'get',
  path: '/weather',
  roles: HOUSEHOLD_ROLES,
  feature: 'weather',
  query: z.object({
    lat: numericParameterSchema.pipe(placeSchema.shape.lat),
    lon: numericParameterSchema.pipe(placeSchema.shape.lon),
    at: instantSchema,
  }),
  response: forecastSchema.nullable(),
});
